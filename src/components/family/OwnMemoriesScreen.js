import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOwnMemories } from '../../hooks/family/useMembers.js';
import CardList from '../common/lists/CardList.js';
import Screen from '../common/screens/Screen.js';
import MessageView from '../common/status/MessageView.js';
import Notice from '../common/status/Notice.js';
import QueryView from '../common/status/QueryView.js';
import MemoryCard from '../memories/MemoryCard.js';

/** What the user wrote in a journal whose Timeline they can no longer open. */
export default function OwnMemoriesScreen({ child }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const memoriesQuery = useOwnMemories(child.id);

  const emptyState = (
    <MessageView
      icon="book-outline"
      title={t('ownMemories.emptyTitle')}
      action={{
        label: t('settings.recentlyDeleted'),
        onPress: () => router.navigate('/recently-deleted'),
      }}
    />
  );

  return (
    <Screen title={t('ownMemories.title')}>
      <QueryView query={memoriesQuery}>
        {(memories) => (
          <CardList
            items={memories}
            renderCard={(memory) => <MemoryCard memory={memory} birthDate={child.birthDate} />}
            header={memories.length > 0 && <Notice message={t('ownMemories.explanation')} />}
            footer={memories.length === 0 ? emptyState : null}
            bottomInset={insets.bottom}
          />
        )}
      </QueryView>
    </Screen>
  );
}
