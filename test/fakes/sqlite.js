import path from 'node:path';
import Database from 'better-sqlite3';

// The defaults of expo-sqlite's build, where better-sqlite3 is built with others.
const EXPO_DEFAULT_PRAGMAS = `
  PRAGMA foreign_keys = OFF;
  PRAGMA cache_size = -2000;
  PRAGMA temp_store = MEMORY;
  PRAGMA synchronous = FULL`;

export function createFakeSqlite(directory) {
  const openDatabases = new Set();
  const terminatedDatabases = new WeakSet();
  let isDiskFull = false;

  async function runOperation(database, operation) {
    if (terminatedDatabases.has(database)) return new Promise(() => {});
    try {
      return operation();
    } catch (error) {
      // expo-sqlite's errors have no SQLite code.
      throw new Error(error.message, { cause: error });
    }
  }

  function createConnection(database) {
    // Rows are copied because better-sqlite3 creates them outside Jest's realm.
    return {
      execAsync: (sql) =>
        runOperation(database, () => {
          database.exec(sql);
        }),
      runAsync: (sql, parameters = []) =>
        runOperation(database, () => {
          if (isDiskFull) throw new Error('Error code 13: database or disk is full');
          const result = database.prepare(sql).run(parameters.map(convertParameter));
          return { changes: result.changes, lastInsertRowId: result.lastInsertRowid };
        }),
      getAllAsync: (sql, parameters = []) =>
        runOperation(database, () => {
          const rows = database.prepare(sql).all(parameters.map(convertParameter));
          return Array.from(rows, (row) => ({ ...row }));
        }),
      getFirstAsync: (sql, parameters = []) =>
        runOperation(database, () => {
          const row = database.prepare(sql).get(parameters.map(convertParameter));
          return row ? { ...row } : null;
        }),
      async closeAsync() {
        openDatabases.delete(database);
        database.close();
      },
    };
  }

  const getDatabasePath = (fileName) => path.join(directory, fileName);

  return {
    async openDatabase(fileName) {
      const database = new Database(getDatabasePath(fileName), { timeout: 0 });
      database.exec(EXPO_DEFAULT_PRAGMAS);
      openDatabases.add(database);
      return createConnection(database);
    },
    getDatabasePath,
    setDiskFull(value) {
      isDiskFull = value;
    },
    /** Simulates process termination: open transactions roll back, and later calls never settle. */
    terminateConnections() {
      for (const database of openDatabases) {
        terminatedDatabases.add(database);
        database.close();
      }
      openDatabases.clear();
    },
  };
}

function convertParameter(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}
