import pLimit from 'p-limit';
import { applyMigrations } from '../migrations/index.js';
import { runAtomically } from './atomic.js';

const DATABASE_FILE_NAME = 'minnebo.db';

/**
 * Opens and migrates the journal database. Every query and transaction waits in one queue, so no
 * query reads another action's uncommitted rows. Inside `runTransaction`, use only the callback's
 * `transaction`: a query on `database` would wait for the transaction, which is a deadlock.
 */
export async function openDatabase(sqlite) {
  const connection = await sqlite.openDatabase(DATABASE_FILE_NAME);
  try {
    await applyMigrations(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );

  const enqueueTask = pLimit(1);
  const changeListeners = new Set();

  return {
    getRows: (sql, parameters = []) => enqueueTask(() => connection.getAllAsync(sql, parameters)),
    getRow: (sql, parameters = []) => enqueueTask(() => connection.getFirstAsync(sql, parameters)),

    async runTransaction(callback) {
      const transaction = createTransaction(connection);
      const result = await enqueueTask(() =>
        runAtomically(connection, () => callback(transaction)),
      );
      if (transaction.changes.size > 0) {
        changeListeners.forEach((listener) => listener(transaction.changes));
      }
      return result;
    },

    /**
     * After each commit, `listener` receives a Map from table name to the Set of changed row IDs.
     * Returns the function that removes the listener.
     */
    addChangeListener(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },

    closeConnection: () => enqueueTask(() => connection.closeAsync()),
  };
}

function createTransaction(connection) {
  const transaction = {
    changes: new Map(),
    getRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getRow: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    runStatement: (sql, parameters = []) => connection.runAsync(sql, parameters),
    // A service called with `{ ...context, database: transaction }` joins this transaction.
    runTransaction: (callback) => callback(transaction),

    markChanged(tableName, ids) {
      if (ids.length === 0) return;
      const changedIds = transaction.changes.get(tableName) ?? new Set();
      ids.forEach((id) => changedIds.add(id));
      transaction.changes.set(tableName, changedIds);
    },
  };
  return transaction;
}
