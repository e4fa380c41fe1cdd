import { listIds } from '../utils/collections.js';
import { outboxTable } from './outbox.js';
import { defineTable, selectById } from './table.js';

export const PRIVATE_PARTITION_ID = 'private';

export const baseTable = defineTable({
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
  fields: ['id', 'revision', 'isPurge'],
  booleanFields: ['isPurge'],
});

export const cursorTable = defineTable({ name: 'sync_cursors', fields: ['id', 'revision'] });

export async function selectCursor(database, partitionId) {
  return (await selectById(database, cursorTable, partitionId))?.revision ?? 0;
}

export function selectSentChanges(database) {
  return sentChangeTable.selectRows(database, 'ORDER BY rowid');
}

/** The next run pulls both partitions that can hold the child's records from the start. */
export function rewindCursors(transaction, childId) {
  return cursorTable.deleteRows(transaction, [childId, PRIVATE_PARTITION_ID]);
}

/** Deletes what this device knows about the server's copy of the child. The outbox stays. */
export async function deleteChildSyncState(transaction, childId) {
  await transaction.runStatement('DELETE FROM sync_bases WHERE child_id = ?', [childId]);
  await deleteSentChangesOfChild(transaction, childId);
  await cursorTable.deleteRows(transaction, [childId]);
}

export function deleteSentChangesOfChild(transaction, childId) {
  return transaction.runStatement('DELETE FROM sent_changes WHERE child_id = ?', [childId]);
}

/** For a child whose row is gone: also deletes its outbox entries, which would read as purges. */
export async function deleteChildSyncRows(transaction, childId) {
  await deleteChildSyncState(transaction, childId);
  const entries = await outboxTable.selectRows(transaction, 'WHERE child_id = ?', [childId]);
  await outboxTable.deleteRows(transaction, listIds(entries));
}

export async function deleteAllSyncState(transaction) {
  for (const tableName of ['sync_bases', 'sent_changes', 'sync_cursors']) {
    await transaction.runStatement(`DELETE FROM ${tableName}`);
  }
}
