import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNews } from '../../hooks/useNews.js';
import CardList from '../common/lists/CardList.js';
import Screen from '../common/screens/Screen.js';
import MessageView from '../common/status/MessageView.js';
import QueryView from '../common/status/QueryView.js';
import MemoryCard from '../memories/MemoryCard.js';
import RecapCard from '../recaps/RecapCard.js';
import CommentCard from './CommentCard.js';

export default function NewsScreen({ child }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const newsQuery = useNews(child.id);
  const emptyState = (
    <MessageView
      icon="sparkles-outline"
      title={t('news.emptyTitle')}
      message={t('news.emptyMessage')}
    />
  );

  function renderCard({ type, record }) {
    if (type === 'comment') return <CommentCard comment={record} />;
    if (type === 'recap') return <RecapCard child={child} recap={record} />;
    return <MemoryCard memory={record} birthDate={child.birthDate} />;
  }

  return (
    <Screen title={t('news.title')}>
      <QueryView query={newsQuery}>
        {(items) => (
          <CardList
            items={items}
            renderCard={renderCard}
            footer={items.length === 0 ? emptyState : null}
            bottomInset={insets.bottom}
          />
        )}
      </QueryView>
    </Screen>
  );
}
