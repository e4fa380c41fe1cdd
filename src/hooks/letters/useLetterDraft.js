import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  discardLetterDraft,
  hasLetterText,
  openLetterDraft,
  saveLetterDraft,
} from '../../services/letters/drafts.js';
import { lockLetter, validateLetterDraft } from '../../services/letters/letters.js';
import { requireConfirmation, requireDeletionConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { useAutosave, useKeptDraftNotice } from '../common/useAutosave.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Loads the draft once. The query cache drops it when the form closes. */
export function useInitialLetterDraft(childId) {
  return useLocalQuery(['letterDraft', childId], openLetterDraft);
}

export function useDiscardLetterDraft() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, draft) => {
    await confirmDiscard(t, t('common.cancel'));
    await discardLetterDraft(context, draft);
  });
}

/** `useAutosave` for a letter. Locking or discarding it closes the form. */
export function useLetterEditor(initialDraft) {
  const { t } = useTranslation();
  const autosave = useAutosave(initialDraft, saveLetterDraft);
  const { draft, closeDraft } = autosave;
  const hasText = hasLetterText(draft);
  const { allowNavigation, closeForm } = useDiscardGuard(hasText && autosave.hasWriteFailed);
  useKeptDraftNotice(autosave, hasText);

  // The mutation cache keeps variables and results, so neither may contain the letter's text.
  const lockMutation = useServiceMutation(async (context) => {
    await validateLetterDraft(context, draft);
    await requireConfirmation({
      icon: 'lock-closed-outline',
      title: t('letters.lockTitle', { date: draft.unlockDate }),
      message: t('letters.lockMessage'),
      confirmLabel: t('letters.lockConfirm'),
      cancelLabel: t('letters.continueDraft'),
    });
    return closeDraft(lockLetter);
  });
  const discardMutation = useServiceMutation(async () => {
    await confirmDiscard(t, t('letters.continueDraft'));
    await closeDraft(discardLetterDraft);
  });

  function closeAfterLock({ isCodeConfirmed }) {
    if (isCodeConfirmed) {
      showSnackbar(t('letters.lockedUntil', { date: draft.unlockDate }));
      closeForm();
    } else {
      allowNavigation();
      router.replace('/letter/recovery-code?reason=locked');
    }
  }

  return {
    draft,
    hasText,
    isResumed: hasLetterText(initialDraft),
    isLocking: lockMutation.isSubmitted,
    getFieldError: lockMutation.getFieldError,
    updateDraft(changes) {
      lockMutation.clearError();
      autosave.setDraft({ ...autosave.getDraft(), ...changes });
    },
    lockAndClose: () => lockMutation.mutate(undefined, { onSuccess: closeAfterLock }),
    discardAndClose: () => discardMutation.mutate(undefined, { onSuccess: closeForm }),
  };
}

function confirmDiscard(t, cancelLabel) {
  return requireDeletionConfirmation({
    title: t('composer.discardTitle'),
    message: t('letters.discardMessage'),
    confirmLabel: t('composer.discardDraft'),
    cancelLabel,
  });
}
