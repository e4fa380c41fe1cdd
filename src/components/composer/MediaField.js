import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { useTranslation } from 'react-i18next';
import Field from '../common/forms/Field.js';
import Notice from '../common/status/Notice.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import VideoLocationNotice from '../media/VideoLocationNotice.js';
import DraftMediaList from './DraftMediaList.js';
import EmptyMediaArea from './EmptyMediaArea.js';
import { listMediaSources } from './mediaSources.js';
import VideoRecorder from './VideoRecorder.js';
import VoiceRecorder from './VoiceRecorder.js';

export default function MediaField({ child, editor, draftMedia }) {
  const { t } = useTranslation();
  const { memory } = editor.draft;
  const { pendingMutation, recorderType, closeRecorder } = draftMedia;
  const [mainSource] = listMediaSources(memory, draftMedia);
  if (!mainSource && memory.media.length === 0) return null;

  // The footer can start a recording or a pick while this is off screen. `isExpanded` scrolls to it.
  function renderInput() {
    if (recorderType === 'audio') {
      return (
        <Field isExpanded>
          <VoiceRecorder onFinish={closeRecorder} />
        </Field>
      );
    }
    if (pendingMutation) {
      return (
        <Field isExpanded>
          <ProgressPanel label={t('composer.addingMedia')} mutation={pendingMutation} />
        </Field>
      );
    }
    return memory.media.length === 0 && <EmptyMediaArea source={mainSource} />;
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
