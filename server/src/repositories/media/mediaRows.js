import { SCOPES } from '../sync/partitions.js';

const KEY_PAGE_SIZE = 500;
const IS_COMPLETE = '(received_bytes = total_bytes AND received_bytes > 0)';
const IS_REFERENCED = `EXISTS (
  SELECT 1 FROM {scope}_media_references AS reference
  WHERE reference.partition_id = media.partition_id AND reference.remote_key = media.remote_key
)`;
const SELECT_ROW = `
  SELECT remote_key AS remoteKey, path, uploader_id AS uploaderId, content_type AS contentType,
    total_bytes AS totalBytes, received_bytes AS receivedBytes, updated_at AS updatedAt,
    checksum, is_damaged AS isDamaged, ${IS_COMPLETE} AND NOT is_damaged AS isComplete,
    ${IS_REFERENCED} AS isReferenced
  FROM {scope}_media AS media WHERE partition_id = ? AND remote_key = ?`;

/** A damaged file is no longer complete. */
export function findMediaRow(database, partition, remoteKey) {
  return database.getScopedStatement(partition.scope, SELECT_ROW).get(partition.id, remoteKey);
}

/** False for an absent `row`, and for one whose upload has not ended. */
export function isStoredFile(row) {
  return Boolean(row?.isComplete || row?.isDamaged);
}

/** Returns the row only if its file is complete and a record of the partition references it. */
export function findReadableMediaRow(database, partition, remoteKey) {
  const row = findMediaRow(database, partition, remoteKey);
  return row?.isComplete && row.isReferenced ? row : undefined;
}

/** A trigger queues the row's path for deletion. */
export function deleteMediaRow(database, partition, remoteKey) {
  const sql = 'DELETE FROM {scope}_media WHERE partition_id = ? AND remote_key = ?';
  database.getScopedStatement(partition.scope, sql).run(partition.id, remoteKey);
}

export function saveMediaRow(database, partition, row) {
  // REPLACE would skip the delete triggers.
  deleteMediaRow(database, partition, row.remoteKey);
  const sql = `
    INSERT INTO {scope}_media (partition_id, remote_key, path, uploader_id,
      content_type, total_bytes, received_bytes, updated_at, checksum, is_damaged)
    VALUES (:partitionId, :remoteKey, :path, :uploaderId,
      :contentType, :totalBytes, :receivedBytes, :updatedAt, :checksum, :isDamaged)`;
  database
    .getScopedStatement(partition.scope, sql)
    .run({ checksum: null, isDamaged: 0, ...row, partitionId: partition.id });
}

export function updateMediaProgress(database, partition, row) {
  const sql = `
    UPDATE {scope}_media
    SET total_bytes = :totalBytes, received_bytes = :receivedBytes, updated_at = :updatedAt,
      checksum = :checksum
    WHERE partition_id = :partitionId AND remote_key = :remoteKey`;
  database.getScopedStatement(partition.scope, sql).run({ ...row, partitionId: partition.id });
}

export function deleteIncompleteMediaRows(database, scope) {
  database.getScopedStatement(scope, `DELETE FROM {scope}_media WHERE NOT ${IS_COMPLETE}`).run();
}

export function deleteUnreferencedMediaRows(database, scope, cutoffMs) {
  const sql = `DELETE FROM {scope}_media AS media WHERE updated_at <= ? AND NOT ${IS_REFERENCED}`;
  database.getScopedStatement(scope, sql).run(cutoffMs);
}

export function replaceMediaPath(database, path, newPath) {
  updateRowsWithPath(database, path, 'path', newPath);
}

export function setMediaChecksum(database, path, checksum) {
  updateRowsWithPath(database, path, 'checksum', checksum);
}

/** Returns the `{ partition, remoteKey }` of each row that holds `path`. */
export function setMediaDamaged(database, path, isDamaged) {
  return updateRowsWithPath(database, path, 'is_damaged', Number(isDamaged));
}

/** Yields the `{ partition, remoteKey }` of each complete or damaged file. */
export function iterateStoredMediaKeys(database) {
  return iterateMediaKeys(database, IS_COMPLETE);
}

export function iterateUnhashedMediaKeys(database) {
  return iterateMediaKeys(database, 'checksum IS NULL');
}

function updateRowsWithPath(database, path, column, value) {
  const sql = `
    UPDATE {scope}_media SET ${column} = ? WHERE path = ?
    RETURNING partition_id AS id, remote_key AS remoteKey`;
  return SCOPES.flatMap((scope) => listMediaKeys(database, scope, sql, [value, path]));
}

/** Reads in pages, so no lock is held while the caller works on a file. */
function* iterateMediaKeys(database, condition) {
  const sql = `
    SELECT partition_id AS id, remote_key AS remoteKey FROM {scope}_media
    WHERE (partition_id, remote_key) > (?, ?) AND ${condition}
    ORDER BY partition_id, remote_key LIMIT ${KEY_PAGE_SIZE}`;
  for (const scope of SCOPES) {
    let keys = listMediaKeys(database, scope, sql, ['', '']);
    while (keys.length > 0) {
      yield* keys;
      const { partition, remoteKey } = keys.at(-1);
      keys = listMediaKeys(database, scope, sql, [partition.id, remoteKey]);
    }
  }
}

function listMediaKeys(database, scope, sql, parameters) {
  const rows = database.getScopedStatement(scope, sql).all(parameters);
  return rows.map(({ id, remoteKey }) => ({ partition: { scope, id }, remoteKey }));
}
