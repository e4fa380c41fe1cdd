export function listAttemptExpiries(database, subjectHash, nowMs) {
  const sql = `
    SELECT expires_at FROM attempts WHERE subject_hash = ? AND expires_at > ? ORDER BY expires_at`;
  return database.getStatement(sql).pluck().all(subjectHash, nowMs);
}

export function insertAttempt(database, subjectHash, expiresAt) {
  const sql = 'INSERT INTO attempts (subject_hash, expires_at) VALUES (?, ?)';
  return database.getStatement(sql).run(subjectHash, expiresAt).lastInsertRowid;
}

export function deleteAttempt(database, id) {
  database.getStatement('DELETE FROM attempts WHERE id = ?').run(id);
}

export function deleteExpiredAttempts(database, nowMs) {
  database.getStatement('DELETE FROM attempts WHERE expires_at <= ?').run(nowMs);
}
