import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { DATABASE_FILES, listDatabasePaths } from './database.js';
import { flushPath } from './media/mediaFiles.js';

// Both functions copy the two files as of one commit, so a moving memory is in exactly one.

const STEP_PAGE_COUNT = 100;
const FLUSH_INTERVAL_MS = 10;

/** No other connection can commit until the copy is complete. */
export async function copyDatabasesUnderLock({ connection }, targetDirectory) {
  connection.exec('BEGIN');
  // A transaction locks a file at its first read.
  for (const { schema } of DATABASE_FILES) connection.pragma(`${schema}.schema_version`);
  for (const { schema, fileName } of DATABASE_FILES) {
    await connection.backup(path.join(targetDirectory, fileName), { attached: schema });
  }
  connection.exec('COMMIT');
}

/**
 * Copies a few pages per event loop iteration. SQLite applies this connection's commits to the
 * pages that are already copied, so writes wait only while the last step of each file runs.
 */
export async function copyDatabasesStepwise(database, targetDirectory, stopSignal) {
  const abortController = new AbortController();
  const signal = AbortSignal.any([stopSignal, abortController.signal]);
  const targetPaths = listDatabasePaths(targetDirectory);
  const schemasAtLastStep = new Set();
  let isFinishing = false;

  /** Withholds the last page, because a finished copy no longer follows commits. */
  function getStepPageCount(schema, remainingPages) {
    signal.throwIfAborted();
    if (remainingPages <= STEP_PAGE_COUNT) schemasAtLastStep.add(schema);
    return isFinishing ? STEP_PAGE_COUNT : Math.min(STEP_PAGE_COUNT, remainingPages - 1);
  }

  async function copyDatabase({ schema, fileName }) {
    await database.connection.backup(path.join(targetDirectory, fileName), {
      attached: schema,
      progress: ({ remainingPages }) => getStepPageCount(schema, remainingPages),
    });
    if (!isFinishing) throw new Error(`another process rewrote ${fileName} during its copy`);
  }

  await Promise.all(targetPaths.map((targetPath) => writeFile(targetPath, '')));
  const copies = DATABASE_FILES.map(copyDatabase);
  Promise.all(copies).catch((error) => abortController.abort(error));
  try {
    // The last step calls fsync on the event loop, so it must find little left to write.
    while (schemasAtLastStep.size < DATABASE_FILES.length) {
      await delay(FLUSH_INTERVAL_MS, null, { signal });
      await Promise.all(targetPaths.map(flushPath));
    }
    await database.runWithoutCommits(() => {
      isFinishing = true;
      return Promise.all(copies);
    });
  } catch (error) {
    abortController.abort(error);
    await Promise.allSettled(copies);
    throw signal.reason;
  }
}
