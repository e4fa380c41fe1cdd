import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DATABASE_FILES, withDatabase } from '../repositories/database.js';
import { lockDataDirectory } from '../repositories/dataDirectory.js';
import { flushPath, linkFile, MEDIA_DIRECTORY_NAME } from '../repositories/mediaFiles.js';
import { getMediaStore, writeMarker } from '../repositories/mediaMarker.js';
import { deleteIncompleteMediaRows, iterateCompleteMediaPaths } from '../repositories/mediaRows.js';
import { deleteAllInvites, revokeNonOwnerMemberships } from '../repositories/memberships.js';
import { SCOPES } from '../repositories/partitions.js';
import { renewServerEpoch, restartRetention } from '../repositories/serverState.js';
import { deleteAllSignInStates } from '../repositories/signInStates.js';
import { deleteAllTokens } from '../repositories/tokens.js';

// Written last, so an interrupted backup is never restored.
const MANIFEST_NAME = 'backup.json';
const DATABASE_NAMES = DATABASE_FILES.map(({ fileName }) => fileName);
const ENTRY_NAMES = [...DATABASE_NAMES, MEDIA_DIRECTORY_NAME];

export function createBackup(dataDirectory, backupDirectory) {
  return withDatabase(dataDirectory, async (database) => {
    await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
    const existingNames = await readdir(backupDirectory);
    if (existingNames.length > 0) throw new Error(`directory ${backupDirectory} is not empty`);

    await withStagingDirectory(dataDirectory, async (snapshotDirectory) => {
      await createSnapshot(database, dataDirectory, snapshotDirectory);
      await copyEntries(snapshotDirectory, backupDirectory);
    });
    const manifest = JSON.stringify({ createdAt: new Date() });
    await writeFile(path.join(backupDirectory, MANIFEST_NAME), manifest, { flush: true });
  });
}

/** The current data is replaced only after the backup has been copied and checked. */
export async function restoreBackup(dataDirectory, backupDirectory) {
  if (!existsSync(path.join(backupDirectory, MANIFEST_NAME))) {
    throw new Error(`directory ${backupDirectory} is not a complete backup: no ${MANIFEST_NAME}`);
  }
  const directoryLock = lockDataDirectory(dataDirectory);
  try {
    await withStagingDirectory(dataDirectory, async (stagingDirectory) => {
      await copyEntries(backupDirectory, stagingDirectory);
      await withDatabase(stagingDirectory, assertIntegrity);
      await withDatabase(stagingDirectory, revokeRestoredAccess);
      await replaceEntries(stagingDirectory, dataDirectory);
    });
  } finally {
    directoryLock.close();
  }
}

/** The directory is inside `dataDirectory`, because links and renames need one file system. */
async function withStagingDirectory(dataDirectory, task) {
  const stagingDirectory = await mkdtemp(path.join(dataDirectory, 'staging-'));
  try {
    await task(stagingDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}

/**
 * Holds a read lock on both files, during which the server can neither commit nor delete media.
 * Media is only hard-linked here, so the slow copy happens after the lock is released.
 */
async function createSnapshot(database, dataDirectory, snapshotDirectory) {
  const { connection } = database;
  await mkdir(path.join(snapshotDirectory, MEDIA_DIRECTORY_NAME));
  connection.exec('BEGIN');
  // A transaction locks a file at its first read.
  for (const { schema } of DATABASE_FILES) connection.pragma(`${schema}.schema_version`);
  for (const { schema, fileName } of DATABASE_FILES) {
    await connection.backup(path.join(snapshotDirectory, fileName), { attached: schema });
  }
  linkMediaFiles(database, dataDirectory, snapshotDirectory);
  connection.exec('COMMIT');
  await writeMarker(path.join(snapshotDirectory, MEDIA_DIRECTORY_NAME), getMediaStore(database).id);
}

function linkMediaFiles(database, dataDirectory, snapshotDirectory) {
  for (const scope of SCOPES) {
    for (const mediaPath of iterateCompleteMediaPaths(database, scope)) {
      linkFile(
        path.join(dataDirectory, MEDIA_DIRECTORY_NAME, mediaPath),
        path.join(snapshotDirectory, MEDIA_DIRECTORY_NAME, mediaPath),
      );
    }
  }
}

async function copyEntries(sourceDirectory, targetDirectory) {
  for (const name of ENTRY_NAMES) {
    await cp(path.join(sourceDirectory, name), path.join(targetDirectory, name), {
      recursive: true,
    });
  }
  for (const name of await readdir(targetDirectory, { recursive: true })) {
    await flushPath(path.join(targetDirectory, name));
  }
}

function assertIntegrity({ connection }) {
  const result = connection.pragma('quick_check', { simple: true });
  if (result !== 'ok') throw new Error(`backup is corrupt: ${result}`);
}

/** A backup predates later sign-outs, removals and privacy changes, so it grants no access. */
function revokeRestoredAccess(database) {
  return database.runTransaction(() => {
    renewServerEpoch(database);
    restartRetention(database);
    deleteAllTokens(database);
    deleteAllSignInStates(database);
    deleteAllInvites(database);
    revokeNonOwnerMemberships(database);
    // A backup holds no partial files.
    for (const scope of SCOPES) deleteIncompleteMediaRows(database, scope);
  });
}

async function replaceEntries(stagingDirectory, dataDirectory) {
  // SQLite would roll the journal of a crashed server back into the restored file.
  const journalNames = DATABASE_NAMES.map((name) => `${name}-journal`);
  for (const name of [...ENTRY_NAMES, ...journalNames]) {
    await rm(path.join(dataDirectory, name), { recursive: true, force: true });
  }
  for (const name of ENTRY_NAMES) {
    await rename(path.join(stagingDirectory, name), path.join(dataDirectory, name));
  }
  await flushPath(dataDirectory);
}
