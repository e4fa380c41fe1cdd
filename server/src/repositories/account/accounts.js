import { AppError } from '@minnebo/domain/errors.js';
import Database from 'better-sqlite3';
import { getEmailForms } from '../../utils/emailAddresses.js';

const SELECT_ACCOUNTS = 'SELECT id, email, display_name AS displayName, language FROM accounts';

export function findAccount(database, id) {
  return database.getStatement(`${SELECT_ACCOUNTS} WHERE id = ?`).get(id);
}

/** The stored address can have its domain in Unicode or in Punycode. */
export function findAccountByEmail(database, email) {
  const sql = `${SELECT_ACCOUNTS} WHERE email IN (:unicodeEmail, :asciiEmail)`;
  return database.getStatement(sql).get(getEmailForms(email));
}

/**
 * For operator commands. Call it before `runTransaction`: SQLite fails a transaction that reads first
 * and then needs the running server's write lock, instead of waiting for that lock.
 */
export function getAccountByEmail(database, email) {
  const account = findAccountByEmail(database, email);
  if (account) return account;
  throw new AppError('not_found', `no account has email ${email}`);
}

/** Reads a copy of shared.db without migrating it. */
export function listAccountIdsInFile(databasePath) {
  const connection = new Database(databasePath, { readonly: true });
  try {
    return connection.prepare('SELECT id FROM accounts').pluck().all();
  } finally {
    connection.close();
  }
}

export function insertAccount(database, account) {
  const sql = `
    INSERT INTO accounts (id, email, language, created_at)
    VALUES (:id, :email, :language, :createdAt)`;
  database.getStatement(sql).run(account);
}

/** An omitted field keeps its value. */
export function updateAccount(database, id, { displayName = null, language = null }) {
  const sql = `
    UPDATE accounts SET display_name = coalesce(?, display_name), language = coalesce(?, language)
    WHERE id = ?`;
  database.getStatement(sql).run(displayName, language, id);
}

export function updateAccountEmail(database, id, email) {
  database.getStatement('UPDATE accounts SET email = ? WHERE id = ?').run(email, id);
}

/** Cascades to the account's tokens, purchases, memberships and recap deliveries. */
export function deleteAccount(database, id) {
  database.getStatement('DELETE FROM accounts WHERE id = ?').run(id);
}
