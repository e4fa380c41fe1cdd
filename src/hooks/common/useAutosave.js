import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../store/snackbar.js';
import { getErrorMessage, logUnexpectedError } from '../../utils/errors.js';
import { useServiceContext } from './useServiceContext.js';

/**
 * Holds a draft, and calls `saveDraft(context, draft)` after each `setDraft`. `closeDraft(service)`
 * runs a `service(context, draft)` that deletes the stored draft, and ends the autosave.
 */
export function useAutosave(initialDraft, saveDraft) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [draft, setRenderedDraft] = useState(initialDraft);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // Orders the writes, so that a slow one cannot store a draft again after its deletion.
  const [enqueueWrite] = useState(() => pLimit(1));
  const draftRef = useRef(initialDraft);
  const isMountedRef = useRef(true);
  const isClosedRef = useRef(false);
  // Resolves to false if the write of the newest draft failed.
  const lastWriteRef = useRef(Promise.resolve(true));

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function writeDraft(nextDraft) {
    // A write can be slower than typing, so a superseded draft is skipped.
    if (nextDraft !== draftRef.current) return false;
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

  function setDraft(nextDraft) {
    // An import or a title suggestion can finish after the form has closed.
    if (isClosedRef.current || !isMountedRef.current) return;
    draftRef.current = nextDraft;
    setRenderedDraft(nextDraft);
    lastWriteRef.current = enqueueWrite(writeDraft, nextDraft);
  }

  async function closeDraft(service) {
    isClosedRef.current = true;
    try {
      return await enqueueWrite(service, context, draftRef.current);
    } catch (error) {
      isClosedRef.current = false;
      throw error;
    }
  }

  return {
    draft,
    hasWriteFailed,
    getDraft: () => draftRef.current,
    isDraftKept: async () => !isClosedRef.current && lastWriteRef.current,
    setDraft,
    closeDraft,
  };
}

/** On unmount, tells the user that the draft of `useAutosave` is kept, if `shouldAnnounce`. */
export function useKeptDraftNotice({ isDraftKept }, shouldAnnounce) {
  const { t } = useTranslation();
  const announceKeptDraft = useEffectEvent(async () => {
    if (shouldAnnounce && (await isDraftKept())) showSnackbar(t('composer.draftKept'));
  });
  useEffect(() => () => announceKeptDraft(), []);
}
