// Runs `npm run dev` on a data directory that is deleted when it stops.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'minnebo-preview-'));
process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));
process.env.DATA_DIRECTORY = dataDirectory;

await import('../../../dev/start.js');
