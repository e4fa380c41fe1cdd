import { once } from 'node:events';
import fs from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

// An upload is written to `<remoteKey>.part`, and hard-linked to `<remoteKey>` once it is complete.
// A complete file is never opened for writing, so scopes and backups can share its inode.

export const MEDIA_DIRECTORY_NAME = 'media';
const WRITE_BUFFER_BYTES = 4 * 1024 ** 2;
const FLUSH_INTERVAL_BYTES = 8 * 1024 ** 2;
const PARTIAL_EXTENSION = '.part';

export function hasMediaDirectory(dataDirectory) {
  return fs.existsSync(path.join(dataDirectory, MEDIA_DIRECTORY_NAME));
}

export function getPartitionDirectory(dataDirectory, { scope, id }) {
  return path.join(dataDirectory, MEDIA_DIRECTORY_NAME, scope, id);
}

export function getMediaPath(dataDirectory, partition, remoteKey) {
  return path.join(getPartitionDirectory(dataDirectory, partition), remoteKey);
}

export function getPartialPath(dataDirectory, partition, remoteKey) {
  return getMediaPath(dataDirectory, partition, remoteKey) + PARTIAL_EXTENSION;
}

/** Writes `chunks` at `startOffset`, flushes them to disk and returns their byte count. */
export async function writeChunks(partialPath, startOffset, chunks) {
  if (startOffset === 0) {
    await mkdir(path.dirname(partialPath), { recursive: true });
    // After a crash, partialPath can share its inode with a complete file, so it is not truncated.
    await rm(partialPath, { force: true });
  }
  const output = fs.createWriteStream(partialPath, {
    flags: startOffset === 0 ? 'wx' : 'r+',
    start: startOffset,
    highWaterMark: WRITE_BUFFER_BYTES,
    flush: true,
  });
  const [descriptor] = await once(output, 'open');
  await pipeline(flushPeriodically(chunks, descriptor), output);
  return output.bytesWritten;
}

/** Replaces `targetPath`. It is synchronous so that it can run inside a transaction. */
export function linkFile(sourcePath, targetPath) {
  fs.mkdirSync(path.dirname(targetPath), { recursive: true });
  fs.rmSync(targetPath, { force: true });
  fs.linkSync(sourcePath, targetPath);
}

/** Calls fsync on a file or directory. */
export function flushPath(entryPath) {
  const descriptor = fs.openSync(entryPath, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export async function listStoredPartitions(dataDirectory, scope) {
  const names = await listEntryNames(path.join(dataDirectory, MEDIA_DIRECTORY_NAME, scope));
  return names.map((id) => ({ scope, id }));
}

export async function listStoredFiles(dataDirectory, partition) {
  const names = await listEntryNames(getPartitionDirectory(dataDirectory, partition));
  return names.map((name) => ({
    remoteKey: path.basename(name, PARTIAL_EXTENSION),
    isPartial: name.endsWith(PARTIAL_EXTENSION),
  }));
}

/**
 * Yields `chunks`, and flushes the file in the background while they arrive. A single flush at the
 * end of a large file would delay its response, and every commit that waits for the same disk.
 */
async function* flushPeriodically(chunks, descriptor) {
  let pendingFlush;
  let unflushedBytes = 0;
  for await (const chunk of chunks) {
    yield chunk;
    unflushedBytes += chunk.length;
    if (unflushedBytes < FLUSH_INTERVAL_BYTES) continue;
    unflushedBytes = 0;
    await pendingFlush;
    pendingFlush = promisify(fs.fdatasync)(descriptor);
    // The next await throws a failure. Until then, it must not count as an unhandled rejection.
    pendingFlush.catch(() => {});
  }
  await pendingFlush;
}

async function listEntryNames(directory) {
  try {
    return await readdir(directory);
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}
