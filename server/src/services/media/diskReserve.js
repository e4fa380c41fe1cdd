import { AppError } from '@minnebo/domain/errors.js';
import { getFreeSpace } from '../../repositories/durableFiles.js';

// Uploads leave DISK_RESERVE_BYTES free, because even a sign-in or a deletion needs disk space.

const CHECK_INTERVAL_BYTES = 4 * 1024 ** 2;
// Tiny files can use every inode while most of the bytes are free, and a commit creates a file.
const RESERVED_INODE_COUNT = 1000;

export async function isDiskSpaceLow({ dataDirectory, mediaDirectory, diskReserveBytes }) {
  const freeSpaces = await Promise.all([dataDirectory, mediaDirectory].map(getFreeSpace));
  return freeSpaces.some(
    ({ freeBytes, freeInodeCount }) =>
      freeBytes < diskReserveBytes || freeInodeCount < RESERVED_INODE_COUNT,
  );
}

export async function assertDiskReserve(config) {
  if (!(await isDiskSpaceLow(config))) return;
  const message = `free disk space is below DISK_RESERVE_BYTES ${config.diskReserveBytes} or ${RESERVED_INODE_COUNT} inodes`;
  throw new AppError('disk_reserve_reached', message);
}

/** Yields `chunks` and repeats the check, since uploads that began together share the space. */
export async function* enforceDiskReserve(config, chunks) {
  let uncheckedBytes = 0;
  for await (const chunk of chunks) {
    uncheckedBytes += chunk.length;
    if (uncheckedBytes >= CHECK_INTERVAL_BYTES) {
      uncheckedBytes = 0;
      await assertDiskReserve(config);
    }
    yield chunk;
  }
}
