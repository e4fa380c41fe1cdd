import { AppError } from '@minnebo/domain/errors.js';
import { validateMemory } from '@minnebo/domain/memory.js';
import { mergeMemory } from '@minnebo/domain/mergeMemory.js';
import { assertMemoryWithinPlan } from '@minnebo/domain/plans.js';
import { normalizeLine, normalizeParagraphs } from '@minnebo/domain/text.js';
import { countVoiceMemories, memoryTable } from '../database/memories.js';
import { saveRecords } from '../database/records.js';
import { selectById } from '../database/table.js';
import {
  assertMemoryEditable,
  getChild,
  getUserId,
  getWritableChild,
  isMemoryEditable,
} from './access.js';
import { createConflictCopy } from './conflictCopy.js';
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

/** Returns an undeleted memory, with `isEditable` for the user's role. */
export async function getMemory(context, id) {
  const memory = await selectById(context.database, memoryTable, id);
  if (!memory || memory.deletedAt) throw createNotFoundError(id);
  return { ...memory, isEditable: await isMemoryEditable(context, memory) };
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
  const { birthDate } = await getWritableChild(context, memory.childId);
  validateMemory(memory, { birthDate, today: getToday(context) });
  await assertPlanAllowsMemory(context, memory);
  const updatedAt = getTimestamp(context);
  const rows = (await mergeWithStoredMemory(context, memory, baseMemory)).map((row) => ({
    ...row,
    updatedAt,
  }));
  await saveRecords(context.database, 'memory', rows);
  return rows[0];
}

/** Returns the memory to store, followed by a conflict copy if the user's text would be lost. */
async function mergeWithStoredMemory(context, memory, baseMemory) {
  const userId = await getUserId(context);
  const storedMemory = await selectById(context.database, memoryTable, memory.id);
  if (!storedMemory) {
    // A memory that was purged or hidden during the edit must not reach the family again.
    return [
      baseMemory ? createConflictCopy(context, memory, userId) : { ...memory, authorId: userId },
    ];
  }
  await assertMemoryEditable(context, storedMemory);
  const result = mergeMemory({
    base: baseMemory ?? storedMemory,
    local: memory,
    remote: storedMemory,
  });
  return result.needsConflictCopy
    ? [result.memory, createConflictCopy(context, memory, userId)]
    : [result.memory];
}

function setDeletedAt(context, id, deletedAt) {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const memory = await selectById(database, memoryTable, id);
    if (!memory) throw createNotFoundError(id);
    await assertMemoryEditable(transactionContext, memory);
    await saveRecords(database, 'memory', [
      { ...memory, deletedAt, updatedAt: getTimestamp(context) },
    ]);
  });
}

function createNotFoundError(id) {
  return new AppError('not_found', `memoryId ${id} does not exist`, { reason: 'memory' });
}
