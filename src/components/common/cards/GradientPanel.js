import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII } from '../../../utils/theme.js';

export default function GradientPanel({ style, children }) {
  const palette = usePalette();
  const colors = [palette.gradientStart, palette.gradientEnd];
  const ringColor = { borderColor: palette.onStrongFaint };

  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={[styles.panel, style]}>
      <View style={[styles.ring, styles.outerRing, ringColor]} />
      <View style={[styles.ring, styles.innerRing, ringColor]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER_RADII.sheet, overflow: 'hidden' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: CORNER_RADII.pill },
  outerRing: { width: 240, height: 240, top: -100, right: -70 },
  innerRing: { width: 160, height: 160, top: -60, right: -30 },
});
