import { AppError } from '@minnebo/domain/errors.js';
import { getFreeBytes } from '../../repositories/durableFiles.js';

// Uploads leave DISK_RESERVE_BYTES free, because even a sign-in or a deletion needs disk space.

const CHECK_INTERVAL_BYTES = 4 * 1024 ** 2;

export async function isDiskSpaceLow({ dataDirectory, mediaDirectory, diskReserveBytes }) {
  const freeByteCounts = await Promise.all([dataDirectory, mediaDirectory].map(getFreeBytes));
  return Math.min(...freeByteCounts) < diskReserveBytes;
}

export async function assertDiskReserve(config) {
  if (!(await isDiskSpaceLow(config))) return;
  const message = `free disk space is below DISK_RESERVE_BYTES ${config.diskReserveBytes}`;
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
