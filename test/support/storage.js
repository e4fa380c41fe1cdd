import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { MEDIA_DIRECTORY } from '../../src/services/media/files.js';

export function listStoredFiles({ context: { files } }) {
  return files.listDirectory(files.getDocumentUri(MEDIA_DIRECTORY));
}

export async function countMediaFiles(device) {
  return (await listStoredFiles(device)).length;
}

export async function listCachedNames({ context: { files } }, directory) {
  return (await files.listDirectory(files.getCacheUri(directory))).map((entry) => entry.name);
}

export function getDeviceFilePath({ context: { files } }, path) {
  return fileURLToPath(files.getDocumentUri(path));
}

export function getFileHash({ context: { files } }, path) {
  return files.getFileHash(files.getDocumentUri(path));
}

export function deleteOriginal({ context: { files } }, memory) {
  return files.deleteFile(files.getDocumentUri(memory.media[0].localPath));
}

export async function listAllRows({ context: { database } }) {
  const tables = await database.getRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rowLists = await Promise.all(
    tables.map(({ name }) => database.getRows(`SELECT * FROM ${name}`)),
  );
  return rowLists.flat();
}

export async function dumpDatabase(device) {
  return JSON.stringify(await listAllRows(device));
}

/** Returns the bytes of the database and its write-ahead log as Latin-1 text. */
export function readDatabaseFiles({ adapters: { sqlite } }) {
  return ['minnebo.db', 'minnebo.db-wal']
    .map((fileName) => readFileSync(sqlite.getDatabasePath(fileName), 'latin1'))
    .join('');
}
