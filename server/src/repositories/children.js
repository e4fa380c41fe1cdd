import { getSharedPartition } from './sync/partitions.js';
import { findRecord } from './sync/records.js';

/** `ownerId` is null for a purged child, and `deletedAt` is set while its owner can undelete it. */
export function findChild(database, id) {
  const sql = `
    SELECT owner_id AS ownerId, is_shared AS isShared, earlier_visibility AS earlierVisibility,
      deleted_at AS deletedAt
    FROM children WHERE id = ?`;
  return database.getStatement(sql).get(id);
}

/** Returns undefined for a purged child. */
export function findChildName(database, id) {
  return findRecord(database, getSharedPartition(id), id)?.data?.name;
}

export function insertChild(database, id, ownerId) {
  database.getStatement('INSERT INTO children (id, owner_id) VALUES (?, ?)').run(id, ownerId);
}

export function setChildOwner(database, id, ownerId) {
  database.getStatement('UPDATE children SET owner_id = ? WHERE id = ?').run(ownerId, id);
}

export function markChildShared(database, id, earlierVisibility) {
  const sql = 'UPDATE children SET is_shared = 1, earlier_visibility = ? WHERE id = ?';
  database.getStatement(sql).run(earlierVisibility, id);
}

export function setChildDeletedAt(database, id, deletedAt) {
  database.getStatement('UPDATE children SET deleted_at = ? WHERE id = ?').run(deletedAt, id);
}

export function markChildPurged(database, id) {
  const sql = 'UPDATE children SET owner_id = NULL, deleted_at = NULL WHERE id = ?';
  database.getStatement(sql).run(id);
}

export function listChildrenDeletedBefore(database, cutoffMs) {
  const sql = 'SELECT id, owner_id AS ownerId FROM children WHERE deleted_at <= ?';
  return database.getStatement(sql).all(cutoffMs);
}

/** Lists every child of which the account is or was a member. */
export function listChildrenOfAccount(database, accountId) {
  const sql = `
    SELECT children.id, owner_id AS ownerId, is_shared AS isShared, role, status, revision,
      earlier_visibility AS earlierVisibility, deleted_at AS deletedAt,
      child_profile AS profileJson
    FROM memberships
    JOIN children ON children.id = child_id
    LEFT JOIN shared_partitions ON shared_partitions.id = child_id
    WHERE account_id = ? ORDER BY child_id`;
  return database.getStatement(sql).all(accountId);
}
