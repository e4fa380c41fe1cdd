import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDeleteRemovedChild, useOwnMemoryCounts } from '../../hooks/useMembers.js';
import { showDialog } from '../../store/dialog.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/Button.js';
import MessageView from '../common/MessageView.js';
import QueryView from '../common/QueryView.js';
import SharingNotice from '../timeline/SharingNotice.js';

export default function AccessRemovedView({ child }) {
  const { id, name } = child;
  const { t } = useTranslation();
  const countsQuery = useOwnMemoryCounts(id);
  const deleteMutation = useDeleteRemovedChild();

  async function confirmDeletion(count) {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      title: t('accessRemoved.deleteTitle', { name }),
      message: t('accessRemoved.deleteMessage', { count }),
      confirmLabel: t('accessRemoved.deleteConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <View style={styles.notice}>
        <SharingNotice child={child} />
      </View>
      <QueryView query={countsQuery}>
        {({ memoryCount, deletedMemoryCount }) => (
          <MessageView
            icon="lock-closed-outline"
            title={t('accessRemoved.title')}
            message={t('accessRemoved.message', { name, count: memoryCount })}
          >
            <View style={styles.actions}>
              {memoryCount > 0 && (
                <>
                  <Button
                    label={t('ownMemories.open')}
                    onPress={() => router.navigate(`/memory?childId=${id}`)}
                  />
                  <Button
                    variant="secondary"
                    label={t('accessRemoved.export')}
                    onPress={() => router.navigate(`/export?childId=${id}`)}
                  />
                </>
              )}
              <Button
                variant="secondary"
                label={t('family.join')}
                onPress={() => router.navigate('/join')}
              />
              <Button
                variant="text"
                label={t('accessRemoved.delete')}
                onPress={() => confirmDeletion(memoryCount + deletedMemoryCount)}
              />
            </View>
          </MessageView>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { paddingHorizontal: SPACING.lg },
  actions: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
