import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { revealInTimeline } from '../../store/timelineQuery.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';

/** The ways out of the Composer: Save, Discard and going back. Each asks before anything is lost. */
export function useComposerExit(editor, { isAddingMedia, hasUnstoredAssets }) {
  const { t } = useTranslation();
  const { draft, saveMutation, discardMutation } = editor;
  const isDraftDeletedRef = useRef(false);
  const hasUnstoredContent = hasUnstoredAssets || editor.hasUnstoredChanges;

  /** `action` is `leave` or `save`. */
  function getLossTexts(action) {
    return {
      icon: 'warning-outline',
      title: t('composer.unstoredTitle', { context: action }),
      message: t(
        hasUnstoredAssets ? 'composer.unstoredFileMessage' : 'composer.unstoredChangeMessage',
      ),
      confirmLabel: t('composer.unstoredConfirm', { context: action }),
    };
  }

  // Leaving now would drop a recording or a file that is not in the draft yet.
  usePreventRemove(isAddingMedia, () => showSnackbar(t('composer.mediaInProgress')));
  const { closeForm } = useDiscardGuard(
    hasUnstoredContent && !isAddingMedia,
    getLossTexts('leave'),
  );

  const announceKeptDraft = useEffectEvent(async () => {
    if (isDraftDeletedRef.current || saveMutation.isPending) return;
    if (!editor.hasChanges || hasUnstoredContent) return;
    if (await editor.waitForLastWrite()) showSnackbar(t('composer.draftKept'));
  });
  useEffect(() => () => announceKeptDraft(), []);

  function confirmLoss(texts) {
    return showDialog({ ...texts, cancelLabel: t('common.keepEditing'), isDestructive: true });
  }

  function closeWithoutDraft() {
    isDraftDeletedRef.current = true;
    closeForm();
  }

  function closeAfterSave(memory) {
    if (draft.isNew) revealInTimeline(memory);
    showSnackbar(
      t(draft.isNew ? 'composer.savedOn' : 'composer.changesSaved', { date: memory.date }),
    );
    closeWithoutDraft();
  }

  async function saveAndClose() {
    if (hasUnstoredAssets && !(await confirmLoss(getLossTexts('save')))) return;
    saveMutation.mutate(undefined, { onSuccess: closeAfterSave });
  }

  async function discardAndClose() {
    const isConfirmed = await confirmLoss({
      icon: 'trash-outline',
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('composer.discardDraft'),
    });
    if (isConfirmed) discardMutation.mutate(undefined, { onSuccess: closeWithoutDraft });
  }

  return { saveAndClose, discardAndClose };
}
