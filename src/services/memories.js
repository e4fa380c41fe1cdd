import { AppError } from '@minnebo/domain/errors.js';
import { lacksRequiredMedia, validateMemory, validateSiblingDate } from '@minnebo/domain/memory.js';
import { assertMemoryWithinPlan } from '@minnebo/domain/plans.js';
import { isMemoryShared, mergeMemory } from '@minnebo/domain/records/memory.js';
import { normalizeLine, normalizeParagraphs } from '@minnebo/domain/text.js';
import { saveRecords } from '../database/common/records.js';
import { selectById } from '../database/common/table.js';
import { countVoiceMemories, memoryTable } from '../database/memories/memories.js';
import { listIds } from '../utils/collections.js';
import {
  assertMemoryEditable,
  getChild,
  getUserId,
  authorizeChild,
  isAuthoredBy,
  isMemoryEditable,
} from './common/access.js';
import { saveConflictCopies } from './common/conflictCopy.js';
import { createId } from './common/ids.js';
import { runInTransaction } from './common/journal.js';
import { getTimestamp, getToday } from './common/time.js';
import { assertChildPlanAllows } from './premium/plans.js';
import { applyLinkedEdit, listLinkedMemories } from './siblings/links.js';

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

/** Returns an undeleted memory, with `isEditable`, `isDeletable` and `isTransferable` for the user. */
export async function getMemory(context, id) {
  const memory = await getStoredMemory(context, id);
  if (memory.deletedAt) throw createNotFoundError(id);
  const isEditable = await isMemoryEditable(context, memory);
  return {
    ...memory,
    isEditable,
    isDeletable: isEditable || !isMemoryShared(memory),
    isTransferable: isEditable && isAuthoredBy(memory, await getUserId(context)),
  };
}

/**
 * Validates and stores `memory`, and returns the stored version. For an edit, `baseMemory` is the
 * version that the user started from, so a change that sync stored in the meantime is kept. An
 * edit also changes the linked memories.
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

/** Moves the memory and its linked memories to Recently deleted, and returns their IDs. */
export function deleteMemory(context, id) {
  return runInTransaction(context, async (transactionContext) => {
    const memory = await getStoredMemory(transactionContext, id);
    const memories = [memory, ...(await listLinkedMemories(transactionContext, memory))];
    for (const row of memories) await setDeletedAt(transactionContext, row, getTimestamp(context));
    return listIds(memories);
  });
}

/** Leaves the linked memories deleted. No plan limit applies. */
export function undeleteMemory(context, id) {
  return undeleteMemories(context, [id]);
}

export function undeleteMemories(context, ids) {
  return runInTransaction(context, async (transactionContext) => {
    for (const id of ids) {
      await setDeletedAt(transactionContext, await getStoredMemory(transactionContext, id), null);
    }
  });
}

async function writeMemory(context, memory, baseMemory) {
  const { birthDate } = await authorizeChild(context, memory.childId, 'child.contribute');
  const storedMemory = await selectById(context.database, memoryTable, memory.id);
  const savedMemory = baseMemory ?? storedMemory;
  const savedDate = savedMemory?.date;
  const isMediaOptional = Boolean(savedMemory) && lacksRequiredMedia(savedMemory);
  validateMemory(memory, { birthDate, today: getToday(context), savedDate, isMediaOptional });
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
  const base = baseMemory ?? storedMemory;
  const { data, conflictCopy } = mergeMemory({ base, local: memory, remote: storedMemory });
  for (const linkedMemory of await listLinkedMemories(context, storedMemory)) {
    await writeLinkedEdit(context, linkedMemory, { base, memory });
  }
  if (conflictCopy) {
    await saveConflictCopies(context, 'memory', [{ ...conflictCopy, copyReason: 'edit' }]);
  }
  return storeMemory(context, { ...data, authorId: storedMemory.authorId });
}

async function writeLinkedEdit(context, linkedMemory, edit) {
  const memory = applyLinkedEdit(linkedMemory, edit);
  if (!memory) return;
  if (memory.date !== linkedMemory.date) {
    validateSiblingDate(memory.date, await getChild(context, memory.childId));
  }
  await assertPlanAllowsMemory(context, memory);
  await storeMemory(context, memory);
}

async function storeMemory(context, memory) {
  const row = { ...memory, updatedAt: getTimestamp(context) };
  await saveRecords(context.database, 'memory', [row]);
  return row;
}

/** Needs a role only for a shared `memory`. One that the user may not edit is undeleted as private. */
async function setDeletedAt(context, memory, deletedAt) {
  if (isMemoryShared(memory)) await assertMemoryEditable(context, memory);
  const isPrivate = memory.isPrivate || !(await isMemoryEditable(context, memory));
  await storeMemory(context, { ...memory, deletedAt, isPrivate });
}

async function getStoredMemory({ database }, id) {
  const memory = await selectById(database, memoryTable, id);
  if (!memory) throw createNotFoundError(id);
  return memory;
}

function createNotFoundError(id) {
  return new AppError('not_found', `memoryId ${id} does not exist`, { reason: 'memory' });
}
