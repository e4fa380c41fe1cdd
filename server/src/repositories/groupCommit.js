/**
 * Returns `runTransaction(task)`, which runs the synchronous `task` atomically and resolves with
 * its result once that is durable. The tasks of one event loop iteration share a commit, and so its
 * fsync calls. Each has its own savepoint, so a task that throws rolls back only its own writes.
 */
export function createGroupCommit(connection) {
  let queuedJobs = [];

  const runInSavepoint = connection.transaction((task) => task());
  // BEGIN IMMEDIATE would lock both files, and make every commit the slower two-file kind.
  const commitJobs = connection.transaction((jobs) => jobs.map(runJob));

  /** Returns the function that settles the job's promise after the commit. */
  function runJob({ task, resolve, reject }) {
    try {
      const result = runInSavepoint(task);
      return () => resolve(result);
    } catch (error) {
      // SQLite rolls back the whole transaction after some errors, such as SQLITE_FULL.
      if (!connection.inTransaction) throw error;
      return () => reject(error);
    }
  }

  function flushQueue() {
    const jobs = queuedJobs;
    queuedJobs = [];
    try {
      for (const settleJob of commitJobs(jobs)) settleJob();
    } catch (error) {
      for (const { reject } of jobs) reject(error);
    }
  }

  return function runTransaction(task) {
    return new Promise((resolve, reject) => {
      if (queuedJobs.length === 0) setImmediate(flushQueue);
      queuedJobs.push({ task, resolve, reject });
    });
  };
}
