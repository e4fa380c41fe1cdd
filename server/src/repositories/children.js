/** `ownerId` is null for a deleted child. */
export function findChild(database, id) {
  return database.getStatement('SELECT owner_id AS ownerId FROM children WHERE id = ?').get(id);
}

export function insertChild(database, id, ownerId) {
  database.getStatement('INSERT INTO children (id, owner_id) VALUES (?, ?)').run(id, ownerId);
}

export function markChildShared(database, id) {
  database.getStatement('UPDATE children SET is_shared = 1 WHERE id = ?').run(id);
}

export function markChildDeleted(database, id) {
  database.getStatement('UPDATE children SET owner_id = NULL WHERE id = ?').run(id);
}

/** Lists every child of which the account is or was a member. */
export function listChildrenOfAccount(database, accountId) {
  const sql = `
    SELECT children.id, owner_id AS ownerId, is_shared AS isShared, role, status, revision
    FROM memberships
    JOIN children ON children.id = child_id
    LEFT JOIN shared_partitions ON shared_partitions.id = child_id
    WHERE account_id = ? ORDER BY child_id`;
  return database.getStatement(sql).all(accountId);
}
