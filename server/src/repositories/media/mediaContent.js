import { open } from 'node:fs/promises';
import { findFileStats } from '../durableFiles.js';

/** Returns null for a missing file. */
export async function getFileSize(filePath) {
  return (await findFileStats(filePath))?.size ?? null;
}

export function readBytes(filePath, offset, length) {
  return withFileHandle(filePath, 'r', async (handle) => {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  });
}

export function writeBytes(filePath, offset, bytes) {
  return withFileHandle(filePath, 'r+', (handle) => handle.write(bytes, 0, bytes.length, offset));
}

async function withFileHandle(filePath, flags, task) {
  const handle = await open(filePath, flags);
  try {
    return await task(handle);
  } finally {
    await handle.close();
  }
}
