import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday } from '../../services/common/time.js';
import {
  commitDraft,
  discardDraft,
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
import { showSnackbar } from '../../store/snackbar.js';
import { getErrorMessage, logUnexpectedError } from '../../utils/errors.js';
import { useChildren } from '../children/useChildren.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useStartupTask } from '../common/useStartupTask.js';
import { useAuthorLossConfirmation } from '../memories/useAuthorLossConfirmation.js';
import { useLinkedChildren } from '../siblings/useLinkedMemories.js';

/** Loads the draft once. From then on `useDraftEditor` owns it. */
export function useInitialDraft(target) {
  return useLocalQuery({
    queryKey: ['draft', target],
    tables: [],
    queryFn: (context) => openDraft(context, target),
  });
}

/** Returns the child's drafts other than `draft`. They cannot change while `draft` is open. */
export function useOtherDrafts({ id, childId }) {
  const { data: drafts = [] } = useLocalQuery({
    queryKey: ['otherDrafts', childId, id],
    tables: [],
    queryFn: (context) => listDrafts(context, childId),
  });
  return drafts.filter((draft) => draft.id !== id);
}

/** Returns the other children that saving `draft` writes to. */
export function useDraftSiblings(draft) {
  const children = useChildren();
  const linkedChildren = useLinkedChildren(draft.initialMemory);
  return draft.isNew ? listDraftSiblings(draft, children) : linkedChildren;
}

/** Holds the draft being edited, and stores it after every change. */
export function useDraftEditor(initialDraft) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const confirmAuthorLoss = useAuthorLossConfirmation('hide');
  const [draft, setDraft] = useState(initialDraft);
  // Imports and title suggestions finish later, and must change the newest draft.
  const draftRef = useRef(initialDraft);
  // False once the draft is saved, discarded or left. A late change would store it again.
  const isOpenRef = useRef(true);
  // Resolves to whether the newest draft was stored.
  const lastWriteRef = useRef(Promise.resolve(true));
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function closeDraft(service) {
    isOpenRef.current = false;
    try {
      return await service(context, draftRef.current);
    } catch (error) {
      isOpenRef.current = true;
      throw error;
    }
  }

  const saveMutation = useServiceMutation(async () => {
    const { isNew, initialMemory, memory } = draftRef.current;
    if (!isNew && memory.isPrivate) await confirmAuthorLoss(initialMemory);
    return closeDraft(commitDraft);
  });
  const discardMutation = useServiceMutation(() => closeDraft(discardDraft));

  async function storeDraft(nextDraft) {
    try {
      await saveDraft(context, nextDraft);
      setHasWriteFailed(false);
      return true;
    } catch (error) {
      setHasWriteFailed(true);
      logUnexpectedError(context, error);
      showSnackbar(getErrorMessage(t, error));
      return false;
    }
  }

  function updateDraft(getNextDraft) {
    if (!isOpenRef.current) return;
    saveMutation.clearError();
    const nextDraft = getNextDraft(draftRef.current);
    // A new memory begins with its first content, and again after all of it is erased.
    const isBeginning = nextDraft.isNew && ![draftRef.current, nextDraft].every(hasDraftChanges);
    draftRef.current = isBeginning ? restartDraft(nextDraft, getToday(context)) : nextDraft;
    setDraft(draftRef.current);
    lastWriteRef.current = storeDraft(draftRef.current);
  }

  function updateMemory(changes) {
    updateDraft((current) => ({ ...current, memory: { ...current.memory, ...changes } }));
  }

  function removeMediaItem(itemId) {
    const media = draftRef.current.memory.media.filter(({ id }) => id !== itemId);
    updateDraft((current) => setDraftMedia(current, media));
  }

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  const hasChanges = hasDraftChanges(draft);
  return {
    draft,
    hasChanges,
    hasUnstoredChanges: hasChanges && hasWriteFailed,
    getDraft: () => draftRef.current,
    waitForLastWrite: () => lastWriteRef.current,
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
    discardMutation,
  };
}

export function useOrphanedDraftCleanup() {
  useStartupTask(discardOrphanedDrafts);
}
