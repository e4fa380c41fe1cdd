import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { resetTimelineQuery, updateTimelineQuery } from '../../store/timelineQuery.js';
import { openComposer } from '../../utils/navigation.js';
import Button from '../common/controls/Button.js';
import MessageView from '../common/status/MessageView.js';

export default function EmptyTimeline({ child, query }) {
  const { t } = useTranslation();
  const { filter, range, searchText } = query;
  const { name } = child;
  const isFiltered = filter !== 'all' || range !== null;

  if (searchText !== '') {
    return (
      <MessageView
        icon="search-outline"
        title={t('timeline.noMatchTitle')}
        message={t(isFiltered ? 'timeline.noMatchFiltered' : 'timeline.noMatchMessage')}
        action={
          isFiltered && {
            variant: 'secondary',
            label: t('timeline.searchAll'),
            onPress: () => updateTimelineQuery({ filter: 'all', ageInYears: null }),
          }
        }
      />
    );
  }
  if (isFiltered) {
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
