import { isUsableCaptureDate } from '@minnebo/domain/media/captureDate.js';
import { filterMediaForKind, selectKindForMedia } from '@minnebo/domain/memory.js';
import { hasSameContent, mergeMemory } from '@minnebo/domain/records/memory.js';
import { selectChildren } from '../../database/children.js';
import {
  deleteDraftRow,
  deleteOrphanedDraftRows,
  selectDraft,
  selectNewDrafts,
  upsertDraft,
} from '../../database/drafts.js';
import { listIds } from '../../utils/collections.js';
import { assertMemoryEditable, authorizeChild, isChildActionAllowed } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import {
  deleteReleasedFiles,
  endReservations,
  listMediaPaths,
  releaseMediaPaths,
} from '../media/files.js';
import { buildMemory, getMemory, saveMemory } from '../memories.js';
import { getAnswerFields } from '../questions.js';
import { updateSettings } from '../settings.js';
import { saveLinkedMemories } from '../siblings/transfers.js';

// A draft holds `memory` and the `initialMemory` that it started from. An edited memory has one
// draft, and a child has any number of drafts of new memories. Those can have `siblingIds`.

/**
 * Returns a stored draft, or a new one. `target` is one of:
 * - `{ memoryId }`: the edit of that memory.
 * - `{ childId }`: the child's latest draft that is not deferred.
 * - `{ childId, milestoneId, title }`: the draft that records that milestone.
 * - `{ childId, questionKey, title }`: the draft that answers that question.
 * - `{ childId, draftId }`: that draft.
 * - `{ childId, isBlank }`: always a new draft.
 */
export function openDraft(context, target) {
  return target.memoryId ? openEditDraft(context, target.memoryId) : openNewDraft(context, target);
}

/** Returns the child's drafts of new memories that have content, also for a deleted milestone. */
export async function listDrafts({ database }, childId) {
  return (await selectNewDrafts(database, childId)).filter(hasDraftChanges);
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

/** Sets `initialMemory.date`, the default date of a new memory, to `today`. */
export function restartDraft(draft, today) {
  const initialMemory = { ...draft.initialMemory, date: today };
  return proposeDate({ ...draft, initialMemory, isResumed: false });
}

/** Sets `memory.kind` to `chosenKind` if that allows `media`, and otherwise to a kind that does. */
export function setDraftMedia(draft, media) {
  const chosenKind = draft.chosenKind ?? draft.memory.kind;
  const kind = selectKindForMedia(chosenKind, media);
  return proposeDate({ ...draft, chosenKind, memory: { ...draft.memory, kind, media } });
}

export function setDraftKind(draft, chosenKind) {
  return setDraftMedia(
    { ...draft, chosenKind },
    filterMediaForKind(draft.memory.media, chosenKind),
  );
}

/** Returns those of `children` that get a linked memory. A deleted or read-only one is left out. */
export function listDraftSiblings({ childId, siblingIds = [] }, children) {
  return children
    .filter(({ id }) => id !== childId && siblingIds.includes(id))
    .filter((child) => isChildActionAllowed(child, 'child.contribute'));
}

export function setDraftSiblings(draft, child, siblings) {
  return { ...draft, siblingIds: listIds(siblings), isChildShared: isAnyShared(child, siblings) };
}

/** Moves the draft of a new memory to another child. Clears `siblingIds`, and keeps `isPrivate`. */
export function setDraftChild(draft, { id: childId, birthDate, sharedCloud }, today) {
  return proposeDate({
    ...draft,
    childId,
    siblingIds: [],
    isChildShared: sharedCloud,
    initialMemory: { ...draft.initialMemory, childId },
    memory: { ...draft.memory, childId },
    captureDates: draft.captureDates.map((capture) => ({
      ...capture,
      isValid: isUsableCaptureDate(capture.date, { birthDate, today }),
    })),
  });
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

/** Saves and returns the draft's memory, deletes the draft, and selects a new memory's child. */
export async function commitDraft(context, draft) {
  const memory = await runInTransaction(context, async (transactionContext) => {
    await deleteDraftRow(transactionContext.database, draft.id);
    if (!draft.isNew) return saveMemory(transactionContext, draft.memory, draft.initialMemory);
    await updateSettings(transactionContext, { selectedChildId: draft.childId });
    const siblings = listDraftSiblings(draft, await selectChildren(transactionContext.database));
    return saveLinkedMemories(transactionContext, draft.memory, listIds(siblings));
  });
  await releaseMediaPaths(context, listMediaPaths(draft.memory.media));
  return memory;
}

async function openNewDraft(context, target) {
  const child = await authorizeChild(context, target.childId, 'child.contribute');
  const drafts = await selectNewDrafts(context.database, child.id);
  const storedDraft = drafts.find(
    (draft) => hasDraftChanges(draft) && matchesTarget(draft, target),
  );
  if (storedDraft) {
    const draft = { ...storedDraft, isResumed: true, isDeferred: false };
    const siblings = listDraftSiblings(draft, await selectChildren(context.database));
    return isAnyShared(child, siblings) && !draft.isChildShared ? markPrivate(draft) : draft;
  }

  const { childId, milestoneId = null, questionKey, title = '' } = target;
  const kind = milestoneId ? 'milestone' : 'photo';
  const answerFields = questionKey && getAnswerFields(questionKey);
  const memory = buildMemory(context, { childId, kind, milestoneId, title, ...answerFields });
  // Reusing the ID of an empty draft keeps empty rows from accumulating.
  const { id } = drafts.find((draft) => !hasDraftChanges(draft)) ?? memory;
  return { ...buildDraft(memory, { isNew: true }), id, isChildShared: child.sharedCloud };
}

function isAnyShared(child, siblings) {
  return [child, ...siblings].some(({ sharedCloud }) => sharedCloud);
}

function matchesTarget(draft, { draftId, milestoneId = null, questionKey, isBlank }) {
  if (draftId) return draft.id === draftId;
  if (isBlank || draft.isDeferred) return false;
  return draft.memory.milestoneId === milestoneId && draft.memory.questionKey === questionKey;
}

async function openEditDraft(context, memoryId) {
  const memory = await getMemory(context, memoryId);
  await assertMemoryEditable(context, memory);
  const storedDraft = await selectDraft(context.database, memoryId);
  if (!storedDraft || !hasDraftChanges(storedDraft)) return buildDraft(memory, { isNew: false });
  return rebaseDraft({ ...storedDraft, isResumed: true }, memory);
}

function buildDraft(memory, { isNew }) {
  const { id, childId } = memory;
  return {
    id,
    childId,
    isNew,
    initialMemory: memory,
    memory,
    isDateChosen: !isNew,
    captureDates: [],
  };
}

/**
 * Unless `isDateChosen`, sets `memory.date` to the first valid capture date of its media. Each of
 * `draft.captureDates` is `{ itemId, date, isValid }`.
 */
function proposeDate(draft) {
  if (draft.isDateChosen) return draft;
  const candidates = draft.captureDates.filter(({ itemId }) =>
    draft.memory.media.some(({ id }) => id === itemId),
  );
  const proposedDate = candidates.find(({ isValid }) => isValid)?.date;
  return {
    ...draft,
    memory: { ...draft.memory, date: proposedDate ?? draft.initialMemory.date },
    rejectedCaptureDate: proposedDate ? null : candidates[0]?.date,
  };
}

/** Merges `savedMemory` into `draft`, except after a conflict, which `saveMemory` resolves. */
function rebaseDraft(draft, savedMemory) {
  const { data: memory, conflictCopy } = mergeMemory({
    base: draft.initialMemory,
    local: draft.memory,
    remote: savedMemory,
  });
  return conflictCopy ? draft : { ...draft, initialMemory: savedMemory, memory };
}

/**
 * For a `draft` stored while `isChildShared` was false, when the Composer had no private toggle.
 * The first invite's `earlierVisibility` applies only to saved memories.
 */
function markPrivate(draft) {
  const memory = { ...draft.memory, isPrivate: true };
  return { ...draft, memory, isChildShared: true, predatesSharing: true };
}
