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
 * Returns a local record for each `{ type, id }`, in order. Each of these can be undefined:
 * - `localRow`: the record as the user sees it on this device
 * - `baseVersion`: the server's version at the last pull or push, which a merge compares against
 * - `outboxEntry`: present while a change is unsent. Without `localRow`, that change is a purge.
 */
export async function loadLocalRecords({ database }, references) {
  const ids = listIds(references);
  const baseVersionsById = indexById(await selectByIds(database, baseVersionTable, ids));
  const outboxEntriesById = indexById(await selectByIds(database, outboxTable, ids));
  const localRows = [];
  for (const [type, group] of groupByKey(references, getType)) {
    localRows.push(...(await selectByIds(database, RECORD_TABLES[type], listIds(group))));
  }
  const localRowsById = indexById(localRows);
  return references.map(({ type, id }) => ({
    type,
    id,
    localRow: localRowsById.get(id),
    baseVersion: baseVersionsById.get(id),
    outboxEntry: outboxEntriesById.get(id),
  }));
}

/** Returns the local record of the child, followed by those of everything that belongs to it. */
export async function loadRecordsOfChild(context, childId) {
  const rowsByType = await selectRecordsOfChild(context.database, childId);
  const references = rowsByType.flatMap(([type, group]) => group.map(({ id }) => ({ type, id })));
  return loadLocalRecords(context, references);
}

/** Queues the rows that `isSelected` accepts: the user's own, or all for the primary owner. */
export async function enqueueWritableRows(context, child, isSelected = () => true) {
  const { database } = context;
  const userId = await getUserId(context);
  for (const [type, localRows] of await selectRecordsOfChild(database, child.id)) {
    const isUploaded = (localRow) =>
      isAllowed('child.own', child) || isOwnRecord(type, localRow, userId);
    await enqueueChanges(database, type, localRows.filter(isSelected).filter(isUploaded));
  }
}

/**
 * Stores each `{ type, id, localRow, baseVersion, isPending, copy }` in the context's transaction.
 * An absent value is deleted, `isPending` queues the record, and `copy` becomes a conflict copy.
 */
export async function storeLocalRecords(context, updates) {
  const { database } = context;
  const replacedIds = listIds(updates.filter(({ copy }) => copy?.copyReason === 'removal'));
  // Precedes the writes below, because a tombstone in `updates` can delete the same attachments.
  const attachmentsByType = await deleteUnsyncedAttachments(database, replacedIds);
  const copyIds = new Map();
  await replaceRows(database, baseVersionTable, updates, 'baseVersion');
  const settledIds = listIds(updates.filter((update) => !update.isPending));
  await outboxTable.deleteRows(database, settledIds);
  // `applyResults` needs the outbox entry of each sent change.
  await sentChangeTable.deleteRows(database, settledIds);
  for (const [type, group] of groupByKey(updates, getType)) {
    await replaceRows(database, RECORD_TABLES[type], group, 'localRow');
    const pendingUpdates = group.filter((update) => update.isPending);
    const pendingPurges = pendingUpdates.filter((update) => !update.localRow);
    await enqueueChanges(database, type, listValues(pendingUpdates, 'localRow'));
    await enqueuePurges(database, type, listValues(pendingPurges, 'baseVersion'));
    if (RECORD_TYPES[type].buildCopy) {
      const originals = listValues(group, 'copy');
      const copies = await saveConflictCopies(context, type, originals);
      originals.forEach(({ id }, index) => copyIds.set(id, copies[index].id));
    }
  }
  await attachToCopies(context, attachmentsByType, copyIds);
}

/** Moves attachments to the conflict copy, under new IDs because the old ones can be purged. */
async function attachToCopies(context, attachmentsByType, copyIds) {
  for (const [type, attachments] of attachmentsByType) {
    const { mapReferences } = RECORD_TYPES[type];
    const copies = attachments.map((attachment) => ({
      ...attachment,
      ...mapReferences(attachment, (parentId) => copyIds.get(parentId)),
      id: createId(context),
    }));
    await saveRecords(context.database, type, copies);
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
