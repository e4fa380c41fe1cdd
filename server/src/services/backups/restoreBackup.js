import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  assertIntegrity,
  DATABASE_FILES,
  PENDING_RESTORE_NAME,
  restrictDatabaseAccess,
  withDatabase,
} from '../../repositories/database.js';
import { lockBackups, lockDataDirectory } from '../../repositories/dataDirectory.js';
import { ignoreMissingFile, writeFileAtomically } from '../../repositories/durableFiles.js';
import { copyFileAtomically } from '../../repositories/media/mediaCopies.js';
import { flushPath } from '../../repositories/media/mediaFiles.js';
import {
  createMediaDirectory,
  getMediaStore,
  readMarker,
  setMarkedMediaStore,
  writeMarker,
} from '../../repositories/media/mediaMarker.js';
import { assertSeparateFromLiveData, readManifest } from './backupDirectory.js';
import { createReplacedName, writeUnreferencedList } from './replacedData.js';
import { revokeRestoredAccess } from './restoredAccess.js';
import { assertRecordedFilesPresent, installStagedFiles, stageMediaFiles } from './restoreMedia.js';

const STAGING_NAME = 'restore-staging';

/**
 * The current data is moved aside, and only after the backup has been checked and copied. Returns
 * `{ replacedDirectory, listPath, unreferencedCount, missingPaths }`.
 */
export async function restoreBackup(config, backupDirectory) {
  const manifest = await readManifest(backupDirectory);
  if (!manifest) {
    throw new Error(`directory ${backupDirectory} is not a complete backup: no backup.json`);
  }
  await assertSeparateFromLiveData(config, backupDirectory);
  const stagingDirectory = path.join(config.dataDirectory, STAGING_NAME);
  const locks = [lockDataDirectory(config.dataDirectory)];
  try {
    locks.push(lockBackups(config.dataDirectory));
    await stageDatabases(path.join(backupDirectory, manifest.databaseDirectory), stagingDirectory);
    const { missingPaths, ...stagedData } = await withDatabase(stagingDirectory, (database) =>
      stageBackup({ database, config }, backupDirectory, manifest),
    );
    const replacedDirectory = await installBackup(config, stagingDirectory, stagedData);
    const unreferencedList = await writeUnreferencedList(config, replacedDirectory);
    return { replacedDirectory, missingPaths, ...unreferencedList };
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
    locks.forEach((lock) => lock.close());
  }
}

async function stageDatabases(sourceDirectory, stagingDirectory) {
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { mode: 0o700 });
  for (const { fileName } of DATABASE_FILES) {
    await copyFileAtomically(
      path.join(sourceDirectory, fileName),
      path.join(stagingDirectory, fileName),
    );
  }
  restrictDatabaseAccess(stagingDirectory);
}

/** An interruption here leaves the current data usable. */
async function stageBackup(context, backupDirectory, manifest) {
  const { database, config } = context;
  assertIntegrity(database);
  await assertRecordedFilesPresent(database, backupDirectory, manifest);
  const mediaStoreId = await selectMediaStoreId(context, backupDirectory);
  await createMediaDirectory(config.mediaDirectory);
  const stagedFiles = await stageMediaFiles(context, backupDirectory);
  await revokeRestoredAccess(database);
  await database.runTransaction(() => setMarkedMediaStore(database, mediaStoreId));
  return { mediaStoreId, ...stagedFiles };
}

/** Throws if the media directory belongs to neither the backup nor the current database. */
async function selectMediaStoreId({ database, config }, backupDirectory) {
  const markerId = await readMarker(config.mediaDirectory);
  const { id, isMarked } = getMediaStore(database);
  const isResumed = existsSync(path.join(config.dataDirectory, PENDING_RESTORE_NAME));
  // The current database can be lost or corrupt. Opening it also rolls back a crashed commit.
  const currentStore = await withDatabase(config.dataDirectory, getMediaStore).catch(() => null);
  if (markerId && !isResumed && ![id, currentStore?.id].includes(markerId)) {
    throw new Error(`MEDIA_DIRECTORY ${config.mediaDirectory} belongs to another server`);
  }
  // The database of release 1.0.0 has no ID. Keeping one lets existing backups be updated.
  return isMarked ? id : ((await readMarker(backupDirectory)) ?? markerId ?? id);
}

/** The server refuses to start between the first step and the last. Another restore resumes. */
async function installBackup(config, stagingDirectory, { mediaStoreId, stagedPaths }) {
  const { dataDirectory, mediaDirectory } = config;
  const pendingPath = path.join(dataDirectory, PENDING_RESTORE_NAME);
  if (!existsSync(pendingPath)) await writeFileAtomically(pendingPath, createReplacedName());
  const replacedName = await readFile(pendingPath, 'utf8');
  const replacedDirectory = path.join(dataDirectory, replacedName);

  await moveCurrentDatabases(dataDirectory, replacedDirectory);
  await installStagedFiles(config, stagedPaths, replacedName);
  await writeMarker(mediaDirectory, mediaStoreId);
  for (const { fileName } of DATABASE_FILES) {
    await rename(path.join(stagingDirectory, fileName), path.join(dataDirectory, fileName));
  }
  await flushPath(dataDirectory);
  await rm(pendingPath);
  await flushPath(dataDirectory);
  return replacedDirectory;
}

async function moveCurrentDatabases(dataDirectory, replacedDirectory) {
  await mkdir(replacedDirectory, { recursive: true, mode: 0o700 });
  // SQLite would roll the journal of a crashed server back into the restored file.
  for (const name of DATABASE_FILES.flatMap(({ fileName }) => [fileName, `${fileName}-journal`])) {
    const replacedPath = path.join(replacedDirectory, name);
    // If an interrupted restore has moved the original, the current file is only its copy.
    if (existsSync(replacedPath)) continue;
    await rename(path.join(dataDirectory, name), replacedPath).catch(ignoreMissingFile);
  }
  await Promise.all([replacedDirectory, dataDirectory].map(flushPath));
}
