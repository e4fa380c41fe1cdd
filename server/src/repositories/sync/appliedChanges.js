import { SCOPES } from './partitions.js';

// Per account and scope. No quota can refuse a hiding or a cancel, so the oldest rows make room.
const MAX_APPLIED_CHANGE_COUNT = 100_000;

export function findAppliedRevision(database, scope, accountId, changeId) {
  const sql = 'SELECT revision FROM {scope}_applied_changes WHERE account_id = ? AND change_id = ?';
  return database.getScopedStatement(scope, sql).pluck().get(accountId, changeId);
}

/** The returned function counts `sequence` in memory, so it is valid for one push only. */
export function createAppliedChangeWriter(database, accountId, appliedAt) {
  const lastSequences = {};
  return function insertAppliedChange(scope, changeId, revision) {
    const sequence = (lastSequences[scope] ?? getLastSequence(database, scope, accountId)) + 1;
    lastSequences[scope] = sequence;
    const sql = `
      INSERT INTO {scope}_applied_changes (account_id, change_id, revision, sequence, applied_at)
      VALUES (?, ?, ?, ?, ?)`;
    database.getScopedStatement(scope, sql).run(accountId, changeId, revision, sequence, appliedAt);
    if (sequence > MAX_APPLIED_CHANGE_COUNT) {
      deleteOldestChanges(database, scope, accountId, sequence - MAX_APPLIED_CHANGE_COUNT);
    }
  };
}

export function listAccountsWithChangesBefore(database, scope, cutoffMs) {
  const sql = `
    SELECT id FROM accounts WHERE ? >= (
      SELECT applied_at FROM {scope}_applied_changes WHERE account_id = id ORDER BY sequence LIMIT 1
    )`;
  return database.getScopedStatement(scope, sql).pluck().all(cutoffMs);
}

export function deleteAppliedChangesBefore(database, scope, accountId, cutoffMs) {
  const sql = 'DELETE FROM {scope}_applied_changes WHERE account_id = ? AND applied_at <= ?';
  database.getScopedStatement(scope, sql).run(accountId, cutoffMs);
}

export function deleteAppliedChanges(database, accountId) {
  for (const scope of SCOPES) {
    const sql = 'DELETE FROM {scope}_applied_changes WHERE account_id = ?';
    database.getScopedStatement(scope, sql).run(accountId);
  }
}

function getLastSequence(database, scope, accountId) {
  const sql = 'SELECT max(sequence) FROM {scope}_applied_changes WHERE account_id = ?';
  return database.getScopedStatement(scope, sql).pluck().get(accountId) ?? 0;
}

function deleteOldestChanges(database, scope, accountId, lastSequence) {
  const sql = 'DELETE FROM {scope}_applied_changes WHERE account_id = ? AND sequence <= ?';
  database.getScopedStatement(scope, sql).run(accountId, lastSequence);
}
