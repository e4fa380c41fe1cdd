import { AppError } from '@minnebo/domain/errors.js';
import { validateMemory } from '@minnebo/domain/memory.js';
import { assertMemoryWithinPlan } from '@minnebo/domain/plans.js';
import { isMemoryShared, mergeMemory } from '@minnebo/domain/records/memory.js';
import { normalizeLine, normalizeParagraphs } from '@minnebo/domain/text.js';
import { countVoiceMemories, memoryTable } from '../database/memories.js';
import { saveRecords } from '../database/records.js';
import { selectById } from '../database/table.js';
import {
  assertMemoryEditable,
  getChild,
  getUserId,
  authorizeChild,
  isMemoryEditable,
} from './access.js';
import { saveConflictCopies } from './conflictCopy.js';
import { createId } from './ids.js';
import { runInTransaction } from './journal.js';
import { assertChildPlanAllows } from './plans.js';
import { getTimestamp, getToday } from './time.js';

/** Returns an unsaved memory. `fields` holds at least `childId` and `kind`. */
export function buildMemory(context, fields) {
  return {
    id: createId(context),
    date: getToday(context),
    title: '',
    titleSuggested: false,
    body: '',
    isPrivate: false,
    isConflictCopy: false,
    milestoneId: null,
    deletedAt: null,
    media: [],
    ...fields,
  };
}

/** Returns an undeleted memory, with `isEditable` and `isDeletable` for the user's role. */
export async function getMemory(context, id) {
  const memory = await selectById(context.database, memoryTable, id);
  if (!memory || memory.deletedAt) throw createNotFoundError(id);
  const isEditable = await isMemoryEditable(context, memory);
  return { ...memory, isEditable, isDeletable: isEditable || !isMemoryShared(memory) };
}

/**
 * Validates and stores `memory`, and returns the stored version. For an edit, `baseMemory` is the
 * version that the user started from, so a change that sync stored in the meantime is kept.
 */
export function saveMemory(context, memory, baseMemory = null) {
  const editedMemory = {
    ...memory,
    title: normalizeLine(memory.title),
    body: normalizeParagraphs(memory.body),
    isConflictCopy: false,
  };
  return runInTransaction(context, (transactionContext) =>
    writeMemory(transactionContext, editedMemory, baseMemory),
  );
}

/** Throws if `memory` adds anything that the child's plan does not allow. */
export async function assertPlanAllowsMemory(context, memory) {
  const child = await getChild(context, memory.childId);
  const savedMemory = await selectById(context.database, memoryTable, memory.id);
  const voiceMemoryCount = await countVoiceMemories(context.database, child.id);
  await assertChildPlanAllows(context, child, (plan) =>
    assertMemoryWithinPlan({ plan, memory, savedMemory, voiceMemoryCount }),
  );
}

/** Moves the memory to Recently deleted. */
export function deleteMemory(context, id) {
  return setDeletedAt(context, id, getTimestamp(context));
}

/** The plan never blocks a restore. */
export function restoreMemory(context, id) {
  return setDeletedAt(context, id, null);
}

async function writeMemory(context, memory, baseMemory) {
  const { birthDate } = await authorizeChild(context, memory.childId, 'child.contribute');
  const storedMemory = await selectById(context.database, memoryTable, memory.id);
  const savedDate = (baseMemory ?? storedMemory)?.date;
  validateMemory(memory, { birthDate, today: getToday(context), savedDate });
  await assertPlanAllowsMemory(context, memory);
  if (storedMemory) return writeEdit(context, { memory, baseMemory, storedMemory });
  if (!baseMemory) return storeMemory(context, { ...memory, authorId: await getUserId(context) });
  // A memory that was purged or hidden during the edit must not reach the family again.
  const [copy] = await saveConflictCopies(context, 'memory', [
    { ...memory, copyReason: 'removal' },
  ]);
  return copy;
}

async function writeEdit(context, { memory, baseMemory, storedMemory }) {
  await assertMemoryEditable(context, storedMemory);
  const { data, conflictCopy } = mergeMemory({
    base: baseMemory ?? storedMemory,
    local: memory,
    remote: storedMemory,
  });
  if (conflictCopy) {
    await saveConflictCopies(context, 'memory', [{ ...conflictCopy, copyReason: 'edit' }]);
  }
  return storeMemory(context, { ...data, authorId: storedMemory.authorId });
}

async function storeMemory(context, memory) {
  const row = { ...memory, updatedAt: getTimestamp(context) };
  await saveRecords(context.database, 'memory', [row]);
  return row;
}

/** The private scope needs no role, but a restore into the shared scope does. */
function setDeletedAt(context, id, deletedAt) {
  return runInTransaction(context, async (transactionContext) => {
    const memory = await selectById(transactionContext.database, memoryTable, id);
    if (!memory) throw createNotFoundError(id);
    if (isMemoryShared(memory)) await assertMemoryEditable(transactionContext, memory);
    const isPrivate = memory.isPrivate || !(await isMemoryEditable(transactionContext, memory));
    await storeMemory(transactionContext, { ...memory, deletedAt, isPrivate });
  });
}

function createNotFoundError(id) {
  return new AppError('not_found', `memoryId ${id} does not exist`, { reason: 'memory' });
}
