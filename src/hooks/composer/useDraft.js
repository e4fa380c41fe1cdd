import { getToday } from '../../services/common/time.js';
import {
  commitDraft,
  discardOrphanedDrafts,
  hasDraftChanges,
  listDrafts,
  listDraftSiblings,
  openDraft,
  restartDraft,
  saveDraft,
  setDraftChild,
  setDraftDate,
  setDraftKind,
  setDraftMedia,
  setDraftSiblings,
} from '../../services/composer/drafts.js';
import { requireConfirmation } from '../../store/dialog.js';
import { useChildren } from '../children/useChildren.js';
import { useAutosave } from '../common/useAutosave.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useStartupTask } from '../common/useStartupTask.js';
import { useAuthorLossConfirmation } from '../memories/useAuthorLossConfirmation.js';
import { useLinkedChildren } from '../siblings/useLinkedMemories.js';

/** Loads the draft once. From then on `useDraftEditor` owns it. */
export function useInitialDraft(target) {
  return useLocalQuery(['draft', target], openDraft);
}

/** Returns the child's drafts other than `draft`. They cannot change while `draft` is open. */
export function useOtherDrafts({ id, childId }) {
  const { data: drafts = [] } = useLocalQuery(['otherDrafts', childId, id], listDrafts);
  return drafts.filter((draft) => draft.id !== id);
}

/** Returns the other children that saving `draft` writes to. */
export function useDraftSiblings(draft) {
  const children = useChildren();
  const linkedChildren = useLinkedChildren(draft.initialMemory);
  return draft.isNew ? listDraftSiblings(draft, children) : linkedChildren;
}

/** `useAutosave` for a memory. `saveMutation` asks first if its variable is a dialog's options. */
export function useDraftEditor(initialDraft) {
  const context = useServiceContext();
  const confirmAuthorLoss = useAuthorLossConfirmation('hide');
  const { setDraft, ...autosave } = useAutosave(initialDraft, saveDraft);
  const { draft, getDraft, closeDraft } = autosave;

  const saveMutation = useServiceMutation(async (_, dialogOptions) => {
    if (dialogOptions) await requireConfirmation(dialogOptions);
    const { isNew, initialMemory, memory } = getDraft();
    if (!isNew && memory.isPrivate) await confirmAuthorLoss(initialMemory);
    return closeDraft(commitDraft);
  });

  function updateDraft(getNextDraft) {
    saveMutation.clearError();
    const nextDraft = getNextDraft(getDraft());
    // The default date of a new memory is the day on which its draft stopped being empty.
    const isStarting = nextDraft.isNew && ![getDraft(), nextDraft].every(hasDraftChanges);
    setDraft(isStarting ? restartDraft(nextDraft, getToday(context)) : nextDraft);
  }

  function updateMemory(changes) {
    updateDraft((current) => ({ ...current, memory: { ...current.memory, ...changes } }));
  }

  function removeMediaItem(itemId) {
    const media = getDraft().memory.media.filter(({ id }) => id !== itemId);
    updateDraft((current) => setDraftMedia(current, media));
  }

  return {
    ...autosave,
    hasChanges: hasDraftChanges(draft),
    updateDraft,
    updateMemory,
    removeMediaItem,
    changeKind: (kind) => updateDraft((current) => setDraftKind(current, kind)),
    changeChild: (child) =>
      updateDraft((current) => setDraftChild(current, child, getToday(context))),
    changeSiblings: (child, siblings) =>
      updateDraft((current) => setDraftSiblings(current, child, siblings)),
    deferDraft: () => updateDraft((current) => ({ ...current, isDeferred: true })),
    chooseDate: (date) => updateDraft((current) => setDraftDate(current, date)),
    saveMutation,
  };
}

export function useOrphanedDraftCleanup() {
  useStartupTask(discardOrphanedDrafts);
}
