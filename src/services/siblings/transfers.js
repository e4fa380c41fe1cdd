import { AppError } from '@minnebo/domain/errors.js';
import { validateSiblingDate } from '@minnebo/domain/memory.js';
import { deriveLinkId } from '@minnebo/domain/records/copiedIds.js';
import { saveRecords } from '../../database/common/records.js';
import { selectById } from '../../database/common/table.js';
import { memoryTable } from '../../database/memories/memories.js';
import { createSubtask, runSteps } from '../../utils/progress.js';
import { authorizeChild } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';
import { assertPlanAllowsMemory, getMemory, saveMemory } from '../memories.js';
import {
  assignMemoryToChild,
  downloadOriginals,
  moveRecords,
  planCopies,
  validateVisibility,
} from './destination.js';

// A `transfer` is `{ memoryIds, childId, visibility }`. It is one transaction, so a cancel or a
// plan limit transfers no memory.

const DOWNLOAD_PROGRESS_SHARE = 0.8;

/** Saves a new memory and a linked one for each of `siblingIds`, or nothing. Returns the first. */
export function saveLinkedMemories(context, memory, siblingIds) {
  const visibility = memory.isPrivate ? 'private' : 'shared';
  return runInTransaction(context, async (transactionContext) => {
    const savedMemory = await saveMemory(transactionContext, memory);
    for (const childId of siblingIds) {
      await addMemory(transactionContext, savedMemory.id, { childId, visibility });
    }
    return savedMemory;
  });
}

/** Gives the child a linked memory for each of `memoryIds`. */
export function addMemoriesToChild(context, transfer, task) {
  return transferMemories(context, transfer, task, addMemory);
}

/** Returns the moves for `undoMoves`. */
export function moveMemoriesToChild(context, transfer, task) {
  return transferMemories(context, transfer, task, moveMemory);
}

/**
 * Returns each memory to its child, as private as it was there. A linked memory that the other child
 * had before the move stays. One that was edited after the move returns as private.
 */
export function undoMoves(context, moves, task) {
  return runInTransaction(context, (transactionContext) =>
    runSteps(moves, task, (move) => undoMove(transactionContext, move)),
  );
}

async function undoMove(context, { source, copy }) {
  const memory = await selectById(context.database, memoryTable, copy.row.id);
  if (!memory || memory.deletedAt) return;
  const isPrivate = source.isPrivate || memory.updatedAt !== copy.row.updatedAt;
  await (copy.isNew ? moveMemory : addMemory)(context, memory.id, {
    childId: source.childId,
    visibility: 'shared',
    fields: { isPrivate },
    isUndo: true,
  });
}

async function transferMemories(context, transfer, task, transferMemory) {
  const media = [];
  await runSteps(transfer.memoryIds, { signal: task?.signal }, async (memoryId) => {
    const { memory } = await planTransfer(context, memoryId, transfer);
    media.push(...memory.media);
  });
  await downloadOriginals(context, media, createSubtask(task, 0, DOWNLOAD_PROGRESS_SHARE));
  const writeTask = createSubtask(task, DOWNLOAD_PROGRESS_SHARE, 1);
  return runInTransaction(context, async (transactionContext) => {
    const results = [];
    await runSteps(transfer.memoryIds, writeTask, async (memoryId) =>
      results.push(await transferMemory(transactionContext, memoryId, transfer)),
    );
    return results;
  });
}

async function addMemory(context, memoryId, transfer) {
  const { memory, copy } = await planTransfer(context, memoryId, transfer);
  if (!copy.isNew) return;
  const linkId = memory.linkId ?? deriveLinkId(memory.id);
  const rows = memory.linkId ? [copy.row] : [memory, copy.row];
  await saveRecords(
    context.database,
    'memory',
    rows.map((row) => ({ ...row, linkId })),
  );
}

async function moveMemory(context, memoryId, transfer) {
  const { memory, copy } = await planTransfer(context, memoryId, transfer);
  await moveRecords(context, 'memory', { sourceRows: [memory], copies: [copy] });
  return { source: memory, copy };
}

/**
 * Returns the `memory` and its `copy`, or throws if the user or the child cannot have the copy.
 * `fields` override those of the copy. With `isUndo`, the child had the memory, so no plan limit applies.
 */
async function planTransfer(context, memoryId, { childId, visibility, fields, isUndo }) {
  const memory = await getMemory(context, memoryId);
  if (!memory.isTransferable || memory.childId === childId) {
    throw new AppError('forbidden', `memoryId ${memoryId} cannot go to childId ${childId}`);
  }
  const child = await authorizeChild(context, childId, 'child.contribute');
  validateSiblingDate(memory.date, child);
  if (!memory.isPrivate) validateVisibility(child, visibility);
  const row = {
    ...assignMemoryToChild(memory, child, visibility),
    ...fields,
    updatedAt: getTimestamp(context),
  };
  const [copy] = await planCopies(context, 'memory', [row]);
  if (copy.isNew && !isUndo) await assertPlanAllowsMemory(context, copy.row);
  return { memory, copy };
}
