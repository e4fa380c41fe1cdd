import { rm } from 'node:fs/promises';
import { resolveMediaPath } from '../../repositories/mediaFiles.js';
import { SCOPES } from '../../repositories/partitions.js';
import { deleteReleasedPathsThrough, listReleasedPaths } from '../../repositories/releasedPaths.js';
import { createPeriodicJob } from '../../utils/periodicJob.js';

// The only code that deletes a media file. A row exists before its file does, and deleting the row
// queues its path, so a crash at any point leaves no file behind.

const POLL_INTERVAL_MS = 500;
const BATCH_SIZE = 500;

export function createFileDeletionJob(context) {
  return createPeriodicJob({
    name: 'file deletion',
    intervalMs: POLL_INTERVAL_MS,
    log: context.log,
    async runTask(signal) {
      for (const scope of SCOPES) await deleteReleasedFiles(context, scope, signal);
    },
  });
}

async function deleteReleasedFiles({ database, config }, scope, signal) {
  while (!signal.aborted) {
    const entries = listReleasedPaths(database, scope, BATCH_SIZE);
    if (entries.length === 0) return;
    // A new row gets a new path or that of an existing row, so an unused path stays unused.
    for (const { path } of entries.filter((entry) => !entry.isUsed)) {
      await rm(resolveMediaPath(config, path), { force: true });
    }
    await database.runTransaction(() =>
      deleteReleasedPathsThrough(database, scope, entries.at(-1).id),
    );
  }
}
