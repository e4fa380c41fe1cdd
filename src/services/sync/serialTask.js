import pLimit from 'p-limit';

/** Runs `execute(signal)` one call at a time. Requests made during a run share the next one. */
export function createSerialTask(execute) {
  const enqueueTask = pLimit(1);
  let controller = new AbortController();
  let nextRun = null;

  return {
    /** Settles with a run that starts after this call. */
    requestRun() {
      const { signal } = controller;
      nextRun ??= enqueueTask(() => {
        nextRun = null;
        return execute(signal);
      });
      return nextRun;
    },

    /** Aborts the requested runs, and resolves when they have ended. */
    cancelRuns() {
      controller.abort();
      controller = new AbortController();
      nextRun = null;
      return enqueueTask(() => {});
    },
  };
}
