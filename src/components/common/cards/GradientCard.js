import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import AppPressable from '../controls/AppPressable.js';
import Icon from '../Icon.js';
import GradientPanel from './GradientPanel.js';

/** The one prominent card of a screen. `accessory` replaces the icon, for example with a photo. */
export default function GradientCard({ icon, accessory, overline, title, subtitle, onPress }) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();

  return (
    <AppPressable
      label={[overline, title, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      <GradientPanel style={styles.card}>
        <View style={styles.text}>
          <View style={styles.overline}>
            <View style={[styles.dot, { backgroundColor: palette.highlight }]} />
            <AppText variant="overline" color="onStrongMuted" style={styles.overlineText}>
              {overline}
            </AppText>
          </View>
          <AppText variant="title" color="onStrong">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="small" color="onStrongMuted" numberOfLines={hasLargeText ? 6 : 3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
        {!accessory && !hasLargeText && (
          <View style={[styles.icon, { backgroundColor: palette.onStrongFaint }]}>
            <Icon name={icon} size={26} color="onStrong" />
          </View>
        )}
      </GradientPanel>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { flex: 1, gap: SPACING.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  overlineText: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: CORNER_RADII.pill },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});
