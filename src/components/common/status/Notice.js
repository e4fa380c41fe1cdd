import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, getTint, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Button from '../controls/Button.js';
import Icon from '../Icon.js';

/** A tinted banner. `action` is an optional `{ label, onPress }`. */
export default function Notice({
  icon = 'information-circle-outline',
  color = 'accent',
  message,
  action,
}) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.notice, { backgroundColor: getTint(palette[color]) }]}>
      <View style={[styles.content, hasLargeText && styles.fullWidth]}>
        {!hasLargeText && <Icon name={icon} color={color} />}
        <AppText variant="small" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: CORNER_RADII.tile,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 190, flexDirection: 'row', gap: SPACING.md },
  fullWidth: { flexBasis: '100%' },
  message: { flex: 1 },
});
