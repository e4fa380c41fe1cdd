import { AppError } from '@minnebo/domain/errors.js';

/** The UI shows no message for the code `cancelled`. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
}
