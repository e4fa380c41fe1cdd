export function findTokenAccountId(database, tokenHash) {
  const sql = 'SELECT account_id FROM tokens WHERE token_hash = ?';
  return database.getStatement(sql).pluck().get(tokenHash);
}

export function insertToken(database, token) {
  const sql = `
    INSERT INTO tokens (token_hash, account_id, created_at)
    VALUES (:tokenHash, :accountId, :createdAt)`;
  database.getStatement(sql).run(token);
}

export function deleteToken(database, tokenHash) {
  database.getStatement('DELETE FROM tokens WHERE token_hash = ?').run(tokenHash);
}

export function deleteAllTokens(database) {
  database.getStatement('DELETE FROM tokens').run();
}
