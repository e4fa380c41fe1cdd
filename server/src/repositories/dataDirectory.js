import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { acquireFileLock, isFileLocked } from './fileLocks.js';

const SERVER_LOCK_NAME = 'server.lock';
const BACKUP_LOCK_NAME = 'backup.lock';

/** Creates `dataDirectory` and locks it until `close()` is called on the result. */
export function lockDataDirectory(dataDirectory) {
  fs.mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const busyMessage = `DATA_DIRECTORY ${dataDirectory} is in use by a running server or restore`;
  return acquireFileLock(path.join(dataDirectory, SERVER_LOCK_NAME), busyMessage);
}

export function isServerRunning(dataDirectory) {
  return isFileLocked(path.join(dataDirectory, SERVER_LOCK_NAME));
}

/** Excludes other backups and suspends the deletion queue, until `close()` is called on the result. */
export function lockBackups(dataDirectory) {
  const busyMessage = `DATA_DIRECTORY ${dataDirectory} is in use by a running backup`;
  return acquireFileLock(path.join(dataDirectory, BACKUP_LOCK_NAME), busyMessage);
}

export function isBackupRunning(dataDirectory) {
  return isFileLocked(path.join(dataDirectory, BACKUP_LOCK_NAME));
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
