import { getEmailForms } from '../../utils/emailAddresses.js';

export function findSignInState(database, email) {
  const sql = `
    SELECT email, language, code_hash AS codeHash, code_expires_at AS codeExpiresAt,
      failure_count AS failureCount, locked_until AS lockedUntil
    FROM sign_in_states WHERE email = ?`;
  return database.getStatement(sql).get(email);
}

export function saveSignInState(database, state) {
  const sql = `
    REPLACE INTO sign_in_states
      (email, language, code_hash, code_expires_at, failure_count, locked_until, updated_at)
    VALUES (:email, :language, :codeHash, :codeExpiresAt, :failureCount, :lockedUntil, :updatedAt)`;
  database.getStatement(sql).run(state);
}

export function deleteSignInState(database, email) {
  const sql = 'DELETE FROM sign_in_states WHERE email IN (:unicodeEmail, :asciiEmail)';
  database.getStatement(sql).run(getEmailForms(email));
}

export function deleteSignInStatesBefore(database, cutoffMs) {
  database.getStatement('DELETE FROM sign_in_states WHERE updated_at <= ?').run(cutoffMs);
}

export function deleteAllSignInStates(database) {
  database.getStatement('DELETE FROM sign_in_states').run();
}
