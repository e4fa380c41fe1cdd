import { RETENTION_DAY_COUNT } from '@minnebo/domain/retention.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeletedChildren } from '../../hooks/children/useChildDeletion.js';
import { useChildren } from '../../hooks/children/useChildren.js';
import { useUndeleteMemory } from '../../hooks/memories/useMemories.js';
import { usePurgeMemories } from '../../hooks/useRecentlyDeleted.js';
import { showSnackbar } from '../../store/snackbar.js';
import { listIds } from '../../utils/collections.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import AppList from '../common/lists/AppList.js';
import FooterBar from '../common/screens/FooterBar.js';
import LoadingView from '../common/status/LoadingView.js';
import MessageView from '../common/status/MessageView.js';
import Notice from '../common/status/Notice.js';
import DeletedChildren from './DeletedChildren.js';
import DeletedMemoryCard from './DeletedMemoryCard.js';

export default function DeletedMemoryList({ memories }) {
  const { t } = useTranslation();
  const hasSharedChild = useChildren().some((child) => child.sharedCloud);
  const childrenQuery = useDeletedChildren();
  const undeleteMutation = useUndeleteMemory();
  const purgeMutation = usePurgeMemories();
  const explanation = t('recentlyDeleted.explanation', { dayCount: RETENTION_DAY_COUNT });
  const isHiddenFromFamily = hasSharedChild && !memories.some((memory) => memory.hidingState);

  function undeleteMemory({ id, date }) {
    undeleteMutation.mutate(id, {
      onSuccess: () => showSnackbar(t('recentlyDeleted.undeleted', { date })),
    });
  }

  function renderEmptyState() {
    if (memories.length > 0 || childrenQuery.data?.length > 0) return null;
    if (childrenQuery.isLoading) return <LoadingView />;
    const title = t(
      childrenQuery.isError ? 'recentlyDeleted.noMemoriesTitle' : 'recentlyDeleted.emptyTitle',
    );
    return <MessageView icon="trash-bin-outline" title={title} message={explanation} />;
  }

  return (
    <>
      <AppList
        data={memories}
        renderItem={({ item }) => (
          <DeletedMemoryCard
            memory={item}
            onUndelete={() => undeleteMemory(item)}
            onPurge={() => purgeMutation.mutate([item.id])}
          />
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <DeletedChildren query={childrenQuery} />
            {memories.length > 0 && (
              <Notice
                message={
                  isHiddenFromFamily
                    ? `${explanation} ${t('recentlyDeleted.sharingNote')}`
                    : explanation
                }
              />
            )}
          </View>
        }
        ListFooterComponent={renderEmptyState()}
        ListFooterComponentStyle={styles.footer}
      />
      {memories.length > 1 && (
        <FooterBar>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('recentlyDeleted.purgeAll')}
            isLoading={purgeMutation.isPending}
            onPress={() => purgeMutation.mutate(listIds(memories))}
          />
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  header: { gap: SPACING.md },
  footer: { flexGrow: 1 },
});
