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
              {listLinks(id, { memoryCount, letterCount, textCount }).map(
                ([labelKey, href], index) => (
                  <Button
                    key={href}
                    variant={index === 0 ? 'primary' : 'secondary'}
                    label={t(labelKey)}
                    onPress={() => router.navigate(href)}
                  />
                ),
              )}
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

/** Returns a `[labelKey, href]` for each button. */
function listLinks(childId, { memoryCount, letterCount, textCount }) {
  const exportKey =
    letterCount + textCount > 0 ? 'accessRemoved.exportAll' : 'accessRemoved.export';
  return [
    memoryCount > 0 && ['ownMemories.open', `/memory?childId=${childId}`],
    letterCount > 0 && ['accessRemoved.letters', '/letter'],
    textCount > 0 && ['ownTexts.open', `/own-texts?childId=${childId}`],
    memoryCount + letterCount + textCount > 0 && [exportKey, `/export?childId=${childId}`],
    ['family.join', '/join'],
  ].filter(Boolean);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { paddingHorizontal: SPACING.lg },
  actions: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
