import pLimit from 'p-limit';

const queuesByContext = new WeakMap();

/**
 * Runs one export or restore operation at a time. A cancelled operation ends after its screen has
 * closed, and its clean-up would otherwise delete the files of the next one.
 */
export function enqueueOperation(context, operation) {
  if (!queuesByContext.has(context)) queuesByContext.set(context, pLimit(1));
  return queuesByContext.get(context)(operation);
}
