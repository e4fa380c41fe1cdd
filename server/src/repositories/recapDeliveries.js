export function hasRecapDelivery(database, accountId, recap) {
  const sql =
    'SELECT 1 FROM recap_deliveries WHERE account_id = ? AND recap_id = ? AND revision = ?';
  return database.getStatement(sql).get(accountId, recap.id, recap.revision) !== undefined;
}

export function insertRecapDelivery(database, accountId, recap) {
  const sql = 'INSERT INTO recap_deliveries (account_id, recap_id, revision) VALUES (?, ?, ?)';
  database.getStatement(sql).run(accountId, recap.id, recap.revision);
}
