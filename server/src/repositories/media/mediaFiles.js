import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

// An upload is written at the path that it keeps for good. Its row says when it is complete.

export const MEDIA_DIRECTORY_NAME = 'media';
const WRITE_BUFFER_BYTES = 4 * 1024 ** 2;
const FLUSH_INTERVAL_BYTES = 8 * 1024 ** 2;

/** Returns an unused path in the uploader's directory. No part of it comes from a request. */
export function createMediaPath(uploaderId) {
  return `${uploaderId}/${randomUUID()}`;
}

export function resolveMediaPath({ mediaDirectory }, relativePath) {
  return path.join(mediaDirectory, relativePath);
}

/** Writes `chunks` at `startOffset`, flushes them to disk and returns their byte count. */
export async function writeChunks(filePath, startOffset, chunks) {
  const directory = path.dirname(filePath);
  const isNewFile = startOffset === 0;
  if (isNewFile) await mkdir(directory, { recursive: true });
  const output = fs.createWriteStream(filePath, {
    flags: isNewFile ? 'wx' : 'r+',
    start: startOffset,
    highWaterMark: WRITE_BUFFER_BYTES,
    flush: true,
  });
  const [descriptor] = await once(output, 'open');
  await pipeline(flushPeriodically(chunks, descriptor), output);
  if (isNewFile) await Promise.all([directory, path.dirname(directory)].map(flushPath));
  return output.bytesWritten;
}

/** Calls fsync on a file or directory. */
export async function flushPath(entryPath) {
  const handle = await open(entryPath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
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
