import fs from 'node:fs';
import path from 'node:path';
import { createBackup } from '../../../server/src/services/backups/createBackup.js';
import { startServerForTest } from '../../support/server/server.js';
import { createOwner, signInClient } from '../../support/server/serverClient.js';
import { buildChange } from '../../support/server/serverFixtures.js';

/** Returns a new photo memory with its file's `mediaPath` and absolute `livePath`. */
export async function createStoredPhoto({ server, owner, childId }) {
  const memory = await owner.createPhotoMemory(childId);
  const sql = 'SELECT path FROM shared_media WHERE remote_key = ?';
  const mediaPath = server.getDatabase().getStatement(sql).get(memory.remoteKey).path;
  return { ...memory, mediaPath, livePath: path.join(server.config.mediaDirectory, mediaPath) };
}

/** Returns `{ server, owner, childId, photo }`. */
export async function startServerWithPhoto(testContext, env) {
  const server = await startServerForTest(testContext, env);
  const journal = { server, ...(await createOwner(server)) };
  return { ...journal, photo: await createStoredPhoto(journal) };
}

/** Adds `backupDirectory` to the result of `startServerWithPhoto`. */
export async function startServerWithBackup(testContext) {
  const journal = await startServerWithPhoto(testContext);
  const backupDirectory = path.join(journal.server.dataDirectory, '../backup');
  await createBackup(journal.server.config, backupDirectory);
  return { ...journal, backupDirectory };
}

/** Turns the memory into a text memory, which queues its file for deletion. */
export function removePhoto({ owner, childId }, photo) {
  return owner.applyChange(childId, buildChange('put', photo, { kind: 'text', media: [] }));
}

/** Signs the owner in again, as a restore requires, and returns the photo's content. */
export async function downloadAfterRestore({ server, owner, childId }, { remoteKey }) {
  return (await signInClient(server, owner.email)).downloadText(childId, remoteKey);
}

/** Returns the key of each file that the server asks the client's devices to upload. */
export async function listMissingKeys(client) {
  const { files } = await client.fetchBody('GET', '/media/missing');
  return files.map((file) => file.remoteKey);
}

export function getBackupPath(backupDirectory, { mediaPath }) {
  return path.join(backupDirectory, 'media', mediaPath);
}

/** Leaves an empty mount point, and returns the function that undoes this. */
export function unmountMedia({ config: { mediaDirectory } }) {
  fs.renameSync(mediaDirectory, `${mediaDirectory}-unmounted`);
  fs.mkdirSync(mediaDirectory);
  return () => fs.renameSync(`${mediaDirectory}-unmounted`, mediaDirectory);
}

/** Maps the path of each file under `directory` to its content. */
export function readDirectoryContent(directory) {
  const filePaths = fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(filePaths.map((filePath) => [filePath, fs.readFileSync(filePath)]));
}
