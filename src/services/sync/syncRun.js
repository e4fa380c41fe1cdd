import { sumBy } from 'es-toolkit/math';
import { QUEUED_HIDINGS, selectOutboxSummary, sumUploadBytes } from '../../database/sync/outbox.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { getErrorCode } from '../../utils/errors.js';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';
import { deleteReleasedFiles } from '../media/files.js';
import { updateSettings } from '../settings.js';
import { listWaitingVideos } from '../storage/meteredNetwork.js';
import { isInterruption, recordFailure } from './failures.js';
import { uploadMissingFiles } from './files/fileRepair.js';
import { applyRemoteFirstInvites } from './firstInvite.js';
import { completeMerges } from './pendingMerges.js';
import { pullPartitions } from './pull/pull.js';
import { pushHidings, pushNextRecords } from './push/push.js';
import { resolveSentChanges } from './push/pushRequests.js';
import { resumeAfterQuotaErrors } from './push/quota.js';
import { repeatChildRequests } from './recovery/rolledBackChildren.js';
import { exchangeRecoveryCodes } from './recoveryCodeExchange.js';
import { applyStatus } from './status.js';

// A smaller upload ends so soon that its progress would only make the Timeline jump.
const MIN_PROGRESS_BYTES = 8 * 1024 ** 2;

/**
 * Pulls and pushes until nothing is left to send. `onPull` receives the status after each pull.
 * `onStateChange` receives `{ pullProgress }` during a long pull and `{ progress }` during uploads,
 * each from 0 to 1, and `{ hasPulledNewest }` when a long pull has stored the newest memories.
 */
export async function syncRecords(context, { signal, onPull, onStateChange }) {
  const waitingBytes = sumBy(await listWaitingVideos(context), (video) => video.bytes);
  const uploadBytes = (await sumUploadBytes(context.database)) - waitingBytes;
  let sentBytes = 0;
  const run = {
    ...createRun(signal),
    onPull,
    onNewestPull: () => onStateChange({ hasPulledNewest: true }),
    onPullProgress: (pullProgress) => onStateChange({ pullProgress }),
    onBytesSent(byteCount) {
      sentBytes += byteCount;
      if (uploadBytes < MIN_PROGRESS_BYTES) return;
      onStateChange({ progress: Math.min(sentBytes / uploadBytes, 1) });
    },
  };
  try {
    let hasSentChanges = true;
    while (hasSentChanges) hasSentChanges = await runRound(context, run);
  } catch (error) {
    await recordError(context, null, error);
    throw error;
  }
  await reportRecordErrors(context, run);
  await storeSyncTime(context);
}

/** The whole run while sync is off. */
export async function syncHidings(context, signal) {
  const run = createRun(signal);
  await sendHidings(context, run);
  await reportRecordErrors(context, run);
}

/** `pushErrors` and `uploadErrors` map a record's ID to the error that ends its part in the run. */
function createRun(signal) {
  return { signal, uploads: new Map(), pushErrors: new Map(), uploadErrors: new Map() };
}

async function reportRecordErrors(context, { pushErrors, uploadErrors }) {
  const errorsById = new Map([...pushErrors, ...uploadErrors]);
  for (const [recordId, error] of errorsById) await recordError(context, [recordId], error);
  const [firstError] = errorsById.values();
  if (firstError) throw Object.assign(firstError, { isRecordError: true });
}

/** The journal counts as backed up only if the server has refused nothing. */
async function storeSyncTime(context) {
  const timestamp = getTimestamp(context);
  const { pendingCount } = await selectOutboxSummary(context.database);
  await updateSettings(context, {
    lastSyncedAt: timestamp,
    ...(pendingCount === 0 && { lastFullySyncedAt: timestamp }),
  });
}

async function recordError(context, recordIds, error) {
  if (!isInterruption(error)) await recordFailure(context, recordIds, getErrorCode(error));
}

/**
 * Returns true if another round must follow. A new hiding aborts the transfers, which can take
 * minutes, and the next round sends it first.
 */
async function runRound(context, run) {
  const controller = new AbortController();
  const abortTransfers = () => controller.abort();
  run.signal.addEventListener('abort', abortTransfers);
  const removeChangeListener = context.database.addChangeListener((changes) => {
    for (const id of changes.get(QUEUED_HIDINGS) ?? []) {
      // A hiding needs neither the upload nor the content that has failed.
      run.uploadErrors.delete(id);
      run.pushErrors.delete(id);
      abortTransfers();
    }
  });
  try {
    throwIfAborted(run.signal);
    await sendHidings(context, run);
    const hasSentChanges = await exchangeRecords(context, { ...run, signal: controller.signal });
    return hasSentChanges || controller.signal.aborted;
  } catch (error) {
    if (error.code !== 'cancelled' || run.signal.aborted) throw error;
    return true;
  } finally {
    removeChangeListener();
    run.signal.removeEventListener('abort', abortTransfers);
  }
}

/** Leaves no sent change without a result, which a pull would merge as another device's. */
async function sendHidings(context, run) {
  do {
    await resolveSentChanges(context, run);
  } while (await pushHidings(context, run));
}

/** Returns true if it sent anything. The next round then pulls what that caused or conflicted with. */
async function exchangeRecords(context, run) {
  const status = await sendApiRequest(context, { path: '/sync/status', signal: run.signal });
  await exchangeRecoveryCodes(context, run, status);
  if (await repeatChildRequests(context, run, status)) return true;
  await runInTransaction(context, (transactionContext) => applyStatus(transactionContext, status));
  await pullPartitions(context, run, status);
  await applyRemoteFirstInvites(context, status);
  run.onPull(status);
  await deleteReleasedFiles(context);
  return (
    (await pushNextRecords(context, run)) ||
    (await completeMerges(context, run, status)) ||
    (await uploadMissingFiles(context, run, status)) ||
    resumeAfterQuotaErrors(context, run)
  );
}
