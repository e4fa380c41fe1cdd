import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import IconBadge from '../common/IconBadge.js';

/** The dashed area of a memory without media. It opens `source`, one of `listMediaSources`. */
export default function EmptyMediaArea({ source }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t('composer.emptyMedia', { context: source.name });

  return (
    <AppPressable
      label={label}
      onPress={source.onPress}
      style={[styles.area, { borderColor: palette.outline, backgroundColor: palette.surface }]}
    >
      <IconBadge icon={source.icon} size={48} isSquare />
      <AppText variant="small" weight="semiBold" align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  area: {
    minHeight: 176,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADII.tile,
  },
});
