import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, getTint, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** Shows a dot unless `icon` is given. */
export default function StatusPill({ label, icon, color = 'accent' }) {
  const palette = usePalette();

  return (
    <View style={[styles.pill, { backgroundColor: getTint(palette[color]) }]}>
      {icon ? (
        <Icon name={icon} size={12} color={color} />
      ) : (
        <View style={[styles.dot, { backgroundColor: palette[color] }]} />
      )}
      <AppText variant="caption" weight="semiBold" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADII.pill,
  },
  dot: { width: 6, height: 6, borderRadius: CORNER_RADII.pill },
  label: { flexShrink: 1 },
});
