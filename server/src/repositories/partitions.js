// A partition is `{ scope, id }`. `scope` is the prefix of its tables, and never comes from input.

export const SCOPES = ['shared', 'private'];

export function getSharedPartition(childId) {
  return { scope: 'shared', id: childId };
}

export function getPrivatePartition(accountId) {
  return { scope: 'private', id: accountId };
}

export function insertPartition(database, { scope, id }) {
  database.getStatement(`INSERT INTO ${scope}_partitions (id) VALUES (?)`).run(id);
}

/** Cascades to the partition's records and media rows. */
export function deletePartition(database, { scope, id }) {
  database.getStatement(`DELETE FROM ${scope}_partitions WHERE id = ?`).run(id);
}

export function getPartitionRevision(database, { scope, id }) {
  const sql = `SELECT revision FROM ${scope}_partitions WHERE id = ?`;
  return database.getStatement(sql).pluck().get(id);
}

export function hasPartition(database, partition) {
  return getPartitionRevision(database, partition) !== undefined;
}

/** Returns the new revision. */
export function incrementRevision(database, partition) {
  const sql = `UPDATE ${partition.scope}_partitions SET revision = revision + 1 WHERE id = ?`;
  database.getStatement(sql).run(partition.id);
  return getPartitionRevision(database, partition);
}

/** Sums the declared media sizes of the account's private partition and owned children. */
export function getUsedBytes(database, accountId) {
  const sql = `
    SELECT total(media_bytes) FROM (
      SELECT media_bytes FROM private_partitions WHERE id = :accountId
      UNION ALL
      SELECT media_bytes FROM memberships JOIN shared_partitions ON shared_partitions.id = child_id
      WHERE account_id = :accountId AND role = 'owner'
    )`;
  return database.getStatement(sql).pluck().get({ accountId });
}
