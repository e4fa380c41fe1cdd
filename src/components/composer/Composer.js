import { useTranslation } from 'react-i18next';
import { useComposerExit } from '../../hooks/composer/useComposerExit.js';
import { useDraftEditor } from '../../hooks/composer/useDraft.js';
import { useDraftMedia } from '../../hooks/composer/useDraftMedia.js';
import ChildScreen from '../children/ChildScreen.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/controls/IconButton.js';
import FormScreen from '../common/forms/FormScreen.js';
import ComposerFooter from './ComposerFooter.js';
import KindSelector from './KindSelector.js';
import MediaField from './MediaField.js';
import MemoryFields from './MemoryFields.js';
import OtherDrafts from './OtherDrafts.js';
import ResumedDraftNotice from './ResumedDraftNotice.js';

export default function Composer({ initialDraft }) {
  const { t } = useTranslation();
  const editor = useDraftEditor(initialDraft);
  const draftMedia = useDraftMedia(editor);
  const { saveAndClose, discardAndClose } = useComposerExit(editor, draftMedia);
  const { draft } = editor;

  const discardButton = editor.hasChanges && !draftMedia.isAddingMedia && (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={t('common.discard')}
      onPress={discardAndClose}
    />
  );

  return (
    <ChildScreen childId={draft.childId}>
      {(child) => (
        <FormScreen
          title={t(draft.isNew ? 'composer.newTitle' : 'composer.editTitle', {
            context: draft.memory.kind,
          })}
          headerAction={discardButton}
          footer={
            <ComposerFooter
              child={child}
              editor={editor}
              draftMedia={draftMedia}
              onSave={saveAndClose}
            />
          }
        >
          {draft.isResumed && <ResumedDraftNotice editor={editor} />}
          {draft.isNew && <OtherDrafts draft={draft} />}
          {draft.isNew && draft.memory.questionKey && (
            <AppText role="heading" variant="heading">
              {draft.initialMemory.title}
            </AppText>
          )}
          {draft.memory.kind !== 'milestone' && (
            <KindSelector child={child} editor={editor} isLocked={draftMedia.isAddingMedia} />
          )}
          <MediaField child={child} editor={editor} draftMedia={draftMedia} />
          <MemoryFields child={child} editor={editor} />
        </FormScreen>
      )}
    </ChildScreen>
  );
}
