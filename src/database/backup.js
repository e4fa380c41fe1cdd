import { listIds } from '../utils/collections.js';
import { RECORD_TABLES } from './records.js';
import { IN_LIST } from './table.js';

const IS_OWNED_MEMORY = `deleted_at IS NULL
  AND child_id IN (SELECT id FROM children WHERE role = 'owner')`;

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

/** Returns `{ memoryCount, oldestUpdatedAt }` of the owned children's memories saved after `since`. */
export function summarizeMemoriesSavedAfter(database, since) {
  return database.getRow(
    `SELECT count(*) AS memoryCount, min(updated_at) AS oldestUpdatedAt FROM memories
     WHERE ${IS_OWNED_MEMORY} AND updated_at > ?`,
    [since ?? ''],
  );
}
