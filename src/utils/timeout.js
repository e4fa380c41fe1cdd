import { AppError } from '@minnebo/domain/errors.js';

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
