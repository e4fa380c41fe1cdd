import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import { listSubtitleParts } from '../memories/listSubtitleParts.js';

export default function ViewerCaption({ memory, birthDate, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = getMemoryLabel(t, memory);
  const subtitleParts = listSubtitleParts(t, memory, birthDate);

  return (
    <AppPressable
      label={t('browsing.openMemory', { label, details: subtitleParts.join(', ') })}
      onPress={onPress}
      style={[styles.caption, { backgroundColor: palette.scrim }]}
    >
      <View style={styles.text}>
        <AppText weight="semiBold" color="onStrong" maxSize="control" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="small" color="onStrong" maxSize="compact">
          {subtitleParts.join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="onStrong" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: CORNER_RADII.tile,
  },
  text: { flex: 1 },
});
