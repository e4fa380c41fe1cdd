import { rename, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { flushPath } from './media/mediaFiles.js';

/** A rejection handler that turns ENOENT into undefined. */
export function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
}

export function findFileStats(filePath) {
  return stat(filePath).catch(ignoreMissingFile);
}

export async function getFreeSpace(directory) {
  const stats = await statfs(directory);
  // A file system without an inode limit, such as Btrfs, reports 0 of 0.
  const freeInodeCount = stats.files > 0 ? stats.ffree : Infinity;
  return { freeBytes: stats.bavail * stats.bsize, freeInodeCount };
}

/** After a crash, `filePath` has either its earlier content or all of `content`. */
export async function writeFileAtomically(filePath, content) {
  await writeFile(`${filePath}.tmp`, content, { flush: true });
  await rename(`${filePath}.tmp`, filePath);
  await flushPath(path.dirname(filePath));
}
