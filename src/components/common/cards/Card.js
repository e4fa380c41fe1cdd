import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';

export default function Card({ isPadded = false, style, ...props }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.divider };
  return <View style={[styles.card, colors, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
