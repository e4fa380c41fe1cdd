import { logUnexpectedError } from '../../utils/errors.js';
import { sendApiRequest } from '../common/api.js';
import { canSync, getSyncEngine, isBackingOff } from './engine.js';
import { runSync } from './index.js';

const POLL_INTERVAL_MS = 15_000;

/** Calls `syncIfChanged` every POLL_INTERVAL_MS until the returned function is called. */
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

/** Syncs if `status` differs from the last pulled one. A failed request starts no backoff. */
export async function syncIfChanged(context, signal) {
  const engine = getSyncEngine(context);
  const { records } = engine.getActivity();
  if (records.isRunning || isBackingOff(records) || !(await canSync(context))) return;
  const status = await sendApiRequest(context, { path: '/sync/status', signal });
  if (JSON.stringify(status) !== JSON.stringify(engine.getPulledStatus())) await runSync(context);
}
