import { QUEUED_HIDINGS, QUEUED_RECORDS } from '../../database/sync/outbox.js';
import { getSyncEngine, isBackingOff } from './engine.js';
import { calculateRetryDelay } from './failures.js';
import { requestDownloads, requestSync, requestVisibleThumbnails } from './index.js';

const TRIGGER_SETTINGS = [
  'account',
  'isSyncEnabled',
  'allowsMeteredTransfers',
  'approvedVideoKeys',
  'evictsOriginals',
];

/**
 * Syncs after a write or a sign-in, when the network changes, and with backoff after a failure.
 * Returns the function that stops it.
 */
export function startAutomaticSync(context) {
  const engine = getSyncEngine(context);
  let retryTimerId;

  function handleCommit(changes) {
    // A write waits for the retry timer, or a photo import would reach MAX_FAILURE_COUNT at once.
    const isDue = changes.has(QUEUED_RECORDS) && !isBackingOff(engine.getActivity().records);
    const isUrgent =
      changes.has(QUEUED_HIDINGS) ||
      TRIGGER_SETTINGS.some((key) => changes.get('settings')?.has(key));
    if (isUrgent || isDue) requestSync(context);
    // A moved cursor means a pulled page, whose files must not wait for the sync run's uploads.
    if (changes.has('sync_cursors')) requestDownloads(context);
  }

  function scheduleRetry() {
    const { records, downloads } = engine.getActivity();
    const { isRunning, failureCount, error } = records.error ? records : downloads;
    clearTimeout(retryTimerId);
    if (records.isRunning || isRunning || failureCount === 0) return;
    const delayMs = error.details?.retryAfterMs ?? calculateRetryDelay(failureCount, Math.random());
    retryTimerId = setTimeout(() => requestSync(context), delayMs);
  }

  const removeListeners = [
    context.database.addChangeListener(handleCommit),
    context.network.addOnlineListener(() => requestSync(context)),
    context.network.addOnlineListener(() => requestVisibleThumbnails(context)),
    context.network.addMeteredListener(() => requestSync(context)),
    engine.addActivityListener(scheduleRetry),
  ];
  return () => {
    clearTimeout(retryTimerId);
    removeListeners.forEach((removeListener) => removeListener());
  };
}
