import { SCOPES } from './partitions.js';

export function findAppliedRevision(database, scope, accountId, changeId) {
  const sql = 'SELECT revision FROM {scope}_applied_changes WHERE account_id = ? AND change_id = ?';
  return database.getScopedStatement(scope, sql).pluck().get(accountId, changeId);
}

export function insertAppliedChange(database, scope, { accountId, changeId, revision }) {
  const sql =
    'INSERT INTO {scope}_applied_changes (account_id, change_id, revision) VALUES (?, ?, ?)';
  database.getScopedStatement(scope, sql).run(accountId, changeId, revision);
}

export function deleteAppliedChanges(database, accountId) {
  for (const scope of SCOPES) {
    const sql = 'DELETE FROM {scope}_applied_changes WHERE account_id = ?';
    database.getScopedStatement(scope, sql).run(accountId);
  }
}
