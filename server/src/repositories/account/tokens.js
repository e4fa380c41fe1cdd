export function findActiveToken(database, { tokenHash, kind, nowMs }) {
  const sql = `
    SELECT account_id AS accountId, device_id AS deviceId, last_seen_at AS lastSeenAt
    FROM tokens WHERE token_hash = ? AND kind = ? AND expires_at > ?`;
  return database.getStatement(sql).get(tokenHash, kind, nowMs);
}

export function hasToken(database, deviceId) {
  return Boolean(database.getStatement('SELECT 1 FROM tokens WHERE device_id = ?').get(deviceId));
}

/** The token of `deviceId` is first, and the others follow by last use. */
export function listActiveTokens(database, { accountId, deviceId, nowMs }) {
  const sql = `
    SELECT device_id AS deviceId, name, last_seen_at AS lastSeenAt
    FROM tokens WHERE account_id = ? AND expires_at > ?
    ORDER BY device_id = ? DESC, last_seen_at DESC`;
  return database.getStatement(sql).all(accountId, nowMs, deviceId);
}

export function insertToken(database, token) {
  const sql = `
    INSERT INTO tokens (token_hash, device_id, account_id, kind, name, last_seen_at, expires_at)
    VALUES (:tokenHash, :deviceId, :accountId, :kind, :name, :lastSeenAt, :expiresAt)`;
  database.getStatement(sql).run(token);
}

export function updateTokenUse(database, deviceId, { lastSeenAt, expiresAt }) {
  const sql = 'UPDATE tokens SET last_seen_at = ?, expires_at = ? WHERE device_id = ?';
  database.getStatement(sql).run(lastSeenAt, expiresAt, deviceId);
}

export function deleteToken(database, { accountId, deviceId }) {
  const sql = 'DELETE FROM tokens WHERE account_id = ? AND device_id = ?';
  database.getStatement(sql).run(accountId, deviceId);
}

export function deleteExpiredTokens(database, nowMs) {
  database.getStatement('DELETE FROM tokens WHERE expires_at <= ?').run(nowMs);
}

export function deleteAllTokens(database) {
  database.getStatement('DELETE FROM tokens').run();
}
