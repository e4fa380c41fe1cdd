/** `hasRestorePoints` and `hasMissingFiles` let GET /sync/status skip two usually empty queries. */
export function getAccountSyncState(database, accountId) {
  const sql = `
    SELECT epoch AS serverEpoch,
      (SELECT revision FROM private_partitions WHERE id = ?) AS privateRevision,
      EXISTS (SELECT 1 FROM recovery_codes WHERE account_id = ?) AS hasRecoveryCodes,
      EXISTS (SELECT 1 FROM restore_points) AS hasRestorePoints,
      EXISTS (SELECT 1 FROM private_media_references INDEXED BY private_missing_media WHERE is_missing)
        OR EXISTS (SELECT 1 FROM shared_media_references INDEXED BY shared_missing_media WHERE is_missing)
        AS hasMissingFiles
    FROM server_state`;
  return database.getStatement(sql).get(accountId, accountId);
}

export function getServerEpoch(database) {
  return database.getStatement('SELECT epoch FROM server_state').pluck().get();
}

/** Records where the current epoch ends in each partition, and starts a new one. */
export function renewServerEpoch(database) {
  // A purged child has no partition. MAX_SAFE_INTEGER means that none of its revisions was lost.
  const sql = `
    INSERT INTO restore_points (partition_id, epoch, revision)
    SELECT id, epoch, revision FROM private_partitions, server_state
    UNION ALL
    SELECT id, epoch, coalesce(revision, ${Number.MAX_SAFE_INTEGER})
    FROM children LEFT JOIN shared_partitions USING (id), server_state WHERE true
    ON CONFLICT DO NOTHING`;
  database.getStatement(sql).run();
  database.getStatement('UPDATE server_state SET epoch = lower(hex(randomblob(16)))').run();
}

/** `childId` is null for the account's private partition. */
export function listRestorePoints(database, accountId) {
  const sql = `
    SELECT NULL AS childId, epoch, revision FROM restore_points WHERE partition_id = :accountId
    UNION ALL
    SELECT child_id, epoch, revision FROM memberships JOIN restore_points ON partition_id = child_id
    WHERE account_id = :accountId`;
  return database.getStatement(sql).all({ accountId });
}

/** Returns the partition's last revision of an earlier `epoch`, or 0 if its history lacks that epoch. */
export function getRestoredRevision(database, partitionId, epoch) {
  const sql = 'SELECT revision FROM restore_points WHERE partition_id = ? AND epoch = ?';
  return database.getStatement(sql).pluck().get(partitionId, epoch) ?? 0;
}

/** Restarts the retention period of every deleted memory and child. */
export function restartRetention(database) {
  for (const table of ['private_records', 'children']) {
    const sql = `UPDATE ${table} SET deleted_at = unixepoch() * 1000 WHERE deleted_at IS NOT NULL`;
    database.getStatement(sql).run();
  }
}
