import { ATTACHMENT_TYPES } from '@minnebo/domain/records/index.js';
import { listIds } from '../../utils/collections.js';
import { childTable } from '../children.js';
import { commentTable } from '../feedback/comments.js';
import { reactionTable } from '../feedback/reactions.js';
import { letterTable } from '../letters.js';
import { memoryTable } from '../memories/memories.js';
import { milestoneTable } from '../milestones.js';
import { recapTable } from '../recaps/recaps.js';
import { enqueueChanges, enqueuePurges, outboxTable } from '../sync/outbox.js';
import { baseVersionTable, sentChangeTable } from '../sync/syncState.js';
import { yearbookTable } from '../yearbooks.js';
import { IN_LIST, selectByIds } from './table.js';

/** The table of each of RECORD_TYPES, in the same order. */
export const RECORD_TABLES = {
  child: childTable,
  memory: memoryTable,
  milestone: milestoneTable,
  recap: recapTable,
  yearbook: yearbookTable,
  letter: letterTable,
  comment: commentTable,
  reaction: reactionTable,
};

/** Stores a local change together with its outbox entry. */
export async function saveRecords(transaction, type, rows) {
  await RECORD_TABLES[type].upsertRows(transaction, rows);
  await enqueueChanges(transaction, type, rows);
}

/** Deletes `rows` permanently, and queues their deletion on the server. */
export async function purgeRecords(transaction, type, rows) {
  await RECORD_TABLES[type].deleteRows(transaction, listIds(rows));
  await enqueuePurges(transaction, type, rows);
  await deleteUnsyncedAttachments(transaction, listIds(rows));
}

/** Returns `[type, rows]` for each record type, starting with the child's own row. */
export async function selectRecordsOfChild(database, childId) {
  const rowsByType = [];
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const column = table === childTable ? 'id' : 'child_id';
    rowsByType.push([type, await table.selectRows(database, `WHERE ${column} = ?`, [childId])]);
  }
  return rowsByType;
}

/** Reports each of `ids` as changed in the table that holds it. */
export async function markRecordsChanged(transaction, ids) {
  for (const { name } of Object.values(RECORD_TABLES)) {
    const sql = `SELECT id FROM ${name} WHERE id ${IN_LIST}`;
    transaction.markChanged(name, listIds(await transaction.getRows(sql, [JSON.stringify(ids)])));
  }
}

/**
 * Returns the deleted `[type, rows]` for each attachment type. Synced attachments wait for their
 * tombstones, because a purge that meets an edit keeps the parent.
 */
export async function deleteUnsyncedAttachments(transaction, parentIds) {
  if (parentIds.length === 0) return [];
  const rowsByType = [];
  for (const type of ATTACHMENT_TYPES) {
    const rows = await RECORD_TABLES[type].selectRowsOfParents(transaction, parentIds);
    const syncedIds = new Set(
      listIds(await selectByIds(transaction, baseVersionTable, listIds(rows))),
    );
    const unsyncedRows = rows.filter(({ id }) => !syncedIds.has(id));
    for (const table of [RECORD_TABLES[type], outboxTable, sentChangeTable]) {
      await table.deleteRows(transaction, listIds(unsyncedRows));
    }
    rowsByType.push([type, unsyncedRows]);
  }
  return rowsByType;
}
