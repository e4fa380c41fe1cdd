import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII } from '../../utils/theme.js';

/** Puts a dot on the corner of `children`. It is decorative, so the control's text says the same. */
export default function NewsMark({ hasNews, children }) {
  const palette = usePalette();
  const colors = { backgroundColor: palette.accent, borderColor: palette.background };

  return (
    <View>
      {children}
      {hasNews && <View style={[styles.dot, colors]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -4,
    right: -6,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: CORNER_RADII.pill,
  },
});
