import { sumUploadBytes } from '../../database/outbox.js';
import { getErrorCode } from '../../utils/errors.js';
import { sendApiRequest } from '../api.js';
import { runInTransaction } from '../journal.js';
import { deleteReleasedFiles } from '../mediaFiles.js';
import { updateSettings } from '../settings.js';
import { getTimestamp } from '../time.js';
import { isInterruption, recordFailure } from './failures.js';
import { pullPartitions } from './pull.js';
import { pushNextRecords, resendChanges } from './push.js';
import { applyStatus } from './status.js';

// A smaller upload ends so soon that its progress would only make the Timeline jump.
const MIN_PROGRESS_BYTES = 8 * 1024 ** 2;

/** Pulls and pushes until nothing is left to send. `onUploadProgress` receives 0 to 1. */
export async function syncRecords(context, { signal, onUploadProgress }) {
  const uploadBytes = await sumUploadBytes(context.database);
  const run = {
    signal,
    uploads: new Map(),
    sentBytes: 0,
    onProgress() {
      if (uploadBytes >= MIN_PROGRESS_BYTES)
        onUploadProgress(Math.min(run.sentBytes / uploadBytes, 1));
    },
  };
  try {
    let hasSentChanges = true;
    while (hasSentChanges) hasSentChanges = await runRound(context, run);
    await updateSettings(context, { lastSyncedAt: getTimestamp(context) });
  } catch (error) {
    if (!isInterruption(error)) {
      await recordFailure(context, error.recordIds ?? null, getErrorCode(error));
    }
    throw error;
  }
}

/** Returns true if it sent anything. The next round then pulls what that caused or conflicted with. */
async function runRound(context, run) {
  const status = await sendApiRequest(context, { path: '/sync/status', signal: run.signal });
  await runInTransaction(context, (transactionContext) => applyStatus(transactionContext, status));
  // A pull before the acknowledgement would merge this device's own change as someone else's.
  if (await resendChanges(context, run)) return true;
  await pullPartitions(context, run, status);
  await deleteReleasedFiles(context);
  return pushNextRecords(context, run);
}
