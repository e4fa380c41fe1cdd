import { isLetterUnread } from '@minnebo/domain/letters/letter.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasLetterText, openLetterDraft } from '../../services/letters/drafts.js';
import {
  confirmRecoveryCode,
  countKeylessLetters,
  deleteReleasedLetterKeys,
  getRecoveryCode,
  recoverLetterKeys,
  rewrapLetterKeys,
} from '../../services/letters/keys.js';
import {
  deleteLetter,
  getLetter,
  listLetters,
  markLetterRead,
} from '../../services/letters/letters.js';
import { requireDeletionConfirmation } from '../../store/dialog.js';
import { runInBackground } from '../../utils/errors.js';
import { navigateBack } from '../../utils/navigation.js';
import { useCommitEffect } from '../common/useCommitEffect.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useStartupTask } from '../common/useStartupTask.js';
import { useToday } from '../common/useToday.js';

// Today's date is part of these two keys, so a letter unlocks at midnight on an open screen.

export function useLetters(childId) {
  return useLocalQuery(['letters', childId, useToday()], listLetters, { tables: ['letters'] });
}

export function useLetter(id) {
  return useLocalQuery(['letter', id, useToday()], getLetter, { tables: ['letters', 'children'] });
}

export function useUnreadLetters(childId) {
  return useLetters(childId).data?.filter(isLetterUnread) ?? [];
}

export function useMarkLetterRead(id) {
  const context = useServiceContext();
  useEffect(() => runInBackground(context, () => markLetterRead(context, id)), [context, id]);
}

export function useHasLetterDraft(childId) {
  const { data, error } = useLocalQuery(
    ['hasLetterDraft', childId],
    async (context) => hasLetterText(await openLetterDraft(context, childId)),
    { tables: ['letters', 'letter_drafts'] },
  );
  return data || error?.code === 'draft_unreadable';
}

export function useDeleteLetter() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, id) => {
    await requireDeletionConfirmation({
      title: t('letters.deleteTitle'),
      message: t('letters.deleteMessage'),
      confirmLabel: t('letters.deleteConfirm'),
    });
    await deleteLetter(context, id);
    navigateBack();
  });
}

export function useRecoveryState() {
  // The shown code must also open the letters that a backup has added.
  useStartupTask(rewrapLetterKeys);
  return useLocalQuery(
    ['letterRecovery'],
    async (context) => ({
      code: await getRecoveryCode(context),
      keylessLetterCount: await countKeylessLetters(context),
    }),
    { tables: ['letters', 'children'] },
  );
}

export function useConfirmRecoveryCode() {
  return useServiceMutation(confirmRecoveryCode, { onSuccess: navigateBack });
}

export function useShareText() {
  return useServiceMutation(({ sharing }, text) => sharing.shareText(text));
}

export function useRecoverLetters() {
  return useServiceMutation(recoverLetterKeys);
}

/** Deletes the keys of letters that sync or a child's deletion has removed. */
export function useLetterKeyCleanup() {
  const context = useServiceContext();
  useStartupTask(deleteReleasedLetterKeys);
  useCommitEffect({ tables: ['letters', 'children'] }, () =>
    runInBackground(context, deleteReleasedLetterKeys),
  );
}
