import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUndeleteChild } from '../../hooks/children/useChildDeletion.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import IconBadge from '../common/IconBadge.js';

/** `child` is an entry of `listDeletedChildren`. */
export default function DeletedChildCard({ child }) {
  const { t } = useTranslation();
  const undeleteMutation = useUndeleteChild();
  const { name, memoryCount, purgeAt } = child;
  const title = t('deletedChildren.title', { name });

  return (
    <Card isPadded>
      <View style={styles.summary}>
        <IconBadge icon="book-outline" size={72} isSquare />
        <View style={styles.text}>
          <AppText weight="semiBold">{title}</AppText>
          <AppText variant="small" color="textMuted">
            {t('format.memories', { count: memoryCount })}
          </AppText>
          <AppText variant="small" color="textMuted">
            {t('deletedChildren.deadline', { purgeAt })}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        isCompact
        icon="arrow-undo-outline"
        label={t('recentlyDeleted.restore')}
        accessibleLabel={`${t('recentlyDeleted.restore')}: ${title}`}
        isLoading={undeleteMutation.isPending}
        style={styles.button}
        onPress={() => undeleteMutation.mutate(child)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
  button: { alignSelf: 'flex-end' },
});
