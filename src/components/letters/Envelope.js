import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII } from '../../utils/theme.js';
import Seal from './Seal.js';

/** The picture of a locked letter. */
export default function Envelope() {
  const palette = usePalette();
  const colors = [palette.gradientStart, palette.gradientEnd];

  return (
    <LinearGradient aria-hidden colors={colors} start={[0, 0]} end={[1, 1]} style={styles.envelope}>
      <Svg viewBox="0 0 300 200" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d="M0 200 118 88M300 200 182 88" stroke={palette.onStrongFaint} strokeWidth={1.5} />
        <Path d="M0 0h300L150 112Z" fill={palette.onStrongFaint} />
      </Svg>
      <Seal icon="lock-closed" color="gradientStart" size={64} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  envelope: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.card,
    overflow: 'hidden',
  },
});
