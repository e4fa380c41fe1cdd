const callbacks = [];

/** Runs `callback` after the current test, before the callbacks that were registered earlier. */
export function registerCleanup(callback) {
  callbacks.push(callback);
}

export async function runCleanups() {
  while (callbacks.length > 0) await callbacks.pop()();
}
