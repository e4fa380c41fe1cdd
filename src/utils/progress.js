import { throwIfAborted } from './cancellation.js';

// A `task` is the optional `{ signal, onProgress }` of long work. Progress runs from 0 to 1.

const MAX_BLOCK_MS = 30;
const POLLING_INTERVAL_MS = 250;

/** Returns a task whose progress covers `start` to `end` of `task`. */
export function createSubtask(task, start, end) {
  return {
    signal: task?.signal,
    onProgress: (fraction) => task?.onProgress?.(start + fraction * (end - start)),
  };
}

/** Awaits `runStep(item)` for one item after the other. */
export async function runSteps(items, task, runStep) {
  let lastYieldTime = performance.now();
  for (const [index, item] of items.entries()) {
    throwIfAborted(task?.signal);
    await runStep(item);
    task?.onProgress?.((index + 1) / items.length);
    // Some file functions are synchronous on a device. Without a timer, no tap could cancel them.
    if (performance.now() - lastYieldTime >= MAX_BLOCK_MS) {
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
  }
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Awaits a native `write` that reports no progress, and reports the growth of its file instead. */
export async function trackFileWrite(files, write, { uri, expectedBytes }, task) {
  const timerId = setInterval(async () => {
    const bytes = await files.getFileSize(uri);
    if (bytes && expectedBytes) task.onProgress(Math.min(bytes / expectedBytes, 1));
  }, POLLING_INTERVAL_MS);
  try {
    await write;
  } finally {
    clearInterval(timerId);
  }
  task.onProgress(1);
}
