import { setTimeout as delay } from 'node:timers/promises';

/** Runs `runTask(signal)` at the start, and again `intervalMs` after each run. A failure is logged. */
export function createPeriodicJob({ name, intervalMs, log, runTask }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let loop;

  async function runLoop() {
    while (!signal.aborted) {
      try {
        await runTask(signal);
      } catch (error) {
        log.error({ err: error }, `${name} failed`);
      }
      // Aborting rejects the delay, and the loop then ends.
      await delay(intervalMs, null, { signal, ref: false }).catch(() => {});
    }
  }

  return {
    startJob() {
      loop = runLoop();
    },
    async stopJob() {
      abortController.abort();
      await loop;
    },
  };
}
