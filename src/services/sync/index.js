import { AppError } from '@minnebo/domain/errors.js';
import { clearOutboxErrors, selectOutboxSummary } from '../../database/sync/outbox.js';
import { runInBackground } from '../../utils/errors.js';
import { runInTransaction } from '../common/journal.js';
import { getAccount } from '../common/session.js';
import { getSetting, updateSettings } from '../settings.js';
import { getSyncEngine } from './engine.js';
import { assignJournalToAccount } from './recovery/journalAccount.js';

/** A journal that has synced with another account needs `isConfirmed`. */
export function enableSync(context, { isConfirmed = false } = {}) {
  return runInTransaction(context, async (transactionContext) => {
    const account = await getAccount(transactionContext);
    if (!account) throw new AppError('unauthenticated', 'no account is signed in');
    const journalAccountId = await getSetting(transactionContext, 'journalAccountId');
    if (journalAccountId !== account.id) {
      if (journalAccountId && !isConfirmed) {
        const message = `journalAccountId ${journalAccountId} is not account ${account.id}`;
        throw new AppError('confirmation_required', message, {
          reason: 'accountChange',
          email: account.email,
        });
      }
      await assignJournalToAccount(transactionContext, account.id);
    }
    await updateSettings(transactionContext, { isSyncEnabled: true, isSyncPaused: false });
  });
}

/** Turns sync off, and resolves when no run is active. Only hidings are sent afterwards. */
export async function stopSync(context) {
  await updateSettings(context, { isSyncEnabled: false });
  await cancelSyncRuns(context);
}

/** Like `stopSync`, until `resumeSync` is called. */
export async function pauseSync(context) {
  if (await getSetting(context, 'isSyncEnabled')) {
    await updateSettings(context, { isSyncPaused: true });
  }
  await stopSync(context);
}

/** Turns sync on if `pauseSync` turned it off. The journal's account must be signed in. */
export async function resumeSync(context) {
  if (await getSetting(context, 'isSyncPaused')) await enableSync(context);
}

export async function cancelSyncRuns(context) {
  const { records, downloads, thumbnails } = getSyncEngine(context);
  await records.cancelRuns();
  await downloads.cancelRuns();
  await thumbnails.cancelRuns();
}

/**
 * Resolves when a run that started after this call has pulled and pushed the records, and rejects
 * if that run failed. Files then download in the background. Does nothing while sync is off.
 */
export async function runSync(context) {
  await getSyncEngine(context).records.requestRun();
  requestDownloads(context);
}

/** Like `runSync`, but resolves once the records are pulled, or in a long pull the newest ones. */
export function pullRecords(context) {
  const engine = getSyncEngine(context);
  return new Promise((resolve, reject) => {
    const removeListener = engine.addActivityListener(() => {
      const { hasPulled, hasPulledNewest } = engine.getActivity().records;
      if (hasPulled || hasPulledNewest) resolve();
    });
    runSync(context).then(resolve, reject).finally(removeListener);
  });
}

/** Starts a run that nobody awaits. The engine's activity reports its failure. */
export function requestSync(context) {
  runInBackground(context, runSync);
}

export function requestDownloads(context) {
  runInBackground(context, downloadMissingFiles);
}

/**
 * Downloads the thumbnail of a media item that is on screen before any other file. Returns the
 * function to call when the item leaves the screen.
 */
export function requestThumbnail(context, item) {
  const { visibleItems } = getSyncEngine(context);
  visibleItems.add(item);
  requestVisibleThumbnails(context);
  return () => {
    visibleItems.delete(item);
  };
}

/** A failure is not reported, because the background downloads cover the same files. */
export function requestVisibleThumbnails(context) {
  runInBackground(context, getSyncEngine(context).thumbnails.requestRun);
}

/** Resolves when the device has every file that it should hold. */
export function downloadMissingFiles(context) {
  return getSyncEngine(context).downloads.requestRun();
}

/** Sends the changes that are in the error state again. */
export async function retrySync(context) {
  await context.database.runTransaction(clearOutboxErrors);
  await runSync(context);
}

export function getOutboxSummary({ database }) {
  return selectOutboxSummary(database);
}
