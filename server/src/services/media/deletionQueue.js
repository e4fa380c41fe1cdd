import { rm } from 'node:fs/promises';
import { isBackupRunning } from '../../repositories/dataDirectory.js';
import { resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import { deleteReleasedPath, listReleasedPaths } from '../../repositories/media/releasedPaths.js';
import { SCOPES } from '../../repositories/sync/partitions.js';
import { createPeriodicJob } from '../../utils/periodicJob.js';
import { MINUTE_MS } from '../../utils/time.js';
import { assertMediaMounted } from './mediaStore.js';

// The only code that deletes a media file. A row exists before its file does, and deleting the row
// queues its path, so a crash at any point leaves no file behind.

const POLL_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 10 * MINUTE_MS;
const BATCH_SIZE = 500;

export function createFileDeletionJob(context) {
  // The entries through lastFailedId stay queued, and are skipped until retryAtMs.
  const queues = SCOPES.map((scope) => ({ scope, lastFailedId: 0, retryAtMs: 0 }));
  return createPeriodicJob({
    name: 'file deletion',
    intervalMs: POLL_INTERVAL_MS,
    log: context.log,
    async runTask(signal) {
      for (const queue of queues) await deleteReleasedFiles(context, queue, signal);
    },
  });
}

async function deleteReleasedFiles(context, queue, signal) {
  const { database, config, getNowMs } = context;
  if (getNowMs() >= queue.retryAtMs) {
    queue.lastFailedId = 0;
    queue.retryAtMs = getNowMs() + RETRY_INTERVAL_MS;
  }
  while (!signal.aborted) {
    const page = { afterId: queue.lastFailedId, limit: BATCH_SIZE };
    const entries = listReleasedPaths(database, queue.scope, page);
    // A new row gets a new path or that of an existing row, so an unused path stays unused. A backup
    // that starts after this check therefore needs none of these files.
    if (entries.length === 0 || isBackupRunning(config.dataDirectory)) return;
    await deleteBatch(context, queue, entries);
  }
}

async function deleteBatch(context, queue, entries) {
  const { database, config, log } = context;
  const finishedIds = [];
  await assertMediaMounted(context);
  // One after the other, each call would wait for a commit that blocks the event loop.
  const deletions = entries.map(async ({ id, path, isUsed }) => {
    try {
      if (!isUsed) await rm(resolveMediaPath(config, path), { force: true });
      finishedIds.push(id);
    } catch (error) {
      log.error({ err: error }, 'file cannot be deleted');
      queue.lastFailedId = Math.max(queue.lastFailedId, id);
    }
  });
  await Promise.all(deletions);
  // If the mount has vanished meanwhile, rm has succeeded without deleting anything.
  await assertMediaMounted(context);
  await database.runTransaction(() => {
    for (const id of finishedIds) deleteReleasedPath(database, queue.scope, id);
  });
}
