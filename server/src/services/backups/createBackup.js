import { mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { assertIntegrity, listDatabasePaths, withDatabase } from '../../repositories/database.js';
import { lockBackups } from '../../repositories/dataDirectory.js';
import { findFileStats } from '../../repositories/durableFiles.js';
import {
  copyFileAtomically,
  flushMediaDirectories,
  processFiles,
  walkMediaFiles,
} from '../../repositories/media/mediaCopies.js';
import { flushPath, resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import { isPathUsed, iterateStoredFiles } from '../../repositories/media/mediaInventory.js';
import { assertMediaMounted, openMediaStore } from '../media/mediaStore.js';
import { readFileStatus, saveDamageStatus } from '../media/verification.js';
import {
  prepareBackupDirectory,
  readManifest,
  resolveBackupMediaPath,
  writeManifest,
} from './backupDirectory.js';
import { copyDatabases } from './snapshots.js';

const DATABASE_DIRECTORY_PREFIX = 'databases-';

/**
 * Returns `{ copiedCount, retainedPaths, missingPaths }`. Both lists name live files that are
 * missing or damaged: the backup has an intact copy of the first kind, and none of the second.
 * Both are marked for repair.
 */
export function createBackup(config, backupDirectory) {
  return withDatabase(config.dataDirectory, async (database) => {
    const backupLock = lockBackups(config.dataDirectory);
    try {
      return await updateBackup({ database, config }, backupDirectory);
    } finally {
      backupLock.close();
    }
  });
}

/** Only adds to an earlier backup until the new manifest is durable. */
async function updateBackup(context, backupDirectory) {
  await openMediaStore(context);
  await prepareBackupDirectory(context, backupDirectory);
  await deleteUnusedDatabases(backupDirectory);
  const databaseDirectory = await mkdtemp(path.join(backupDirectory, DATABASE_DIRECTORY_PREFIX));
  await copyDatabases(context, databaseDirectory);

  return withDatabase(databaseDirectory, async (snapshot) => {
    // A corrupt database must not replace a sound backup.
    assertIntegrity(snapshot);
    const result = await copyChangedFiles(snapshot, context.config, backupDirectory);
    await assertMediaMounted(context);
    await flushMediaDirectories(resolveBackupMediaPath(backupDirectory));
    await Promise.all([databaseDirectory, backupDirectory].map(flushPath));
    await writeManifest(backupDirectory, {
      databaseDirectory: path.basename(databaseDirectory),
      missingPaths: result.missingPaths,
    });
    await deleteUnusedDatabases(backupDirectory);
    await deleteUnusedFiles(snapshot, backupDirectory);
    await markForRepair(context.database, [...result.retainedPaths, ...result.missingPaths]);
    return result;
  });
}

async function copyChangedFiles(snapshot, config, backupDirectory) {
  const result = { copiedCount: 0, retainedPaths: [], missingPaths: [] };
  await processFiles(iterateStoredFiles(snapshot), async (file) => {
    const livePath = resolveMediaPath(config, file.path);
    const copyPath = resolveBackupMediaPath(backupDirectory, file.path);
    const [liveStats, copyStats] = await Promise.all([livePath, copyPath].map(findFileStats));
    const hasCopy = copyStats?.size === file.totalBytes;
    if (hasCopy && liveStats && !file.isDamaged && liveStats.mtime <= copyStats.mtime) return;

    if ((await readFileStatus(livePath, file)) === 'intact') {
      await copyFileAtomically(livePath, copyPath);
      result.copiedCount += 1;
    } else {
      const isCopyIntact = (await readFileStatus(copyPath, file)) === 'intact';
      (isCopyIntact ? result.retainedPaths : result.missingPaths).push(file.path);
    }
  });
  return result;
}

function markForRepair(database, mediaPaths) {
  return Promise.all(mediaPaths.map((mediaPath) => saveDamageStatus(database, mediaPath, true)));
}

/** Deletes those of earlier backups and of interrupted ones. */
async function deleteUnusedDatabases(backupDirectory) {
  const currentName = (await readManifest(backupDirectory))?.databaseDirectory;
  const unusedPaths = (await readdir(backupDirectory))
    .filter((name) => name.startsWith(DATABASE_DIRECTORY_PREFIX) && name !== currentName)
    .map((name) => path.join(backupDirectory, name));
  // Release 1.0.0 kept the databases next to the manifest.
  if (currentName !== '.') unusedPaths.push(...listDatabasePaths(backupDirectory));
  for (const unusedPath of unusedPaths) await rm(unusedPath, { recursive: true, force: true });
}

async function deleteUnusedFiles(snapshot, backupDirectory) {
  for await (const mediaPath of walkMediaFiles(resolveBackupMediaPath(backupDirectory))) {
    if (isPathUsed(snapshot, mediaPath)) continue;
    await rm(resolveBackupMediaPath(backupDirectory, mediaPath));
  }
}
