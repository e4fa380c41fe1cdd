import { openDatabase } from '../../database/common/connection.js';

// Android can mount the app again in a running process. Opening the database a second time would
// put two transaction queues on one native connection.
const contextsByAdapters = new WeakMap();

/**
 * Returns the `context` that every service takes first: the adapters, the open database, and the
 * media paths that running operations have reserved.
 */
export function openJournal(adapters) {
  if (!contextsByAdapters.has(adapters)) contextsByAdapters.set(adapters, createContext(adapters));
  return contextsByAdapters.get(adapters);
}

/** Calls `callback` with a context whose `database` is a transaction, so services can share one. */
export function runInTransaction(context, callback) {
  return context.database.runTransaction((transaction) =>
    callback({ ...context, database: transaction }),
  );
}

async function createContext(adapters) {
  try {
    return { ...adapters, database: await openDatabase(adapters.sqlite), reservedPaths: new Set() };
  } catch (error) {
    contextsByAdapters.delete(adapters);
    throw error;
  }
}
