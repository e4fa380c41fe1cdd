export function listRecoveryCodes(database, accountId) {
  const sql = 'SELECT code FROM recovery_codes WHERE account_id = ? ORDER BY id';
  return database.getStatement(sql).pluck().all(accountId);
}

export function insertRecoveryCode(database, accountId, code) {
  const sql = 'INSERT INTO recovery_codes (account_id, code) VALUES (?, ?) ON CONFLICT DO NOTHING';
  database.getStatement(sql).run(accountId, code);
}
