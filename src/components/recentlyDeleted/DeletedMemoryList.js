import { RETENTION_DAY_COUNT } from '@minnebo/domain/retention.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useChildren } from '../../hooks/useChildren.js';
import { useRestoreMemory } from '../../hooks/useMemories.js';
import { usePurgeMemories } from '../../hooks/useRecentlyDeleted.js';
import { showDialog } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { listIds } from '../../utils/collections.js';
import { SPACING } from '../../utils/theme.js';
import AppList from '../common/AppList.js';
import Button from '../common/Button.js';
import FooterBar from '../common/FooterBar.js';
import MessageView from '../common/MessageView.js';
import Notice from '../common/Notice.js';
import DeletedMemoryCard from './DeletedMemoryCard.js';

export default function DeletedMemoryList({ memories }) {
  const { t } = useTranslation();
  const hasSharedChild = useChildren().some((child) => child.sharedCloud);
  const restoreMutation = useRestoreMemory();
  const purgeMutation = usePurgeMemories();
  const explanation = t('recentlyDeleted.explanation', { dayCount: RETENTION_DAY_COUNT });

  function restoreMemory({ id, date }) {
    restoreMutation.mutate(id, {
      onSuccess: () => showSnackbar(t('recentlyDeleted.restored', { date })),
    });
  }

  async function confirmPurge(ids) {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      title: t('recentlyDeleted.purgeTitle', { count: ids.length }),
      message: t('recentlyDeleted.purgeMessage'),
      confirmLabel: t('deletion.submit'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) purgeMutation.mutate(ids);
  }

  if (memories.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <MessageView
          icon="trash-bin-outline"
          title={t('recentlyDeleted.emptyTitle')}
          message={explanation}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <AppList
        data={memories}
        renderItem={({ item }) => (
          <DeletedMemoryCard
            memory={item}
            onRestore={() => restoreMemory(item)}
            onPurge={() => confirmPurge([item.id])}
          />
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Notice
            message={
              hasSharedChild ? `${explanation} ${t('recentlyDeleted.sharingNote')}` : explanation
            }
          />
        }
      />
      {memories.length > 1 && (
        <FooterBar>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('recentlyDeleted.purgeAll')}
            isLoading={purgeMutation.isPending}
            onPress={() => confirmPurge(listIds(memories))}
          />
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  emptyContent: { flexGrow: 1 },
});
