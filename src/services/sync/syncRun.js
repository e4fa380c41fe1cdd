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

// A smaller upload shows no progress, because the banner would only shift the Timeline briefly.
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
  const syncRun = {
    ...createSyncRun(signal),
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
    while (hasSentChanges) hasSentChanges = await runSyncRound(context, syncRun);
  } catch (error) {
    await recordError(context, null, error);
    throw error;
  }
  await reportRecordErrors(context, syncRun);
  await storeSyncTime(context);
}

/** Replaces `syncRecords` while sync is off. */
export async function syncHidings(context, signal) {
  const syncRun = createSyncRun(signal);
  await sendHidings(context, syncRun);
  await reportRecordErrors(context, syncRun);
}

/** `pushErrors` and `uploadErrors` map record IDs to errors. Later rounds skip these records. */
function createSyncRun(signal) {
  return { signal, uploads: new Map(), pushErrors: new Map(), uploadErrors: new Map() };
}

async function reportRecordErrors(context, { pushErrors, uploadErrors }) {
  const errorsById = new Map([...pushErrors, ...uploadErrors]);
  for (const [recordId, error] of errorsById) await recordError(context, [recordId], error);
  const [firstError] = errorsById.values();
  if (firstError) throw Object.assign(firstError, { isRecordError: true });
}

/** `lastFullySyncedAt` is shown as the last backup, so it needs an empty outbox. */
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
async function runSyncRound(context, syncRun) {
  const controller = new AbortController();
  const { signal } = controller;
  const abortTransfers = () => controller.abort();
  syncRun.signal.addEventListener('abort', abortTransfers);
  const removeChangeListener = context.database.addChangeListener((changes) => {
    for (const id of changes.get(QUEUED_HIDINGS) ?? []) {
      // A hiding carries no files or content, so the record's earlier error must not skip it.
      syncRun.uploadErrors.delete(id);
      syncRun.pushErrors.delete(id);
      abortTransfers();
    }
  });
  try {
    throwIfAborted(syncRun.signal);
    await sendHidings(context, syncRun);
    const hasSentChanges = await exchangeRecords(context, { ...syncRun, signal });
    return hasSentChanges || signal.aborted;
  } catch (error) {
    if (error.code !== 'cancelled' || syncRun.signal.aborted) throw error;
    return true;
  } finally {
    removeChangeListener();
    syncRun.signal.removeEventListener('abort', abortTransfers);
  }
}

/** Also resolves every sent change, which a pull would otherwise merge as another device's edit. */
async function sendHidings(context, syncRun) {
  do {
    await resolveSentChanges(context, syncRun);
  } while (await pushHidings(context, syncRun));
}

/** Returns true if it sent anything, so that another round pulls the results and conflicts. */
async function exchangeRecords(context, syncRun) {
  const status = await sendApiRequest(context, { path: '/sync/status', signal: syncRun.signal });
  await exchangeRecoveryCodes(context, syncRun, status);
  if (await repeatChildRequests(context, syncRun, status)) return true;
  await runInTransaction(context, (transactionContext) => applyStatus(transactionContext, status));
  await pullPartitions(context, syncRun, status);
  await applyRemoteFirstInvites(context, status);
  syncRun.onPull(status);
  await deleteReleasedFiles(context);
  return (
    (await pushNextRecords(context, syncRun)) ||
    (await completeMerges(context, syncRun, status)) ||
    (await uploadMissingFiles(context, syncRun, status)) ||
    resumeAfterQuotaErrors(context, syncRun)
  );
}
