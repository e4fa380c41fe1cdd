import { filterMediaForKind } from '@minnebo/domain/memory.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  commitDraft,
  discardDraft,
  discardOrphanedDrafts,
  hasDraftChanges,
  openDraft,
  saveDraft,
  setDraftDate,
  setDraftMedia,
} from '../services/drafts.js';
import { showSnackbar } from '../store/snackbar.js';
import { getErrorMessage, logUnexpectedError } from '../utils/errors.js';
import { useAuthorLossConfirmation } from './useAuthorLossConfirmation.js';
import { useJournal } from './useJournal.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useServiceMutation } from './useServiceMutation.js';
import { useStartupTask } from './useStartupTask.js';

/** Loads the draft once. From then on `useDraftEditor` owns it. */
export function useInitialDraft(target) {
  return useLocalQuery({
    queryKey: ['draft', target],
    tables: [],
    queryFn: (context) => openDraft(context, target),
  });
}

/** Holds the draft being edited, and stores it after every change. */
export function useDraftEditor(initialDraft) {
  const { t } = useTranslation();
  const context = useJournal();
  const confirmAuthorLoss = useAuthorLossConfirmation('hide');
  const [draft, setDraft] = useState(initialDraft);
  // Imports and title suggestions finish later, and must change the newest draft.
  const draftRef = useRef(initialDraft);
  // False once the draft is saved, discarded or left. A late change would store it again.
  const isOpenRef = useRef(true);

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

  function updateDraft(getNextDraft) {
    if (!isOpenRef.current) return;
    saveMutation.clearError();
    draftRef.current = getNextDraft(draftRef.current);
    setDraft(draftRef.current);
    saveDraft(context, draftRef.current).catch((error) => {
      logUnexpectedError(context, error);
      showSnackbar(getErrorMessage(t, error));
    });
  }

  function updateMemory(changes) {
    updateDraft((current) => ({ ...current, memory: { ...current.memory, ...changes } }));
  }

  function updateMedia(getNextMedia) {
    updateDraft((current) => setDraftMedia(current, getNextMedia(current.memory.media)));
  }

  const announceKeptDraft = useEffectEvent(() => {
    if (isOpenRef.current && hasDraftChanges(draftRef.current)) {
      showSnackbar(t('composer.draftKept'));
    }
  });

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      announceKeptDraft();
      isOpenRef.current = false;
    };
  }, []);

  return {
    draft,
    hasChanges: hasDraftChanges(draft),
    isRestored: hasDraftChanges(initialDraft),
    getDraft: () => draftRef.current,
    updateDraft,
    updateMemory,
    removeMediaItem: (itemId) => updateMedia((media) => media.filter(({ id }) => id !== itemId)),
    changeKind(kind) {
      updateMedia((media) => filterMediaForKind(media, kind));
      updateMemory({ kind });
    },
    chooseDate: (date) => updateDraft((current) => setDraftDate(current, date)),
    saveMutation,
    discardMutation,
  };
}

export function useOrphanedDraftCleanup() {
  useStartupTask(discardOrphanedDrafts);
}
