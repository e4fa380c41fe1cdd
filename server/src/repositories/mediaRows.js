export function findMediaRow(database, partition, remoteKey) {
  const sql = `
    SELECT remote_key AS remoteKey, record_id AS recordId, uploader_id AS uploaderId,
      content_type AS contentType, total_bytes AS totalBytes, received_bytes AS receivedBytes,
      updated_at AS updatedAt
    FROM {scope}_media WHERE partition_id = ? AND remote_key = ?`;
  const row = database.getScopedStatement(partition.scope, sql).get(partition.id, remoteKey);
  return row && { ...row, isComplete: row.receivedBytes === row.totalBytes };
}

export function deleteMediaRow(database, partition, remoteKey) {
  const sql = 'DELETE FROM {scope}_media WHERE partition_id = ? AND remote_key = ?';
  database.getScopedStatement(partition.scope, sql).run(partition.id, remoteKey);
}

export function saveMediaRow(database, partition, row) {
  // REPLACE would skip the delete trigger that maintains the partition's media_bytes.
  deleteMediaRow(database, partition, row.remoteKey);
  const sql = `
    INSERT INTO {scope}_media (partition_id, remote_key, record_id, uploader_id,
      content_type, total_bytes, received_bytes, updated_at)
    VALUES (:partitionId, :remoteKey, :recordId, :uploaderId,
      :contentType, :totalBytes, :receivedBytes, :updatedAt)`;
  database.getScopedStatement(partition.scope, sql).run({ ...row, partitionId: partition.id });
}

export function setMediaRecordId(database, partition, remoteKey, recordId) {
  const sql = `
    UPDATE {scope}_media SET record_id = ? WHERE partition_id = ? AND remote_key = ?`;
  database.getScopedStatement(partition.scope, sql).run(recordId, partition.id, remoteKey);
}

export function iterateCompleteMediaRows(database, scope) {
  const sql = `
    SELECT partition_id AS partitionId, remote_key AS remoteKey FROM {scope}_media
    WHERE received_bytes = total_bytes`;
  return database.getScopedStatement(scope, sql).iterate();
}

export function deleteIncompleteMediaRows(database, scope) {
  database
    .getScopedStatement(scope, 'DELETE FROM {scope}_media WHERE received_bytes < total_bytes')
    .run();
}

export function deleteUnreferencedMediaRows(database, scope, cutoffMs) {
  const sql = 'DELETE FROM {scope}_media WHERE record_id IS NULL AND updated_at <= ?';
  database.getScopedStatement(scope, sql).run(cutoffMs);
}
