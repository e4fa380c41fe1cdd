import { listAddableMediaTypes } from '@minnebo/domain/memory.js';
import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useTranslation } from 'react-i18next';
import Field from '../common/Field.js';
import Notice from '../common/Notice.js';
import ProgressPanel from '../common/ProgressPanel.js';
import VideoLocationNotice from '../media/VideoLocationNotice.js';
import DraftMediaList from './DraftMediaList.js';
import MediaSourceButtons from './MediaSourceButtons.js';
import VideoRecorder from './VideoRecorder.js';
import VoiceRecorder from './VoiceRecorder.js';

export default function MediaField({ child, editor, draftMedia }) {
  const { t } = useTranslation();
  const { memory } = editor.draft;
  const { pendingMutation, recorderType, closeRecorder } = draftMedia;
  const addableTypes = listAddableMediaTypes(memory);
  if (addableTypes.length === 0 && memory.media.length === 0) return null;

  function renderInput() {
    if (recorderType === 'audio') return <VoiceRecorder onFinish={closeRecorder} />;
    if (pendingMutation) {
      return <ProgressPanel label={t('composer.addingMedia')} mutation={pendingMutation} />;
    }
    return (
      addableTypes.length > 0 && (
        <MediaSourceButtons
          types={addableTypes}
          isCompact={memory.media.length > 0}
          draftMedia={draftMedia}
        />
      )
    );
  }

  return (
    <Field error={editor.saveMutation.getFieldError('media')}>
      <DraftMediaList media={memory.media} onRemove={editor.removeMediaItem} />
      <VideoLocationNotice memory={memory} />
      {draftMedia.hasUnstoredAssets && !pendingMutation && (
        <Notice
          icon="warning-outline"
          color="danger"
          message={t('composer.unstoredMedia')}
          action={{ label: t('common.retry'), onPress: draftMedia.retryImport }}
        />
      )}
      {renderInput()}
      {recorderType === 'video' && (
        <VideoRecorder
          maxDurationSec={PLAN_LIMITS[child.plan].videoDurationSec}
          onFinish={closeRecorder}
        />
      )}
    </Field>
  );
}
