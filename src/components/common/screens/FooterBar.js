import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { SPACING } from '../../../utils/theme.js';

/** Holds a screen's main action, clear of the home bar. */
export default function FooterBar({ style, ...props }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const colors = { backgroundColor: palette.background, borderColor: palette.divider };

  return (
    <View
      style={[styles.footer, colors, { paddingBottom: insets.bottom + SPACING.md }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
