// Runs `npm run dev` on loopback, with a data directory that is deleted when it stops.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { API_PORT, METRO_PORT } from './environment.js';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'minnebo-preview-'));
process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));

Object.assign(process.env, {
  API_PORT,
  METRO_PORT,
  DATA_DIRECTORY: dataDirectory,
  DEV_HOST: '127.0.0.1',
  // Otherwise Expo downloads React Native DevTools and advertises Metro on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
});

await import('../../../dev/start.js');
