import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useNewsCounts } from '../../hooks/useNews.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';

export default function NewsPill({ childId }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = useNewsCounts()[childId];
  if (!count) return null;

  return (
    <AppPressable
      label={t('news.count', { count })}
      onPress={() => router.navigate('/news')}
      style={[styles.pill, { backgroundColor: palette.accent }]}
    >
      <Icon name="sparkles" size={16} color="onAccent" />
      <AppText weight="semiBold" color="onAccent" maxSize="control">
        {t('news.count', { count })}
      </AppText>
      <Icon name="chevron-forward" size={16} color="onAccent" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNER_RADII.pill,
  },
});
