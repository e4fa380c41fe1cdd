import { calculateChecksum } from '../../repositories/media/checksums.js';
import { getFileSize } from '../../repositories/media/mediaContent.js';
import { resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import {
  findMediaRow,
  iterateUnhashedMediaKeys,
  setMediaChecksum,
} from '../../repositories/media/mediaRows.js';
import { createPeriodicJob } from '../../utils/periodicJob.js';
import { HOUR_MS } from '../../utils/time.js';
import { setFileDamaged } from './verification.js';
import { cleanMediaFile } from './videoCleaning.js';

// A file that version 1.0.0 stored has no checksum, and is not served until it has one. The rows
// record the progress, so the job resumes after a restart and covers a restored backup.

export function createChecksumJob(context) {
  return createPeriodicJob({
    name: 'checksum backfill',
    intervalMs: HOUR_MS,
    log: context.log,
    async runTask(signal) {
      for (const { partition, remoteKey } of iterateUnhashedMediaKeys(context.database)) {
        if (signal.aborted) return;
        await backfillChecksum(context, partition, remoteKey);
      }
    },
  });
}

/** Cleans and hashes a complete file that has no checksum. A failure is logged and delays no other. */
export function backfillChecksum(context, partition, remoteKey) {
  const { database, mutex, log } = context;
  // The key omits the partition, because the rows of several partitions can hold one file.
  return mutex.runExclusive(`checksum ${remoteKey}`, async () => {
    const row = findMediaRow(database, partition, remoteKey);
    if (!row?.isComplete || row.checksum) return;
    try {
      await cleanAndHashFile(context, partition, row);
    } catch (error) {
      log.error({ err: error, path: row.path }, 'file cannot be hashed');
    }
  });
}

async function cleanAndHashFile(context, partition, row) {
  const { database, config } = context;
  if ((await getFileSize(resolveMediaPath(config, row.path))) !== row.totalBytes) {
    return setFileDamaged(context, row.path, true);
  }
  const path = await cleanMediaFile(context, partition, row);
  const checksum = await calculateChecksum(resolveMediaPath(config, path));
  return database.runTransaction(() => setMediaChecksum(database, path, checksum));
}
