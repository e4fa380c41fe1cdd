import { chmodSync, existsSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { MIGRATIONS } from '../migrations/index.js';
import { isServerRunning } from './dataDirectory.js';
import { createStatementCache } from './statementCache.js';
import { createTransactionScheduler } from './transactions.js';

export const DATABASE_FILES = [
  { schema: 'main', fileName: 'shared.db' },
  { schema: 'private', fileName: 'private.db' },
];

// Exists while restore-backup exchanges the files, when they can be from two different states.
export const PENDING_RESTORE_NAME = 'restore-pending';

// A statement waits this long for the lock of an operator command.
const BUSY_TIMEOUT_MS = 20_000;

export function listDatabasePaths(directory) {
  return DATABASE_FILES.map(({ fileName }) => path.join(directory, fileName));
}

/** Opens shared.db with private.db attached, and migrates both. */
export function openDatabase(dataDirectory) {
  assertNoPendingRestore(dataDirectory);
  const [sharedPath, privatePath] = listDatabasePaths(dataDirectory);
  const connection = new Database(sharedPath, { timeout: BUSY_TIMEOUT_MS });
  try {
    connection.prepare('ATTACH DATABASE ? AS private').run(privatePath);
    configureConnection(connection);
    applyMigrations(connection);
  } catch (error) {
    connection.close();
    throw error;
  }

  return {
    connection,
    ...createStatementCache(connection),
    ...createTransactionScheduler(connection),
  };
}

export function assertDatabaseExists(dataDirectory) {
  assertNoPendingRestore(dataDirectory);
  for (const { fileName } of DATABASE_FILES) {
    if (!existsSync(path.join(dataDirectory, fileName))) {
      throw new Error(`DATA_DIRECTORY ${dataDirectory} holds no ${fileName}`);
    }
  }
}

/** `openDatabase` would otherwise migrate the schema that an older server is using. */
export function assertNoOlderServer(dataDirectory) {
  const [sharedPath] = listDatabasePaths(dataDirectory);
  if (!existsSync(sharedPath) || !isServerRunning(dataDirectory)) return;
  const connection = new Database(sharedPath, { timeout: BUSY_TIMEOUT_MS });
  const version = connection.pragma('user_version', { simple: true });
  connection.close();
  if (version >= MIGRATIONS.length) return;
  throw new Error(`the running server has schema version ${version}: restart it first`);
}

/** SQLite creates its files readable by every user, and DATA_DIRECTORY can be too. */
export function restrictDatabaseAccess(dataDirectory) {
  for (const filePath of listDatabasePaths(dataDirectory)) chmodSync(filePath, 0o600);
}

/** Runs `task` on an existing database, and closes it afterwards. */
export async function withDatabase(dataDirectory, task) {
  assertDatabaseExists(dataDirectory);
  const database = openDatabase(dataDirectory);
  try {
    return await task(database);
  } finally {
    database.connection.close();
  }
}

/** Rewrites both files, which erases the rare fragments of deleted text that secure_delete misses. */
export function vacuumDatabases({ connection }) {
  // The temporary copy is as large as the database.
  connection.pragma('temp_store = FILE');
  for (const { schema } of DATABASE_FILES) connection.exec(`VACUUM ${schema}`);
}

export function assertIntegrity({ connection }) {
  const result = connection.pragma('quick_check', { simple: true });
  if (result !== 'ok') throw new Error(`database is corrupt: ${result}`);
}

function assertNoPendingRestore(dataDirectory) {
  if (!existsSync(path.join(dataDirectory, PENDING_RESTORE_NAME))) return;
  throw new Error(
    `DATA_DIRECTORY ${dataDirectory} has an interrupted restore: repeat restore-backup`,
  );
}

function configureConnection(connection) {
  for (const { schema } of DATABASE_FILES) {
    // Under WAL, a transaction across two files is not atomic, and a crash could half-apply a move.
    connection.pragma(`${schema}.journal_mode = TRUNCATE`);
    connection.pragma(`${schema}.synchronous = FULL`);
    // Without this, the text of a memory that became private stays in the free pages of shared.db.
    connection.pragma(`${schema}.secure_delete = ON`);
  }
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');
}

function applyMigrations(connection) {
  const version = connection.pragma('user_version', { simple: true });
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error(`schema version ${version} exceeds the supported version ${MIGRATIONS.length}`);
  }
  connection.transaction(() => {
    for (const migration of MIGRATIONS.slice(version)) {
      if (typeof migration === 'function') migration(connection);
      else connection.exec(migration);
    }
    connection.pragma(`user_version = ${MIGRATIONS.length}`);
  })();
}
