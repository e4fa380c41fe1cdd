import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDeleteRemovedChild, useOwnMemoryCounts } from '../../hooks/family/useMembers.js';
import { useOwnTexts } from '../../hooks/family/useOwnTexts.js';
import { useLetters } from '../../hooks/letters/useLetters.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import MessageView from '../common/status/MessageView.js';
import QueryView from '../common/status/QueryView.js';
import { useSharingNotice } from '../timeline/useSharingNotice.js';

export default function AccessRemovedView({ child }) {
  const { id, name } = child;
  const { t } = useTranslation();
  const sharingNotice = useSharingNotice(child);
  const countsQuery = useOwnMemoryCounts(id);
  const letterCount = useLetters(id).data?.length ?? 0;
  const textCount = useOwnTexts(id).data?.length ?? 0;
  const deleteMutation = useDeleteRemovedChild();

  function confirmDeletion(count) {
    const warnings = [t('accessRemoved.deleteMessage', { count })];
    if (letterCount > 0) warnings.push(t('accessRemoved.deleteLetters', { count: letterCount }));
    if (textCount > 0) warnings.push(t('ownTexts.deleteWarning'));
    deleteMutation.mutate({ child, warnings });
  }

  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <View style={styles.notice}>{sharingNotice}</View>
      <QueryView query={countsQuery}>
        {({ memoryCount, deletedMemoryCount }) => (
          <MessageView
            icon="lock-closed-outline"
            title={t('accessRemoved.title')}
            message={t('accessRemoved.message', { name, count: memoryCount })}
          >
            <View style={styles.actions}>
              {memoryCount > 0 && (
                <Button
                  label={t('ownMemories.open')}
                  onPress={() => router.navigate(`/memory?childId=${id}`)}
                />
              )}
              {letterCount > 0 && (
                <Button
                  label={t('accessRemoved.letters')}
                  onPress={() => router.navigate('/letter')}
                />
              )}
              {textCount > 0 && (
                <Button
                  variant={memoryCount + letterCount > 0 ? 'secondary' : 'primary'}
                  label={t('ownTexts.open')}
                  onPress={() => router.navigate(`/own-texts?childId=${id}`)}
                />
              )}
              {memoryCount + letterCount + textCount > 0 && (
                <Button
                  variant="secondary"
                  label={t(
                    letterCount + textCount > 0
                      ? 'accessRemoved.exportAll'
                      : 'accessRemoved.export',
                  )}
                  onPress={() => router.navigate(`/export?childId=${id}`)}
                />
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
