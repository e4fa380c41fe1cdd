// A partition is `{ scope, id }`. `scope` is the prefix of its tables, and never comes from input.

export const SCOPES = ['shared', 'private'];

export function getSharedPartition(childId) {
  return { scope: 'shared', id: childId };
}

export function getPrivatePartition(accountId) {
  return { scope: 'private', id: accountId };
}

export function insertPartition(database, { scope, id }) {
  database.getScopedStatement(scope, 'INSERT INTO {scope}_partitions (id) VALUES (?)').run(id);
}

/** Cascades to the partition's records and media rows. */
export function deletePartition(database, { scope, id }) {
  database.getScopedStatement(scope, 'DELETE FROM {scope}_partitions WHERE id = ?').run(id);
}

export function getPartitionRevision(database, { scope, id }) {
  const sql = 'SELECT revision FROM {scope}_partitions WHERE id = ?';
  return database.getScopedStatement(scope, sql).pluck().get(id);
}

export function hasPartition(database, partition) {
  return getPartitionRevision(database, partition) !== undefined;
}

export function updatePartitionCounters(database, { scope, id }, { revision, addedBytes }) {
  const sql =
    'UPDATE {scope}_partitions SET revision = ?, record_bytes = record_bytes + ? WHERE id = ?';
  database.getScopedStatement(scope, sql).run(revision, addedBytes, id);
}

/** Sums the partition's records and declared media sizes. */
export function getPartitionBytes(database, { scope, id }) {
  const sql = 'SELECT media_bytes + record_bytes FROM {scope}_partitions WHERE id = ?';
  return database.getScopedStatement(scope, sql).pluck().get(id);
}

/** Sums the account's private partition and the children of which it is the primary owner. */
export function getUsage(database, accountId) {
  const sql = `
    SELECT total(media_bytes + record_bytes) AS usedBytes, total(file_count) AS fileCount FROM (
      SELECT media_bytes, record_bytes, file_count FROM private_partitions WHERE id = :accountId
      UNION ALL
      SELECT media_bytes, record_bytes, file_count
      FROM children JOIN shared_partitions USING (id) WHERE owner_id = :accountId
    )`;
  return database.getStatement(sql).get({ accountId });
}

export function getUsedBytes(database, accountId) {
  return getUsage(database, accountId).usedBytes;
}

export function getExcessBytes(database, accountId) {
  const sql = 'SELECT excess_bytes FROM accounts WHERE id = ?';
  return database.getStatement(sql).pluck().get(accountId);
}

export function setExcessBytes(database, accountId, excessBytes) {
  const sql = 'UPDATE accounts SET excess_bytes = ? WHERE id = ?';
  database.getStatement(sql).run(excessBytes, accountId);
}
