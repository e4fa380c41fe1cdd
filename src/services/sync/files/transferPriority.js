import { awaitWithSignal, throwIfAborted } from '../../../utils/cancellation.js';

// A foreground transfer fetches what the user is looking at or waiting for. Background transfers
// would take most of the bandwidth, so none runs meanwhile.

const transfersByDatabase = new WeakMap();

/** Aborts the background transfers, and calls `transfer()` when they have ended. */
export async function runForegroundTransfer(context, transfer) {
  const { foregroundPromises, backgroundPromisesByController } = getTransfers(context);
  for (const controller of backgroundPromisesByController.keys()) controller.abort();
  const promise = Promise.allSettled([...backgroundPromisesByController.values()]).then(transfer);
  foregroundPromises.add(promise);
  try {
    return await promise;
  } finally {
    foregroundPromises.delete(promise);
  }
}

/** Pauses them for a native transfer, such as a stream, until the returned function is called. */
export function pauseBackgroundTransfers(context) {
  let endPause;
  const pause = new Promise((resolve) => {
    endPause = resolve;
  });
  runForegroundTransfer(context, () => pause);
  return endPause;
}

/** Calls `transfer(signal)`, and again from the start whenever a foreground transfer has aborted it. */
export async function runBackgroundTransfer(context, signal, transfer) {
  const { foregroundPromises, backgroundPromisesByController } = getTransfers(context);
  while (true) {
    throwIfAborted(signal);
    if (foregroundPromises.size > 0) {
      await awaitWithSignal(Promise.allSettled([...foregroundPromises]), signal);
      continue;
    }
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    signal?.addEventListener('abort', abortTransfer);
    const promise = transfer(controller.signal);
    backgroundPromisesByController.set(controller, promise);
    try {
      return await promise;
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      backgroundPromisesByController.delete(controller);
      signal?.removeEventListener('abort', abortTransfer);
    }
  }
}

function getTransfers({ database }) {
  if (!transfersByDatabase.has(database)) {
    transfersByDatabase.set(database, {
      foregroundPromises: new Set(),
      backgroundPromisesByController: new Map(),
    });
  }
  return transfersByDatabase.get(database);
}
