import Database from 'better-sqlite3';

// These are SQLite's file locks, which the operating system releases when their process is killed.

// Longer than another process's `isFileLocked` holds its read lock.
const ACQUIRE_TIMEOUT_MS = 500;

/** Holds the lock until `close()` is called on the result. */
export function acquireFileLock(lockPath, busyMessage) {
  const lock = new Database(lockPath, { timeout: ACQUIRE_TIMEOUT_MS });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw error.code === 'SQLITE_BUSY' ? new Error(busyMessage) : error;
  }
}

export function isFileLocked(lockPath) {
  const lock = new Database(lockPath, { timeout: 0 });
  try {
    lock.pragma('schema_version');
    return false;
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return true;
    throw error;
  } finally {
    lock.close();
  }
}
