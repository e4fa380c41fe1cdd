import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useDraftEditor } from '../../hooks/useDraft.js';
import { useDraftMedia } from '../../hooks/useDraftMedia.js';
import { showDialog } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { navigateBack } from '../../utils/navigation.js';
import Button from '../common/Button.js';
import FormScreen from '../common/FormScreen.js';
import IconButton from '../common/IconButton.js';
import KindSelector from './KindSelector.js';
import MediaField from './MediaField.js';
import MemoryFields from './MemoryFields.js';
import RestoredDraftNotice from './RestoredDraftNotice.js';

export default function Composer({ child, initialDraft }) {
  const { t } = useTranslation();
  const editor = useDraftEditor(initialDraft);
  const draftMedia = useDraftMedia(editor);
  const { draft, saveMutation, discardMutation } = editor;
  // Leaving or saving now would drop a recording or a file that is not in the draft yet.
  const isAddingMedia = draftMedia.recorderType !== null || draftMedia.pendingMutation !== null;
  usePreventRemove(isAddingMedia, () => showSnackbar(t('composer.mediaInProgress')));

  function closeAfterSave({ date }) {
    // A filter could hide the new memory, which would look like a failed save.
    if (draft.isNew) resetTimelineQuery();
    showSnackbar(draft.isNew ? t('composer.savedOn', { date }) : t('composer.changesSaved'));
    navigateBack();
  }

  async function confirmDiscard() {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      title: t('composer.discardTitle'),
      message: t('composer.discardMessage'),
      confirmLabel: t('composer.discardDraft'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) discardMutation.mutate(undefined, { onSuccess: navigateBack });
  }

  return (
    <FormScreen
      title={t(draft.isNew ? 'composer.newTitle' : 'composer.editTitle', {
        context: draft.memory.kind,
      })}
      headerAction={
        editor.hasChanges &&
        !isAddingMedia && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('common.discard')}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          disabled={isAddingMedia}
          isLoading={saveMutation.isSubmitted}
          onPress={() => saveMutation.mutate(undefined, { onSuccess: closeAfterSave })}
        />
      }
    >
      {editor.isRestored && <RestoredDraftNotice draft={draft} />}
      {draft.memory.kind !== 'milestone' && (
        <KindSelector child={child} editor={editor} isLocked={isAddingMedia} />
      )}
      <MediaField child={child} editor={editor} draftMedia={draftMedia} />
      <MemoryFields child={child} editor={editor} />
    </FormScreen>
  );
}
