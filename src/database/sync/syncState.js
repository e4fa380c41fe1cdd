import { listIds } from '../../utils/collections.js';
import { defineTable, selectById } from '../common/table.js';
import { outboxTable } from './outbox.js';

export const PRIVATE_PARTITION_ID = 'private';

/** The `revision` of a base version that the server has changed, until the next pull replaces it. */
export const UNKNOWN_REVISION = 0;

export const baseVersionTable = defineTable({
  name: 'sync_bases',
  fields: ['id', 'childId', 'scope', 'revision', 'authorId', 'data'],
  jsonFields: ['data'],
});

export const sentChangeTable = defineTable({
  name: 'sent_changes',
  fields: ['id', 'childId', 'scope', 'version', 'change'],
  jsonFields: ['change'],
});

export const tombstoneTable = defineTable({
  name: 'tombstones',
  fields: ['id', 'type', 'childId', 'scope', 'revision', 'isPurge'],
  booleanFields: ['isPurge'],
});

export const cursorTable = defineTable({ name: 'sync_cursors', fields: ['id', 'revision'] });

export const commonRevisionTable = defineTable({
  name: 'common_revisions',
  fields: ['id', 'revision'],
});

export async function selectCursor(database, partitionId) {
  return (await selectById(database, cursorTable, partitionId))?.revision ?? 0;
}

/** Returns undefined unless the partition has yet to be pulled after a server rollback. */
export async function selectCommonRevision(database, partitionId) {
  return (await selectById(database, commonRevisionTable, partitionId))?.revision;
}

export function selectSentChanges(database) {
  return sentChangeTable.selectRows(database, 'ORDER BY rowid');
}

/** The next run pulls both partitions that can hold the child's records from the start. */
export function rewindCursors(transaction, childId) {
  return cursorTable.deleteRows(transaction, [childId, PRIVATE_PARTITION_ID]);
}

/** Call it after deleting the child's rows, or their outbox entries would be sent as purges. */
export async function deleteChildSyncRows(transaction, childId) {
  for (const { name } of [baseVersionTable, sentChangeTable, tombstoneTable]) {
    await transaction.runStatement(`DELETE FROM ${name} WHERE child_id = ?`, [childId]);
  }
  await cursorTable.deleteRows(transaction, [childId]);
  const outboxEntries = await outboxTable.selectRows(transaction, 'WHERE child_id = ?', [childId]);
  await outboxTable.deleteRows(transaction, listIds(outboxEntries));
}

export async function deleteAllSyncState(transaction) {
  const tables = [
    baseVersionTable,
    sentChangeTable,
    tombstoneTable,
    cursorTable,
    commonRevisionTable,
  ];
  for (const { name } of [...tables, outboxTable]) {
    await transaction.runStatement(`DELETE FROM ${name}`);
  }
}

/** True if the server has the record, or can have it from a sent change whose response was lost. */
export async function isKnownToServer(database, id) {
  const sql = 'SELECT 1 FROM sync_bases WHERE id = ? UNION SELECT 1 FROM sent_changes WHERE id = ?';
  return (await database.getRow(sql, [id, id])) !== null;
}
