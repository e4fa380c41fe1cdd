import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

/**
 * Creates `dataDirectory` and locks it until `close()` is called on the result. The lock is
 * SQLite's file lock, which the operating system also releases when the process is killed.
 */
export function lockDataDirectory(dataDirectory) {
  fs.mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const lock = new Database(path.join(dataDirectory, 'server.lock'), { timeout: 0 });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`DATA_DIRECTORY ${dataDirectory} is in use by a running server`);
  }
}

/** Returns the HMAC key, and generates it on the first start. */
export function loadSigningSecret(dataDirectory) {
  const secretPath = path.join(dataDirectory, 'signing-secret');
  if (!fs.existsSync(secretPath)) {
    // The rename prevents a crash from leaving an empty key.
    fs.writeFileSync(`${secretPath}.tmp`, randomBytes(32), { mode: 0o600, flush: true });
    fs.renameSync(`${secretPath}.tmp`, secretPath);
  }
  return fs.readFileSync(secretPath);
}
