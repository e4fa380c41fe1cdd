import { IS_REFERENCED } from './releasedFiles.js';

// A stored file is `{ path, contentType, bytes, checksum }`. A thumbnail has no recorded size.
const SELECT_STORED_FILES = `
  SELECT DISTINCT * FROM (
    SELECT local_path AS path, content_type AS contentType, bytes, checksum FROM media_items
    UNION ALL
    SELECT thumbnail_path, 'image/jpeg', NULL, thumbnail_checksum FROM media_items
  )`;

export function selectUnhashedFiles(database) {
  return database.getRows(
    `${SELECT_STORED_FILES} WHERE path IS NOT NULL AND checksum IS NULL AND path NOT IN damaged_files`,
  );
}

export function selectStoredFiles(database, { afterPath, limit }) {
  return database.getRows(`${SELECT_STORED_FILES} WHERE path > ? ORDER BY path LIMIT ?`, [
    afterPath,
    limit,
  ]);
}

/** Queues no record. The checksum reaches the server with the record's next edit. */
export async function updateFileChecksum(transaction, path, checksum) {
  for (const sql of [
    'UPDATE media_items SET checksum = coalesce(checksum, ?) WHERE local_path = ?',
    `UPDATE media_items SET thumbnail_checksum = coalesce(thumbnail_checksum, ?)
     WHERE thumbnail_path = ?`,
  ]) {
    await transaction.runStatement(sql, [checksum, path]);
  }
}

export async function selectDamagedPaths(database) {
  const rows = await database.getRows('SELECT path FROM damaged_files');
  return new Set(rows.map((row) => row.path));
}

export async function isMarkedDamaged(database, path) {
  return (await database.getRows('SELECT 1 FROM damaged_files WHERE path = ?', [path])).length > 0;
}

export function deleteDamagedFile(transaction, path) {
  return transaction.runStatement('DELETE FROM damaged_files WHERE path = ?', [path]);
}

export function insertDamagedFile(transaction, path) {
  return transaction.runStatement('INSERT OR IGNORE INTO damaged_files VALUES (?)', [path]);
}

export function deleteUnusedDamagedFiles(transaction) {
  return transaction.runStatement(`DELETE FROM damaged_files WHERE NOT ${IS_REFERENCED}`);
}
