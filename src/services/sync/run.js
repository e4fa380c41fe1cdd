import { sumUploadBytes } from '../../database/outbox.js';
import { getErrorCode } from '../../utils/errors.js';
import { sendApiRequest } from '../api.js';
import { applyRemoteFirstInvites } from '../family/earlierMemories.js';
import { runInTransaction } from '../journal.js';
import { deleteReleasedFiles } from '../media/files.js';
import { updateSettings } from '../settings.js';
import { getTimestamp } from '../time.js';
import { isInterruption, recordFailure } from './failures.js';
import { pullPartitions } from './pull.js';
import { pushNextRecords, resendChanges } from './push.js';
import { applyStatus } from './status.js';

// A smaller upload ends so soon that its progress would only make the Timeline jump.
const MIN_PROGRESS_BYTES = 8 * 1024 ** 2;

/**
 * Pulls and pushes until nothing is left to send. `onStateChange` receives `{ hasPulled }` after the
 * pull, and `{ progress }`, from 0 to 1, during uploads.
 */
export async function syncRecords(context, { signal, onStateChange }) {
  const uploadBytes = await sumUploadBytes(context.database);
  const run = {
    signal,
    uploads: new Map(),
    uploadErrors: new Map(),
    sentBytes: 0,
    onPull: () => onStateChange({ hasPulled: true }),
    onProgress() {
      if (uploadBytes < MIN_PROGRESS_BYTES) return;
      onStateChange({ progress: Math.min(run.sentBytes / uploadBytes, 1) });
    },
  };
  try {
    let hasSentChanges = true;
    while (hasSentChanges) hasSentChanges = await runRound(context, run);
  } catch (error) {
    await recordError(context, null, error);
    throw error;
  }
  for (const [recordId, error] of run.uploadErrors) await recordError(context, [recordId], error);
  const [uploadError] = run.uploadErrors.values();
  if (uploadError) throw uploadError;
  await updateSettings(context, { lastSyncedAt: getTimestamp(context) });
}

async function recordError(context, recordIds, error) {
  if (!isInterruption(error)) await recordFailure(context, recordIds, getErrorCode(error));
}

/** Returns true if it sent anything. The next round then pulls what that caused or conflicted with. */
async function runRound(context, run) {
  const status = await sendApiRequest(context, { path: '/sync/status', signal: run.signal });
  await runInTransaction(context, (transactionContext) => applyStatus(transactionContext, status));
  await applyRemoteFirstInvites(context, status, { hasPulled: false });
  // A pull before the acknowledgement would merge this device's own change as someone else's.
  if (await resendChanges(context, run)) return true;
  await pullPartitions(context, run, status);
  await applyRemoteFirstInvites(context, status, { hasPulled: true });
  run.onPull();
  await deleteReleasedFiles(context);
  return pushNextRecords(context, run);
}
