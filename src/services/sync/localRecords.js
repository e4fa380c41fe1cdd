import { isAllowed } from '@minnebo/domain/permissions.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import {
  deleteUnsyncedAttachments,
  RECORD_TABLES,
  saveRecords,
  selectRecordsOfChild,
} from '../../database/common/records.js';
import { selectByIds } from '../../database/common/table.js';
import { enqueueChanges, enqueuePurges, outboxTable } from '../../database/sync/outbox.js';
import { baseVersionTable, sentChangeTable } from '../../database/sync/syncState.js';
import { groupByKey, indexById, listIds } from '../../utils/collections.js';
import { getUserId, isOwnRecord } from '../common/access.js';
import { saveConflictCopies } from '../common/conflictCopy.js';
import { createId } from '../common/ids.js';

/**
 * Returns `{ type, id, row, base, entry }` for each `{ type, id }`, in order. `base` is the
 * server's last known version, and `entry` the outbox entry. Each is undefined if it does not exist.
 */
export async function loadLocalRecords({ database }, references) {
  const ids = listIds(references);
  const basesById = indexById(await selectByIds(database, baseVersionTable, ids));
  const entriesById = indexById(await selectByIds(database, outboxTable, ids));
  const rows = [];
  for (const [type, group] of groupByKey(references, getType)) {
    rows.push(...(await selectByIds(database, RECORD_TABLES[type], listIds(group))));
  }
  const rowsById = indexById(rows);
  return references.map(({ type, id }) => ({
    type,
    id,
    row: rowsById.get(id),
    base: basesById.get(id),
    entry: entriesById.get(id),
  }));
}

/** Returns the local record of the child, followed by those of everything that belongs to it. */
export async function loadRecordsOfChild(context, childId) {
  const rowsByType = await selectRecordsOfChild(context.database, childId);
  const references = rowsByType.flatMap(([type, rows]) => rows.map(({ id }) => ({ type, id })));
  return loadLocalRecords(context, references);
}

/** Queues those of the child's rows that `isSelected` accepts and that are the user's to upload. */
export async function enqueueWritableRows(context, child, isSelected = () => true) {
  const { database } = context;
  const userId = await getUserId(context);
  for (const [type, rows] of await selectRecordsOfChild(database, child.id)) {
    const isUploaded = (row) => isAllowed('child.own', child) || isOwnRecord(type, row, userId);
    await enqueueChanges(database, type, rows.filter(isSelected).filter(isUploaded));
  }
}

/**
 * Writes each update, `{ type, id, row, base, isPending, copy }`, in the context's transaction. An
 * absent `row` or `base` is deleted, and `copy` becomes a conflict copy if the type has them.
 */
export async function storeLocalRecords(context, updates) {
  const { database } = context;
  const replacedIds = listIds(updates.filter(({ copy }) => copy?.copyReason === 'removal'));
  // `updates` can also hold the tombstones of these attachments.
  const attachmentsByType = await deleteUnsyncedAttachments(database, replacedIds);
  const copyIds = new Map();
  await replaceRows(database, baseVersionTable, updates, 'base');
  const settledIds = listIds(updates.filter((update) => !update.isPending));
  await outboxTable.deleteRows(database, settledIds);
  // The result of a sent change cannot be applied without its entry and base.
  await sentChangeTable.deleteRows(database, settledIds);
  for (const [type, group] of groupByKey(updates, getType)) {
    await replaceRows(database, RECORD_TABLES[type], group, 'row');
    const pendingUpdates = group.filter((update) => update.isPending);
    const pendingPurges = pendingUpdates.filter((update) => !update.row);
    await enqueueChanges(database, type, listValues(pendingUpdates, 'row'));
    await enqueuePurges(database, type, listValues(pendingPurges, 'base'));
    if (RECORD_TYPES[type].buildCopy) {
      const originals = listValues(group, 'copy');
      const copies = await saveConflictCopies(context, type, originals);
      originals.forEach(({ id }, index) => copyIds.set(id, copies[index].id));
    }
  }
  await attachToCopies(context, attachmentsByType, copyIds);
}

/** The copy of a purged record keeps its restored and unsent attachments. Their IDs can be purged too. */
async function attachToCopies(context, attachmentsByType, copyIds) {
  for (const [type, rows] of attachmentsByType) {
    const { field } = RECORD_TYPES[type].parent;
    const copyRow = (row) => ({ ...row, id: createId(context), [field]: copyIds.get(row[field]) });
    await saveRecords(context.database, type, rows.map(copyRow));
  }
}

function listValues(updates, field) {
  return updates.map((update) => update[field]).filter(Boolean);
}

async function replaceRows(database, table, updates, field) {
  await table.upsertRows(database, listValues(updates, field));
  await table.deleteRows(database, listIds(updates.filter((update) => !update[field])));
}

function getType(record) {
  return record.type;
}
