import { logUnexpectedError } from '../../utils/errors.js';
import { sendApiRequest } from '../common/api.js';
import { canSync, getSyncEngine, isBackingOff } from './engine.js';
import { runSync } from './index.js';

const POLL_INTERVAL_MS = 15_000;

/** Checks for changes at an interval. Returns the function that stops it. */
export function startPolling(context) {
  const controller = new AbortController();
  let timerId = setTimeout(pollServer, POLL_INTERVAL_MS);

  async function pollServer() {
    const { signal } = controller;
    await syncIfChanged(context, signal).catch((error) => logUnexpectedError(context, error));
    if (!signal.aborted) timerId = setTimeout(pollServer, POLL_INTERVAL_MS);
  }

  return () => {
    controller.abort();
    clearTimeout(timerId);
  };
}

/**
 * Runs a sync if the server's status is not the one that was last pulled. The check is not a run, so
 * it writes nothing, reports no activity and counts no failure.
 */
export async function syncIfChanged(context, signal) {
  const engine = getSyncEngine(context);
  const { records } = engine.getActivity();
  if (records.isRunning || isBackingOff(records) || !(await canSync(context))) return;
  const status = await sendApiRequest(context, { path: '/sync/status', signal });
  if (JSON.stringify(status) !== JSON.stringify(engine.getPulledStatus())) await runSync(context);
}
