import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { discardDraft } from '../../services/composer/drafts.js';
import { requireDeletionConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { revealInTimeline } from '../../store/timelineQuery.js';
import { useKeptDraftNotice } from '../common/useAutosave.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Saves, discards or leaves the draft of `editor`, and asks first if content would be lost. */
export function useComposerExit(editor, { isAddingMedia, hasUnstoredAssets }) {
  const { t } = useTranslation();
  const { draft, hasChanges, hasWriteFailed, saveMutation } = editor;

  /** `action` is `leave` or `save`. */
  function buildLossDialog(action) {
    return {
      icon: 'warning-outline',
      title: t('composer.unstoredTitle', { context: action }),
      message: t(
        hasUnstoredAssets ? 'composer.unstoredFileMessage' : 'composer.unstoredChangeMessage',
      ),
      confirmLabel: t('composer.unstoredConfirm', { context: action }),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
  }

  // Leaving now would drop a recording or a file that is not in the draft yet.
  usePreventRemove(isAddingMedia, () => showSnackbar(t('composer.mediaInProgress')));
  const { closeForm } = useDiscardGuard(
    !isAddingMedia && (hasUnstoredAssets || (hasChanges && hasWriteFailed)),
    buildLossDialog('leave'),
  );
  useKeptDraftNotice(editor, hasChanges && !hasUnstoredAssets);

  const discardMutation = useServiceMutation(async () => {
    await requireDeletionConfirmation({
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('composer.discardDraft'),
      cancelLabel: t('common.keepEditing'),
    });
    await editor.closeDraft(discardDraft);
  });

  function closeAfterSave(memory) {
    if (draft.isNew) revealInTimeline(memory);
    showSnackbar(
      t(draft.isNew ? 'composer.savedOn' : 'composer.changesSaved', { date: memory.date }),
    );
    closeForm();
  }

  return {
    saveAndClose() {
      const dialogOptions = hasUnstoredAssets ? buildLossDialog('save') : null;
      saveMutation.mutate(dialogOptions, { onSuccess: closeAfterSave });
    },
    discardAndClose: () => discardMutation.mutate(undefined, { onSuccess: closeForm }),
  };
}
