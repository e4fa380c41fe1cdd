import { AppError } from '@minnebo/domain/errors.js';
import { deriveIdForChild } from '@minnebo/domain/records/copiedIds.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { purgeRecords, RECORD_TABLES, saveRecords } from '../../database/common/records.js';
import { selectByIds } from '../../database/common/table.js';
import { draftTable } from '../../database/drafts.js';
import { selectLinkedMemories, selectTrackedIds } from '../../database/siblings.js';
import { updateDestinationIds } from '../../database/sync/outbox.js';
import { indexById, listIds } from '../../utils/collections.js';
import { runSteps } from '../../utils/progress.js';
import { moveMemoryDrafts } from '../common/recordCopies.js';
import { downloadOriginal } from '../sync/files/originals.js';
import { copySecrets } from '../sync/secrets.js';

// What adding, moving and merging have in common. `visibility` is the user's answer to whether the
// destination child's family may see the memories: `shared`, `private`, or null if it was not asked.

export function validateVisibility(child, visibility) {
  if (visibility || !child.sharedCloud) return;
  throw new AppError('visibility_required', `visibility is not set for shared child ${child.id}`, {
    field: 'visibility',
  });
}

/** A private `memory` stays private for any `visibility`. */
export function assignMemoryToChild(memory, child, visibility) {
  const isPrivate = memory.isPrivate || (child.sharedCloud && visibility !== 'shared');
  return { ...memory, childId: child.id, isPrivate };
}

/** Skips an original that the server lacks. Its item keeps its `remoteKey`. */
export function downloadOriginals(context, items, task) {
  return runSteps(items, task, (item) =>
    downloadOriginal(context, item, task.signal).catch((error) => {
      if (error.code !== 'not_found') throw error;
    }),
  );
}

/**
 * Returns `{ sourceId, row, isNew }` for each of `rows`, which have their source's `id` and their
 * destination's `childId`. A destination that already has the content is not created again.
 */
export async function planCopies({ database }, type, rows) {
  const copies = [];
  for (const row of rows) {
    const linkedMemories = await selectLinkedMemories(database, row);
    const linkedMemory = linkedMemories.find(({ childId }) => childId === row.childId);
    const id = linkedMemory?.id ?? deriveIdForChild(row.id, row.childId);
    copies.push({ sourceId: row.id, row: { ...row, id } });
  }
  return resolveCopyIds(database, type, copies);
}

export function listNewRows(copies) {
  return copies.filter(({ isNew }) => isNew).map(({ row }) => row);
}

/**
 * Stores the new `copies`, and deletes their `sourceRows` from the device. The server hides a source
 * at once, and purges it after it has acknowledged the copy. A source that another device has changed
 * by then is kept, as with any purge.
 */
export async function moveRecords(context, type, { sourceRows, copies }) {
  const { database } = context;
  const destinationIds = new Map(copies.map(({ sourceId, row }) => [sourceId, row.id]));
  await copySecrets(context, type, sourceRows, (id) => destinationIds.get(id));
  await saveRecords(database, type, listNewRows(copies));
  await moveEditDrafts(database, copies);
  await purgeRecords(database, type, sourceRows);
  await updateDestinationIds(database, destinationIds);
}

/** An ID that is purged or holds other content is replaced with the one derived from it. */
async function resolveCopyIds(database, type, copies) {
  if (copies.length === 0) return [];
  const ids = listIds(copies.map(({ row }) => row));
  const storedRowsById = indexById(await selectByIds(database, RECORD_TABLES[type], ids));
  const trackedIds = new Set(await selectTrackedIds(database, ids));
  const resolvedCopies = [];
  const unresolvedCopies = [];
  for (const { sourceId, row } of copies) {
    const storedRow = storedRowsById.get(row.id);
    if (storedRow ? isCopyOf(type, storedRow, row) : !trackedIds.has(row.id)) {
      resolvedCopies.push({ sourceId, row: storedRow ?? row, isNew: !storedRow });
    } else {
      const id = deriveIdForChild(row.id, row.childId);
      unresolvedCopies.push({ sourceId, row: { ...row, id } });
    }
  }
  return [...resolvedCopies, ...(await resolveCopyIds(database, type, unresolvedCopies))];
}

function isCopyOf(type, storedRow, row) {
  const serializeContent = (record) =>
    JSON.stringify([record.deletedAt, RECORD_TYPES[type].export.listContentValues(record)]);
  return serializeContent(storedRow) === serializeContent(row);
}

async function moveEditDrafts(database, copies) {
  const sourceIds = copies.map((copy) => copy.sourceId);
  for (const draftRow of await selectByIds(database, draftTable, sourceIds)) {
    const { row } = copies.find(({ sourceId }) => sourceId === draftRow.id);
    const newIds = { [draftRow.id]: row.id, [draftRow.childId]: row.childId };
    await moveMemoryDrafts(database, [draftRow], (id) => newIds[id] ?? id);
  }
}
