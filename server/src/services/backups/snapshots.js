import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { listDatabasePaths } from '../../repositories/database.js';
import {
  copyDatabasesStepwise,
  copyDatabasesUnderLock,
} from '../../repositories/databaseCopies.js';
import { isBackupRunning, isServerRunning } from '../../repositories/dataDirectory.js';
import {
  getFreeSpace,
  ignoreMissingFile,
  writeFileAtomically,
} from '../../repositories/durableFiles.js';
import { writeChunks } from '../../repositories/media/mediaFiles.js';
import { createPeriodicJob } from '../../utils/periodicJob.js';

// A stepwise copy restarts whenever another connection commits, so the server has to make it.
// create-backup requests one by creating a directory under snapshots/. The server copies the
// databases there, and then writes the result file: an error message, or nothing on success.

const SNAPSHOTS_NAME = 'snapshots';
const RESULT_NAME = 'result';
const SERVER_POLL_INTERVAL_MS = 250;
const RESULT_POLL_INTERVAL_MS = 50;

/** Copies both databases into `targetDirectory`. The caller holds the backup lock. */
export async function copyDatabases({ database, config }, targetDirectory) {
  const snapshotDirectory = await requestSnapshot(config.dataDirectory);
  if (!snapshotDirectory) {
    await copyDatabasesUnderLock(database, targetDirectory);
    return;
  }
  for (const sourcePath of listDatabasePaths(snapshotDirectory)) {
    const targetPath = path.join(targetDirectory, path.basename(sourcePath));
    await writeChunks(targetPath, 0, createReadStream(sourcePath));
    await rm(sourcePath);
  }
}

/** Answers requests, and deletes them once their backup has ended or was killed. */
export function createSnapshotJob({ database, config: { dataDirectory }, log }) {
  const rootDirectory = path.join(dataDirectory, SNAPSHOTS_NAME);
  return createPeriodicJob({
    name: 'snapshot',
    intervalMs: SERVER_POLL_INTERVAL_MS,
    log,
    async runTask(signal) {
      for (const name of (await readdir(rootDirectory).catch(ignoreMissingFile)) ?? []) {
        const directory = path.join(rootDirectory, name);
        if (isBackupRunning(dataDirectory)) await answerRequest(database, directory, signal);
        else await rm(directory, { recursive: true, force: true });
      }
    },
  });
}

async function answerRequest(database, directory, signal) {
  const resultPath = path.join(directory, RESULT_NAME);
  if (existsSync(resultPath)) return;
  const error = await copyDatabasesStepwise(database, directory, signal).catch((cause) => cause);
  // After a shutdown, create-backup copies the databases itself.
  if (!signal.aborted) await writeFileAtomically(resultPath, error?.message ?? '');
}

/** Returns the snapshot's directory, or null if no server runs or its disk has no room for one. */
async function requestSnapshot(dataDirectory) {
  if (!(await hasSpaceForSnapshot(dataDirectory))) return null;
  const rootDirectory = path.join(dataDirectory, SNAPSHOTS_NAME);
  await mkdir(rootDirectory, { recursive: true });
  const directory = await mkdtemp(rootDirectory + path.sep);
  const resultPath = path.join(directory, RESULT_NAME);
  while (!existsSync(resultPath)) {
    if (!isServerRunning(dataDirectory)) return null;
    await delay(RESULT_POLL_INTERVAL_MS);
  }
  const errorMessage = await readFile(resultPath, 'utf8');
  if (errorMessage) throw new Error(`the server cannot copy its databases: ${errorMessage}`);
  return directory;
}

/** The snapshot may take half of the free space, so that the server can still commit. */
async function hasSpaceForSnapshot(dataDirectory) {
  let snapshotBytes = 0;
  for (const filePath of listDatabasePaths(dataDirectory)) {
    snapshotBytes += (await stat(filePath)).size;
  }
  return snapshotBytes < (await getFreeSpace(dataDirectory)).freeBytes / 2;
}
