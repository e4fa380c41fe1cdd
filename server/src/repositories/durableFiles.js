import { rename, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flushPath } from './mediaFiles.js';

/** A rejection handler that turns ENOENT into undefined. */
export function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
}

export function findFileStats(filePath) {
  return stat(filePath).catch(ignoreMissingFile);
}

export async function getFreeBytes(directory) {
  const { bavail: blockCount, bsize: blockBytes } = await statfs(directory);
  return blockCount * blockBytes;
}

/** After a crash, `filePath` has either its earlier content or all of `content`. */
export async function writeFileAtomically(filePath, content) {
  await writeFile(`${filePath}.tmp`, content, { flush: true });
  await rename(`${filePath}.tmp`, filePath);
  await flushPath(path.dirname(filePath));
}
