import { hasSameContent } from '@minnebo/domain/mergeMemory.js';
import { deleteDraftRow, selectDraft, upsertDraft } from '../database/drafts.js';
import { insertReleasedFiles } from '../database/releasedFiles.js';
import { assertMemoryEditable, getWritableChild } from './access.js';
import { runInTransaction } from './journal.js';
import { deleteReleasedFiles, listMediaPaths } from './mediaFiles.js';
import { buildMemory, getMemory, saveMemory } from './memories.js';

// A draft is `{ id, target, childId, isNew, initialMemory, memory, isDateChosen }`. There is one per
// edited memory, one per milestone being recorded, and one per child for any other new memory.

/**
 * Returns the stored draft, or a new one. `target` is `{ memoryId }` to edit a memory, and otherwise
 * `{ childId, milestoneId, title }`, where only `childId` is required.
 */
export async function openDraft(context, target) {
  const draft = target.memoryId
    ? await createEditDraft(context, target.memoryId)
    : await createNewDraft(context, target);
  const storedDraft = await selectDraft(context.database, draft.id);
  return storedDraft && hasDraftChanges(storedDraft) ? storedDraft : { ...draft, target };
}

export function hasDraftChanges({ isNew, initialMemory, memory }) {
  if (!hasSameContent(memory, initialMemory)) return true;
  return (
    !isNew && ['kind', 'date', 'isPrivate'].some((field) => memory[field] !== initialMemory[field])
  );
}

export function setDraftDate(draft, date) {
  return {
    ...draft,
    memory: { ...draft.memory, date },
    isDateChosen: true,
    rejectedCaptureDate: null,
  };
}

export async function saveDraft(context, draft) {
  await context.database.runTransaction(async (transaction) => {
    await upsertDraft(transaction, draft);
    // A released file stays while a draft uses it, and afterwards only if a memory does.
    await insertReleasedFiles(transaction, listMediaPaths(draft.memory.media));
  });
}

export async function discardDraft(context, draft) {
  await context.database.runTransaction((transaction) => deleteDraftRow(transaction, draft.id));
  await deleteReleasedFiles(context);
}

/** Saves the draft's memory and deletes the draft in one transaction. Returns the memory. */
export async function commitDraft(context, draft) {
  const memory = await runInTransaction(context, async (transactionContext) => {
    await deleteDraftRow(transactionContext.database, draft.id);
    return saveMemory(transactionContext, draft.memory, draft.isNew ? null : draft.initialMemory);
  });
  await deleteReleasedFiles(context);
  return memory;
}

async function createNewDraft(context, { childId, milestoneId = null, title = '' }) {
  await getWritableChild(context, childId);
  const kind = milestoneId ? 'milestone' : 'photo';
  const memory = buildMemory(context, { childId, kind, milestoneId, title });
  const id = milestoneId ? `${childId}:${milestoneId}` : childId;
  return { id, childId, isNew: true, initialMemory: memory, memory, isDateChosen: false };
}

async function createEditDraft(context, memoryId) {
  const memory = await getMemory(context, memoryId);
  await assertMemoryEditable(context, memory);
  const { id, childId } = memory;
  return { id, childId, isNew: false, initialMemory: memory, memory, isDateChosen: true };
}
