export function createKeyedMutex() {
  const lastTaskByKey = new Map();

  /** Runs `task` after every earlier task with the same `key` has settled. */
  async function runExclusive(key, task) {
    const result = Promise.allSettled([lastTaskByKey.get(key)]).then(() => task());
    lastTaskByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTaskByKey.get(key) === result) lastTaskByKey.delete(key);
    }
  }

  return { runExclusive };
}
