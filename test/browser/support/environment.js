import { existsSync } from 'node:fs';
import path from 'node:path';

// The defaults differ from those of `npm run dev`, so that tests can run beside it.
export const API_PORT = process.env.API_PORT ?? '3001';
export const METRO_PORT = process.env.METRO_PORT ?? '8082';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

export function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return chromiumPath;
}
