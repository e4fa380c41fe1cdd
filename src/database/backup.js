import { listIds } from '../utils/collections.js';
import { RECORD_TABLES } from './common/records.js';
import { IN_LIST } from './common/table.js';

/** Returns one of `ids` that a record of any type has, or null. */
export async function selectUsedRecordId(database, ids) {
  const selects = Object.values(RECORD_TABLES).map(({ name }) => `SELECT id FROM ${name}`);
  const sql = `SELECT id FROM (${selects.join(' UNION ALL ')}) WHERE id ${IN_LIST} LIMIT 1`;
  return (await database.getRow(sql, [JSON.stringify(ids)]))?.id ?? null;
}

/** Returns the IDs of the records whose current version the server has. */
export async function selectSyncedRecordIds(database) {
  return listIds(await database.getRows('SELECT id FROM sync_bases EXCEPT SELECT id FROM outbox'));
}

export function updateSyncedEpochs(transaction, ids, serverEpoch) {
  return transaction.runStatement(`UPDATE outbox SET synced_epoch = ? WHERE id ${IN_LIST}`, [
    serverEpoch,
    JSON.stringify(ids),
  ]);
}

/** Marks those of the queued records with `ids` that belong to a shared child. */
export function markPossiblyShared(transaction, ids) {
  return transaction.runStatement(
    `UPDATE outbox SET may_be_shared = 1
     WHERE id ${IN_LIST} AND child_id IN (SELECT id FROM children WHERE shared_cloud)`,
    [JSON.stringify(ids)],
  );
}

/**
 * Returns `{ memoryCount, oldestUpdatedAt }` of the owned children's memories saved after `since`.
 * The count stops at `maxCount`, so the cost does not grow with the journal.
 */
export function summarizeMemoriesSavedAfter(database, since, maxCount) {
  const condition = 'child_id = children.id AND deleted_at IS NULL AND memories.updated_at > ?';
  return database.getRow(
    `SELECT (
       SELECT count(*) FROM (
         SELECT 1 FROM children CROSS JOIN memories ON ${condition} WHERE role = 'owner' LIMIT ?
       )
     ) AS memoryCount,
     min((SELECT min(memories.updated_at) FROM memories WHERE ${condition})) AS oldestUpdatedAt
     FROM children WHERE role = 'owner'`,
    [since ?? '', maxCount, since ?? ''],
  );
}

/** Returns `{ id, date }` of the child's undeleted memories before `birthDate`. */
export function selectMemoriesBeforeBirth(database, { id, birthDate }) {
  return database.getRows(
    'SELECT id, date FROM memories WHERE child_id = ? AND deleted_at IS NULL AND date < ?',
    [id, birthDate],
  );
}
