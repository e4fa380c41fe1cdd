import { hasSameContent, mergeMemory } from '@minnebo/domain/records/memory.js';
import {
  deleteDraftRow,
  deleteOrphanedDraftRows,
  selectDraft,
  upsertDraft,
} from '../database/drafts.js';
import { assertMemoryEditable, authorizeChild } from './access.js';
import { runInTransaction } from './journal.js';
import {
  deleteReleasedFiles,
  endReservations,
  listMediaPaths,
  releaseMediaPaths,
} from './media/files.js';
import { buildMemory, getMemory, saveMemory } from './memories.js';

// A draft holds `memory` and the `initialMemory` that it started from. There is one per edited
// memory, one per milestone being recorded, and one per child for any other new memory.

/**
 * Returns the stored draft, or a new one. `target` is `{ memoryId }` to edit a memory, and otherwise
 * `{ childId, milestoneId, title }`, where only `childId` is required.
 */
export async function openDraft(context, target) {
  const draft = target.memoryId
    ? await createEditDraft(context, target.memoryId)
    : await createNewDraft(context, target);
  const storedDraft = await selectDraft(context.database, draft.id);
  if (!storedDraft || !hasDraftChanges(storedDraft)) return { ...draft, target, captureDates: [] };
  if (!draft.isNew) return rebaseDraft(storedDraft, draft.memory);
  return draft.isChildShared && !storedDraft.isChildShared ? markPrivate(storedDraft) : storedDraft;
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

/**
 * Until the user chooses a date, it follows the first valid capture date of `media`. Each of
 * `draft.captureDates` is `{ itemId, date, isValid }`.
 */
export function setDraftMedia(draft, media) {
  if (draft.isDateChosen) return { ...draft, memory: { ...draft.memory, media } };
  const candidates = draft.captureDates.filter(({ itemId }) =>
    media.some(({ id }) => id === itemId),
  );
  const proposedDate = candidates.find(({ isValid }) => isValid)?.date;
  return {
    ...draft,
    memory: { ...draft.memory, media, date: proposedDate ?? draft.initialMemory.date },
    rejectedCaptureDate: proposedDate ? null : candidates[0]?.date,
  };
}

export async function saveDraft(context, draft) {
  await context.database.runTransaction((transaction) => upsertDraft(transaction, draft));
  // Only a stored draft protects its files, so they stay reserved after a failed save.
  endReservations(context, listMediaPaths(draft.memory.media));
}

export async function discardDraft(context, draft) {
  await context.database.runTransaction((transaction) => deleteDraftRow(transaction, draft.id));
  await releaseMediaPaths(context, listMediaPaths(draft.memory.media));
}

/**
 * The draft of a purged or hidden memory would keep its text and files forever. Call this only at
 * startup: an open Composer needs those files to save the edit as a private copy. It also deletes the
 * files of every operation that the previous process did not finish.
 */
export async function discardOrphanedDrafts(context) {
  await context.database.runTransaction(deleteOrphanedDraftRows);
  await deleteReleasedFiles(context);
}

/** Saves the draft's memory and deletes the draft in one transaction. Returns the memory. */
export async function commitDraft(context, draft) {
  const memory = await runInTransaction(context, async (transactionContext) => {
    await deleteDraftRow(transactionContext.database, draft.id);
    return saveMemory(transactionContext, draft.memory, draft.isNew ? null : draft.initialMemory);
  });
  await releaseMediaPaths(context, listMediaPaths(draft.memory.media));
  return memory;
}

async function createNewDraft(context, { childId, milestoneId = null, title = '' }) {
  const child = await authorizeChild(context, childId, 'child.contribute');
  const kind = milestoneId ? 'milestone' : 'photo';
  const memory = buildMemory(context, { childId, kind, milestoneId, title });
  return {
    id: milestoneId ? `${childId}:${milestoneId}` : childId,
    childId,
    isNew: true,
    initialMemory: memory,
    memory,
    isDateChosen: false,
    isChildShared: child.sharedCloud,
  };
}

async function createEditDraft(context, memoryId) {
  const memory = await getMemory(context, memoryId);
  await assertMemoryEditable(context, memory);
  const { id, childId } = memory;
  return { id, childId, isNew: false, initialMemory: memory, memory, isDateChosen: true };
}

/** Applies what changed since the draft was stored. A conflict is left to Save, which keeps both texts. */
function rebaseDraft(draft, savedMemory) {
  const { data: memory, conflictCopy } = mergeMemory({
    base: draft.initialMemory,
    local: draft.memory,
    remote: savedMemory,
  });
  return conflictCopy ? draft : { ...draft, initialMemory: savedMemory, memory };
}

/** The first invite's choice covered only saved memories, and this draft was written for nobody else. */
function markPrivate(draft) {
  const memory = { ...draft.memory, isPrivate: true };
  return { ...draft, memory, isChildShared: true, predatesSharing: true };
}
