const IS_COMPLETE = '(received_bytes = total_bytes AND received_bytes > 0)';
const IS_REFERENCED = `EXISTS (
  SELECT 1 FROM {scope}_media_references AS reference
  WHERE reference.partition_id = media.partition_id AND reference.remote_key = media.remote_key
)`;
const SELECT_ROW = `
  SELECT remote_key AS remoteKey, path, uploader_id AS uploaderId, content_type AS contentType,
    total_bytes AS totalBytes, received_bytes AS receivedBytes, updated_at AS updatedAt,
    ${IS_COMPLETE} AS isComplete, ${IS_REFERENCED} AS isReferenced
  FROM {scope}_media AS media WHERE partition_id = ? AND remote_key = ?`;

export function findMediaRow(database, partition, remoteKey) {
  return database.getScopedStatement(partition.scope, SELECT_ROW).get(partition.id, remoteKey);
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
      content_type, total_bytes, received_bytes, updated_at)
    VALUES (:partitionId, :remoteKey, :path, :uploaderId,
      :contentType, :totalBytes, :receivedBytes, :updatedAt)`;
  database.getScopedStatement(partition.scope, sql).run({ ...row, partitionId: partition.id });
}

export function updateMediaProgress(database, partition, row) {
  const sql = `
    UPDATE {scope}_media
    SET total_bytes = :totalBytes, received_bytes = :receivedBytes, updated_at = :updatedAt
    WHERE partition_id = :partitionId AND remote_key = :remoteKey`;
  database.getScopedStatement(partition.scope, sql).run({ ...row, partitionId: partition.id });
}

export function iterateCompleteMediaPaths(database, scope) {
  const sql = `SELECT path FROM {scope}_media WHERE ${IS_COMPLETE}`;
  return database.getScopedStatement(scope, sql).pluck().iterate();
}

export function deleteIncompleteMediaRows(database, scope) {
  database.getScopedStatement(scope, `DELETE FROM {scope}_media WHERE NOT ${IS_COMPLETE}`).run();
}

export function deleteUnreferencedMediaRows(database, scope, cutoffMs) {
  const sql = `DELETE FROM {scope}_media AS media WHERE updated_at <= ? AND NOT ${IS_REFERENCED}`;
  database.getScopedStatement(scope, sql).run(cutoffMs);
}
