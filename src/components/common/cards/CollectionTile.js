import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import AppPressable from '../controls/AppPressable.js';
import IconBadge from '../IconBadge.js';
import StatusPill from '../status/StatusPill.js';
import Card from './Card.js';

/** A tile of the Collections grid. `countText` is undefined while the count loads. */
export default function CollectionTile({
  icon,
  title,
  countText,
  badge,
  needsPremium = false,
  href,
}) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const label = [title, countText, badge, needsPremium && t('common.premium')]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={[styles.tile, hasLargeText && styles.fullWidth]}>
      <AppPressable label={label} onPress={() => router.navigate(href)} style={styles.content}>
        <IconBadge icon={icon} isSquare />
        <View>
          <AppText weight="semiBold">{title}</AppText>
          <AppText variant="small" color="textMuted">
            {countText ?? '…'}
          </AppText>
        </View>
        {badge && <StatusPill label={badge} />}
        {needsPremium && <StatusPill label={t('common.premium')} />}
      </AppPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
