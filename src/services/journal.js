import { openDatabase } from '../database/connection.js';

/** Returns the `context` that every service takes first: the adapters and the open database. */
export async function openJournal(adapters) {
  return { ...adapters, database: await openDatabase(adapters.sqlite) };
}

/** Calls `callback` with a context whose `database` is a transaction, so services can share one. */
export function runInTransaction(context, callback) {
  return context.database.runTransaction((transaction) =>
    callback({ ...context, database: transaction }),
  );
}
