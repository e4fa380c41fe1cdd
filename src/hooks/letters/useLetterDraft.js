import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  discardLetterDraft,
  hasLetterText,
  openLetterDraft,
  saveLetterDraft,
} from '../../services/letters/drafts.js';
import { lockLetter, validateLetterDraft } from '../../services/letters/letters.js';
import { showSnackbar } from '../../store/snackbar.js';
import { getErrorMessage, logUnexpectedError } from '../../utils/errors.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Loads the draft once. The query cache drops it when the form closes. */
export function useInitialLetterDraft(childId) {
  return useLocalQuery({
    queryKey: ['letterDraft', childId],
    tables: [],
    queryFn: (context) => openLetterDraft(context, childId),
  });
}

export function useDiscardLetterDraft() {
  return useServiceMutation(discardLetterDraft);
}

/** Holds the letter being written, and stores it encrypted after every change. */
export function useLetterEditor(initialDraft) {
  const context = useServiceContext();
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialDraft);
  // Keeps the writes in order, so that a late save cannot bring back a locked letter's draft.
  const [enqueueWrite] = useState(() => pLimit(1));
  const isClosedRef = useRef(false);
  const latestDraftRef = useRef(initialDraft);

  function closeDraft(service) {
    return enqueueWrite(async () => {
      const result = await service(context, draft);
      isClosedRef.current = true;
      return result;
    });
  }

  // The mutation cache holds variables and results, so the text is neither.
  const validateMutation = useServiceMutation(() =>
    validateLetterDraft(context, draft).then(() => null),
  );
  const lockMutation = useServiceMutation(() => closeDraft(lockLetter));
  const discardMutation = useServiceMutation(() => closeDraft(discardLetterDraft));

  function updateDraft(changes) {
    validateMutation.clearError();
    lockMutation.clearError();
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    latestDraftRef.current = nextDraft;
    enqueueWrite(async () => {
      // The secure store can be slower than typing, so the queue skips superseded drafts.
      if (nextDraft === latestDraftRef.current && !isClosedRef.current) {
        await saveLetterDraft(context, nextDraft);
      }
    }).catch((error) => {
      logUnexpectedError(context, error);
      showSnackbar(getErrorMessage(t, error));
    });
  }

  const announceKeptDraft = useEffectEvent(() => {
    if (!isClosedRef.current && hasLetterText(draft)) showSnackbar(t('composer.draftKept'));
  });
  useEffect(() => () => announceKeptDraft(), []);

  return {
    draft,
    hasText: hasLetterText(draft),
    isResumed: hasLetterText(initialDraft),
    getFieldError: (field) =>
      validateMutation.getFieldError(field) ?? lockMutation.getFieldError(field),
    updateDraft,
    validateMutation,
    lockMutation,
    discardMutation,
  };
}
