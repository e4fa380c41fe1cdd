export function insertRecordSources(database, childId, recordId, sourceIds) {
  const sql = `
    INSERT OR IGNORE INTO shared_record_sources (partition_id, source_id, record_id)
    VALUES (?, ?, ?)`;
  for (const sourceId of sourceIds) database.getStatement(sql).run(childId, sourceId, recordId);
}

export function deleteRecordSources(database, childId, recordId, sourceIds) {
  if (sourceIds.length === 0) return;
  const sql = `
    DELETE FROM shared_record_sources
    WHERE partition_id = ? AND source_id IN (SELECT value FROM json_each(?)) AND record_id = ?`;
  database.getStatement(sql).run(childId, JSON.stringify(sourceIds), recordId);
}

/** Lists the IDs of the shared records that have `sourceId` as a source. */
export function listDependentIds(database, childId, sourceId) {
  const sql =
    'SELECT record_id FROM shared_record_sources WHERE partition_id = ? AND source_id = ?';
  return database.getStatement(sql).pluck().all(childId, sourceId);
}
