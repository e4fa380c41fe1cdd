import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { deleteExpiredAttempts } from '../repositories/attempts.js';
import { listStoredFiles, listStoredPartitions } from '../repositories/mediaFiles.js';
import { deleteUnreferencedMediaRows } from '../repositories/mediaRows.js';
import { deleteInvitesExpiredBefore } from '../repositories/memberships.js';
import { SCOPES } from '../repositories/partitions.js';
import { deleteReportsBefore } from '../repositories/reports.js';
import { deleteSignInStatesBefore } from '../repositories/signInStates.js';
import { DAY_MS, HOUR_MS } from '../utils/time.js';
import { deleteOrphanedDirectory, deleteOrphanedFile } from './mediaTransaction.js';
import { REPORT_RETENTION_MS } from './reports.js';
import { deleteOrphanedPartialFile } from './uploads.js';

const CLEANUP_INTERVAL_MS = 6 * HOUR_MS;
const UPLOAD_RETENTION_MS = 7 * DAY_MS;
const UNUSED_CODE_RETENTION_MS = 30 * DAY_MS;

/** Deletes expired rows and files without a row, in the background: at startup and periodically. */
export function createCleanupJob(context) {
  const abortController = new AbortController();
  let lastRun = Promise.resolve();
  let timerId;

  function queueRun() {
    lastRun = lastRun.then(() => runCleanup(context, abortController.signal));
  }

  function startJob() {
    queueRun();
    timerId = setInterval(queueRun, CLEANUP_INTERVAL_MS).unref();
  }

  async function stopJob() {
    clearInterval(timerId);
    abortController.abort();
    await lastRun;
  }

  return { startJob, stopJob };
}

async function runCleanup(context, signal) {
  try {
    await deleteExpiredRows(context);
    for (const scope of SCOPES) {
      for (const partition of await listStoredPartitions(context.config.dataDirectory, scope)) {
        await cleanPartition(context, partition, signal);
      }
    }
    context.log.info('cleanup completed');
  } catch (error) {
    if (!signal.aborted) context.log.error({ err: error }, 'cleanup failed');
  }
}

function deleteExpiredRows({ database, getNowMs }) {
  const nowMs = getNowMs();
  return database.runTransaction(() => {
    deleteExpiredAttempts(database, nowMs);
    deleteSignInStatesBefore(database, nowMs - UNUSED_CODE_RETENTION_MS);
    deleteInvitesExpiredBefore(database, nowMs - UNUSED_CODE_RETENTION_MS);
    deleteReportsBefore(database, nowMs - REPORT_RETENTION_MS);
    for (const scope of SCOPES) {
      deleteUnreferencedMediaRows(database, scope, nowMs - UPLOAD_RETENTION_MS);
    }
  });
}

async function cleanPartition(context, partition, signal) {
  await deleteOrphanedDirectory(context, partition);
  const files = await listStoredFiles(context.config.dataDirectory, partition);
  for (const { remoteKey, isPartial } of files) {
    if (isPartial) await deleteOrphanedPartialFile(context, partition, remoteKey);
    else deleteOrphanedFile(context, partition, remoteKey);
    await yieldToEventLoop();
    signal.throwIfAborted();
  }
}
