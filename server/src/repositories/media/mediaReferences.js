const FROM_REFERENCING_RECORDS = `
  FROM {scope}_media_references AS reference
  JOIN {scope}_records AS record ON id = record_id AND record.partition_id = reference.partition_id
  WHERE reference.partition_id = ? AND remote_key = ?`;

export function insertMediaReference(database, partition, { remoteKey, recordId, isMissing }) {
  const sql = `
    INSERT INTO {scope}_media_references (partition_id, remote_key, record_id, is_missing)
    VALUES (?, ?, ?, ?)`;
  database
    .getScopedStatement(partition.scope, sql)
    .run(partition.id, remoteKey, recordId, Number(isMissing));
}

export function deleteMediaReference(database, partition, { remoteKey, recordId }) {
  const sql = `
    DELETE FROM {scope}_media_references
    WHERE partition_id = ? AND remote_key = ? AND record_id = ?`;
  database.getScopedStatement(partition.scope, sql).run(partition.id, remoteKey, recordId);
}

export function setMediaMissing(database, partition, remoteKey, isMissing) {
  const sql = `
    UPDATE {scope}_media_references SET is_missing = ? WHERE partition_id = ? AND remote_key = ?`;
  database.getScopedStatement(partition.scope, sql).run(Number(isMissing), partition.id, remoteKey);
}

/** Returns the `type` and `authorId` of each record that references the file. */
export function listReferencingRecords(database, partition, remoteKey) {
  const sql = `SELECT type, author_id AS authorId ${FROM_REFERENCING_RECORDS}`;
  return database.getScopedStatement(partition.scope, sql).all(partition.id, remoteKey);
}

export function listReferencingData(database, partition, remoteKey) {
  const sql = `SELECT data ${FROM_REFERENCING_RECORDS}`;
  const rows = database.getScopedStatement(partition.scope, sql).all(partition.id, remoteKey);
  return rows.map((row) => JSON.parse(row.data));
}

/** Lists the references without a file in the partitions that the account can read. */
export function listMissingReferences(database, accountId) {
  const sql = `
    SELECT type, record_id AS recordId, remote_key AS remoteKey
    FROM private_media_references AS reference INDEXED BY private_missing_media
    CROSS JOIN private_records AS record ON id = record_id AND record.partition_id = :accountId
    WHERE reference.partition_id = :accountId AND is_missing
    UNION ALL
    SELECT type, record_id, remote_key
    FROM memberships
    CROSS JOIN shared_media_references AS reference INDEXED BY shared_missing_media
      ON reference.partition_id = child_id
    CROSS JOIN shared_records AS record ON record.id = record_id AND record.partition_id = child_id
    WHERE account_id = :accountId AND status = 'active' AND is_missing`;
  return database.getStatement(sql).all({ accountId });
}
