import { AppError } from '@minnebo/domain/errors.js';

/** The UI shows no message for the code `cancelled`. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
}

/** Returns a `signal` that aborts with `parentSignal` or after `timeoutMs`, until `releaseSignal()`. */
export function createTimeoutSignal(parentSignal, timeoutMs) {
  const controller = new AbortController();
  const abortSignal = () => controller.abort();
  const timerId = setTimeout(abortSignal, timeoutMs);
  parentSignal?.addEventListener('abort', abortSignal);
  return {
    signal: controller.signal,
    releaseSignal() {
      clearTimeout(timerId);
      parentSignal?.removeEventListener('abort', abortSignal);
    },
  };
}

/** Rejects with code `cancelled` if `signal` aborts while `promise` is pending. */
export function awaitWithSignal(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new AppError('cancelled', 'signal is aborted'));
    signal?.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

/** Rejects with code `timeout` unless `promise` settles within `timeoutMs`. */
export async function awaitWithTimeout(promise, timeoutMs) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(
      () => reject(new AppError('timeout', `no result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timerId);
  }
}
