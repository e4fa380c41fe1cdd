import { mkdir, readdir, readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import { findAccount, listAccountIdsInFile } from '../../repositories/account/accounts.js';
import { ignoreMissingFile, writeFileAtomically } from '../../repositories/durableFiles.js';
import { MEDIA_DIRECTORY_NAME } from '../../repositories/media/mediaFiles.js';
import {
  getMediaStore,
  MARKER_NAME,
  readMarker,
  writeMarker,
} from '../../repositories/media/mediaMarker.js';

// A backup directory holds:
//   backup.json      The manifest. Replacing it commits a backup.
//   databases-*/     Both databases. The manifest names the current directory.
//   media/           Each file that they record, except the manifest's missingPaths.
//   media-store-id   Identifies the server, so that no other one updates this backup.

const MANIFEST_NAME = 'backup.json';
// The manifest of release 1.0.0 has only createdAt.
const MANIFEST_DEFAULTS = { databaseDirectory: '.', missingPaths: [] };
const IGNORED_NAMES = ['lost+found', `${MARKER_NAME}.tmp`];

export function resolveBackupMediaPath(backupDirectory, relativePath = '') {
  return path.join(backupDirectory, MEDIA_DIRECTORY_NAME, relativePath);
}

/** Returns undefined unless the directory holds a complete backup. */
export async function readManifest(backupDirectory) {
  const json = await readFile(path.join(backupDirectory, MANIFEST_NAME)).catch(ignoreMissingFile);
  return json && { ...MANIFEST_DEFAULTS, ...JSON.parse(json) };
}

export function writeManifest(backupDirectory, fields) {
  const json = JSON.stringify({ createdAt: new Date(), ...fields }, null, 2);
  return writeFileAtomically(path.join(backupDirectory, MANIFEST_NAME), json);
}

/** Accepts a new directory, an empty one, or an earlier backup of the same server. */
export async function prepareBackupDirectory({ database, config }, backupDirectory) {
  await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
  await assertSeparateFromLiveData(config, backupDirectory);
  if (!(await isUsableBackupDirectory(database, backupDirectory))) {
    throw new Error(
      `directory ${backupDirectory} is not empty, and holds no backup of this server`,
    );
  }
  await writeMarker(backupDirectory, getMediaStore(database).id);
  await mkdir(resolveBackupMediaPath(backupDirectory), { recursive: true, mode: 0o700 });
}

export async function assertSeparateFromLiveData(config, backupDirectory) {
  const resolvePaths = (paths) =>
    Promise.all(paths.map((entryPath) => realpath(entryPath).catch(ignoreMissingFile)));
  const livePaths = await resolvePaths([config.dataDirectory, config.mediaDirectory]);
  const backupPaths = await resolvePaths([
    backupDirectory,
    resolveBackupMediaPath(backupDirectory),
  ]);
  if (backupPaths.some((backupPath) => backupPath && livePaths.includes(backupPath))) {
    throw new Error(`directory ${backupDirectory} holds DATA_DIRECTORY or MEDIA_DIRECTORY`);
  }
}

/** A new, empty server would otherwise erase the backup of the server that it replaces. */
async function isUsableBackupDirectory(database, backupDirectory) {
  const markerId = await readMarker(backupDirectory);
  if (markerId) return markerId === getMediaStore(database).id;
  if (await readManifest(backupDirectory)) {
    // A backup of release 1.0.0 has no marker, so its accounts identify the server.
    const accountIds = listAccountIdsInFile(path.join(backupDirectory, 'shared.db'));
    return accountIds.length === 0 || accountIds.some((id) => findAccount(database, id));
  }
  return (await readdir(backupDirectory)).every((name) => IGNORED_NAMES.includes(name));
}
