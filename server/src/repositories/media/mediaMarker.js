import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissingFile, writeFileAtomically } from '../durableFiles.js';

// The database and the marker file hold the same media store ID. An unmounted or mistyped directory
// has no marker, and another server's directory has another ID.

export const MARKER_NAME = 'media-store-id';

/** Returns `{ id, isMarked }`. */
export function getMediaStore(database) {
  const sql = 'SELECT media_store_id AS id, is_media_marked AS isMarked FROM server_state';
  return database.getStatement(sql).get();
}

export function setMarkedMediaStore(database, id) {
  database.getStatement('UPDATE server_state SET media_store_id = ?, is_media_marked = 1').run(id);
}

/** The media directory of release 1.0.0 has no marker, and one directory per scope. */
export function hasMediaStore(mediaDirectory) {
  const names = [MARKER_NAME, 'shared', 'private'];
  return names.some((name) => existsSync(path.join(mediaDirectory, name)));
}

/** Returns the ID, or undefined if `directory` has no marker. */
export async function readMarker(directory) {
  const text = await readFile(path.join(directory, MARKER_NAME), 'utf8').catch(ignoreMissingFile);
  return text?.trim();
}

export function writeMarker(directory, id) {
  return writeFileAtomically(path.join(directory, MARKER_NAME), `${id}\n`);
}

/** The group may read it, so that a reverse proxy can be given access. */
export function createMediaDirectory(mediaDirectory) {
  return mkdir(mediaDirectory, { recursive: true, mode: 0o750 });
}
