import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

/** A dark pill on a photo or video, with `icon`, `text` or both. `role` is that of the text. */
export default function MediaBadge({ icon, iconColor = 'onStrong', text, role, isCompact, style }) {
  const palette = usePalette();
  const sizeStyle = isCompact ? styles.compact : styles.regular;

  return (
    <View style={[styles.badge, sizeStyle, { backgroundColor: palette.scrim }, style]}>
      {icon && <Icon name={icon} size={isCompact ? 12 : 16} color={iconColor} />}
      {text && (
        <AppText
          role={role}
          variant={isCompact ? 'caption' : 'small'}
          weight="semiBold"
          color="onStrong"
          maxSize={isCompact ? 'compact' : 'control'}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER_RADII.pill },
  compact: { minHeight: 24, gap: 2, paddingHorizontal: 6 },
  regular: { minHeight: 36, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  text: { fontVariant: ['tabular-nums'] },
});
