import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUndeleteChild } from '../../hooks/children/useChildDeletion.js';
import { SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import RowContent from '../common/lists/RowContent.js';

/** `child` is an entry of `listDeletedChildren`. */
export default function DeletedChildCard({ child }) {
  const { t } = useTranslation();
  const undeleteMutation = useUndeleteChild();
  const { name, memoryCount, purgeAt } = child;
  const title = t('deletedChildren.title', { name });
  const subtitleLines = [
    t('format.memories', { count: memoryCount }),
    t('deletedChildren.deadline', { purgeAt }),
  ];

  return (
    <Card>
      <RowContent icon="book-outline" title={title} subtitle={subtitleLines.join('\n')} />
      <Button
        variant="secondary"
        isCompact
        icon="arrow-undo-outline"
        label={t('recentlyDeleted.undelete')}
        accessibleLabel={`${t('recentlyDeleted.undelete')}: ${title}`}
        isLoading={undeleteMutation.isPending}
        style={styles.button}
        onPress={() => undeleteMutation.mutate(child)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', margin: SPACING.lg, marginTop: 0 },
});
