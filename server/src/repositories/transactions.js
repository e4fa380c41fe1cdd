// A commit blocks the event loop, so it takes no further task after this long.
const MAX_GROUP_DURATION_MS = 10;

/**
 * Groups the work of each event loop iteration. Its reads share a transaction, and so their file
 * locks. Its writes then share a commit, and so their fsync calls.
 */
export function createTransactionScheduler(connection) {
  const queuedJobs = [];
  const preCommitActions = new Map();
  let scheduledFlush = null;
  let areCommitsSuspended = false;

  const beginStatement = connection.prepare('BEGIN');
  const commitStatement = connection.prepare('COMMIT');
  // A nested call uses a savepoint. BEGIN IMMEDIATE would lock both files, and make every commit
  // the slower two-file kind.
  const runAtomically = connection.transaction((task) => task());

  function scheduleFlush() {
    scheduledFlush ??= setImmediate(() => {
      scheduledFlush = null;
      // Inside the open read transaction, a commit would be a savepoint, and not durable.
      if (connection.inTransaction) commitStatement.run();
      if (queuedJobs.length > 0 && !areCommitsSuspended) commitGroup();
    });
  }

  function runJob(job) {
    try {
      job.result = runAtomically(job.task);
    } catch (error) {
      // SQLite rolls back the whole transaction after some errors, such as SQLITE_FULL.
      if (!connection.inTransaction) throw error;
      job.error = error;
    }
  }

  function commitGroup() {
    const deadline = performance.now() + MAX_GROUP_DURATION_MS;
    const jobs = queuedJobs.splice(0);
    try {
      runAtomically(() => {
        let jobCount = 0;
        do {
          runJob(jobs[jobCount]);
          jobCount += 1;
        } while (jobCount < jobs.length && performance.now() < deadline);
        jobs.splice(jobCount).forEach(queueJob);
        for (const action of preCommitActions.values()) action();
      });
    } catch (error) {
      for (const job of jobs) job.error = error;
    }
    preCommitActions.clear();
    for (const { result, error, resolve, reject } of jobs) {
      if (error) reject(error);
      else resolve(result);
    }
  }

  function queueJob(job) {
    queuedJobs.push(job);
    scheduleFlush();
  }

  /**
   * Runs the synchronous `task` atomically, and resolves with its result once that is durable. A
   * task that throws rolls back only its own writes. Every write must go through this function.
   */
  function runTransaction(task) {
    return new Promise((resolve, reject) => queueJob({ task, resolve, reject }));
  }

  /** Lets a task defer `action` until just before its commit, which runs one action per `key`. */
  function runBeforeCommit(key, action) {
    preCommitActions.set(key, action);
  }

  /** Returns the result of the synchronous `task`, which only reads. */
  function readSnapshot(task) {
    if (!connection.inTransaction) {
      beginStatement.run();
      scheduleFlush();
    }
    return task();
  }

  /** Queues every transaction until the asynchronous `task` has settled. Reads continue. */
  async function runWithoutCommits(task) {
    areCommitsSuspended = true;
    try {
      return await task();
    } finally {
      areCommitsSuspended = false;
      scheduleFlush();
    }
  }

  return { runTransaction, runBeforeCommit, readSnapshot, runWithoutCommits };
}
