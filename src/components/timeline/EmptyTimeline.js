import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { resetTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { openComposer } from '../../utils/navigation.js';
import Button from '../common/Button.js';
import MessageView from '../common/MessageView.js';

export default function EmptyTimeline({ child }) {
  const { t } = useTranslation();
  const { filter } = useTimelineQueryStore();
  const { name } = child;

  if (filter !== 'all') {
    return (
      <MessageView
        icon="funnel-outline"
        title={t(`timeline.emptyFilter.${filter}`)}
        action={{ variant: 'secondary', label: t('timeline.showAll'), onPress: resetTimelineQuery }}
      />
    );
  }
  if (!child.canAddMemory) {
    return (
      <MessageView
        icon="images-outline"
        title={t('timeline.emptyViewerTitle')}
        message={t('timeline.emptyViewerMessage', { name })}
      />
    );
  }
  return (
    <MessageView
      icon="sparkles-outline"
      title={t('timeline.emptyTitle')}
      message={t('timeline.emptyMessage', { name })}
      action={{
        icon: 'add',
        label: t('common.add'),
        onPress: () => openComposer({ childId: child.id }),
      }}
    >
      <Button
        variant="text"
        label={t('timeline.importPhotos')}
        onPress={() => router.navigate('/photo-import')}
      />
    </MessageView>
  );
}
