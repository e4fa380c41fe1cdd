import { defineTable, selectById } from './table.js';

const recapCheckTable = defineTable({
  name: 'recap_checks',
  fields: ['id', 'uncheckedFrom', 'version'],
});

/** Returns `{ id, uncheckedFrom, version }`, or null if the child is gone. Triggers maintain it. */
export async function startRecapCheck(database, childId) {
  const storedCheck = await selectById(database, recapCheckTable, childId);
  if (storedCheck) return storedCheck;
  const sql = 'INSERT OR IGNORE INTO recap_checks (id) SELECT id FROM children WHERE id = ?';
  await database.runTransaction((transaction) => transaction.runStatement(sql, [childId]));
  return selectById(database, recapCheckTable, childId);
}

/** Marks the periods that end before `today` as checked, unless a row changed during `check`. */
export function finishRecapCheck(database, check, today) {
  const sql = 'UPDATE recap_checks SET unchecked_from = ? WHERE id = ? AND version = ?';
  return database.runTransaction((transaction) =>
    transaction.runStatement(sql, [today, check.id, check.version]),
  );
}
