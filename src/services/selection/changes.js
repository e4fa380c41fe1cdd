import { validateMemoryDate, validateSiblingDate } from '@minnebo/domain/memory.js';
import { isMemoryShared } from '@minnebo/domain/records/memory.js';
import { saveRecords } from '../../database/common/records.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getTitleForDate } from '../../utils/fallbackTitle.js';
import { isAuthoredBy } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp, getToday } from '../common/time.js';
import { applyLinkedEdit, listLinkedMemories } from '../siblings/links.js';
import { listSharedChildHidings } from '../sync/hidings.js';
import { loadAccess, runMemoryBatches } from './batches.js';

// A `change` is `{ action, memoryIds }`, with a `date` for the action `changeDate`.

const FIELD_BUILDERS_BY_ACTION = {
  // A conflict copy can contain text that an owner has hidden, so a bulk change never shares it.
  share: (memory) => ({ isPrivate: memory.isPrivate && memory.isConflictCopy }),
  hide: () => ({ isPrivate: true }),
  delete: (memory, { timestamp }) => ({ deletedAt: timestamp }),
  changeDate: (memory, { date }) => ({ date, title: getTitleForDate(memory, date) }),
};
const CHANGEABLE_FIELDS = ['isPrivate', 'deletedAt', 'date', 'title'];

/**
 * Counts what `change` would do. `changedCount` selected memories change, of which another author
 * loses `authorLossCount`. `linkedChildren` have a linked memory that changes too.
 */
export async function previewBulkChange(context, change, task) {
  const access = await loadAccess(context);
  const preview = { changedCount: 0, authorLossCount: 0 };
  const linkedChildren = new Set();
  await runMemoryBatches(context, change.memoryIds, task, async (memories) => {
    for (const { memory, row, isLinked } of await planEdits(context, access, memories, change)) {
      if (isLinked) linkedChildren.add(access.getChildOf(memory));
      else preview.changedCount += 1;
      if (isLostByAuthor(access, memory, row)) preview.authorLossCount += 1;
    }
  });
  return { ...preview, linkedChildren: [...linkedChildren] };
}

/**
 * Changes the memories that the user may edit in one transaction, so a cancel or an error changes
 * none. `isStillShared` is true while the family can see one that is hidden on this device.
 */
export function applyBulkChange(context, change, task) {
  return runInTransaction(context, async (transactionContext) => {
    const access = await loadAccess(transactionContext);
    const updatedAt = getTimestamp(context);
    const undoEntries = [];
    let changedCount = 0;
    await runMemoryBatches(transactionContext, change.memoryIds, task, async (memories) => {
      const edits = await planEdits(transactionContext, access, memories, change);
      const rows = edits.map(({ row }) => ({ ...row, updatedAt }));
      await saveRecords(transactionContext.database, 'memory', rows);
      undoEntries.push(...edits.map((edit) => ({ ...buildUndoEntry(edit), updatedAt })));
      changedCount += edits.filter(({ isLinked }) => !isLinked).length;
    });
    const hidingIds = new Set(listIds(await listSharedChildHidings(transactionContext)));
    const isStillShared = undoEntries.some(({ id }) => hidingIds.has(id));
    return { changedCount, isStillShared, undoEntries };
  });
}

/** Resets each field in `undoEntries` to `oldValue`, unless it has changed since. */
export function undoBulkChange(context, undoEntries, task) {
  const entriesById = indexById(undoEntries);
  return runInTransaction(context, async (transactionContext) => {
    const { isEditable } = await loadAccess(transactionContext);
    const updatedAt = getTimestamp(context);
    await runMemoryBatches(transactionContext, listIds(undoEntries), task, (memories) => {
      const rows = memories
        .filter(isEditable)
        .map((memory) => ({ ...revertMemory(memory, entriesById.get(memory.id)), updatedAt }));
      return saveRecords(transactionContext.database, 'memory', rows);
    });
  });
}

/** Returns `{ memory, row, isLinked }` for each memory that changes, where `row` is its new version. */
async function planEdits(context, access, memories, { action, date }) {
  const values = { date, timestamp: getTimestamp(context) };
  const today = getToday(context);
  const edits = [];
  for (const memory of memories) {
    if (memory.deletedAt || !access.isEditable(memory)) continue;
    const edit = {
      memory,
      row: { ...memory, ...FIELD_BUILDERS_BY_ACTION[action](memory, values) },
    };
    if (listChangedFields(edit).length === 0) continue;
    if (date) validateMemoryDate(date, { birthDate: access.getChildOf(memory).birthDate, today });
    edits.push(edit, ...(await planLinkedEdits(context, access, edit)));
  }
  return edits;
}

async function planLinkedEdits(context, access, edit) {
  const { deletedAt } = edit.row;
  const edits = [];
  for (const memory of await listLinkedMemories(context, edit.memory)) {
    const row = deletedAt
      ? { ...memory, deletedAt }
      : applyLinkedEdit(memory, { base: edit.memory, memory: edit.row });
    if (!row) continue;
    if (row.date !== memory.date) validateSiblingDate(row.date, access.getChildOf(memory));
    edits.push({ memory, row, isLinked: true });
  }
  return edits;
}

function isLostByAuthor({ getChildOf, userId }, memory, row) {
  const isHiding = isMemoryShared(memory) && !isMemoryShared(row);
  return isHiding && getChildOf(memory).sharedCloud && !isAuthoredBy(memory, userId);
}

function listChangedFields({ memory, row }) {
  return CHANGEABLE_FIELDS.filter((field) => row[field] !== memory[field]);
}

function buildUndoEntry({ memory, row }) {
  const changes = listChangedFields({ memory, row }).map((field) => ({
    field,
    oldValue: memory[field],
    newValue: row[field],
  }));
  return { id: memory.id, changes };
}

function revertMemory(memory, { changes, updatedAt }) {
  const row = { ...memory };
  for (const { field, oldValue, newValue } of changes) {
    if (memory[field] === newValue) row[field] = oldValue;
  }
  // A private memory that was edited after updatedAt can contain text that was never shared.
  if (memory.isPrivate && memory.updatedAt !== updatedAt) row.isPrivate = true;
  return row;
}
