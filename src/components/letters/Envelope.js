import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CONTROL_SIZES, CORNER_RADII } from '../../utils/theme.js';
import Icon from '../common/Icon.js';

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
      <View style={[styles.lockBadge, { backgroundColor: palette.highlight }]}>
        <Icon name="lock-closed" size={28} color="gradientStart" />
      </View>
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
  lockBadge: {
    width: CONTROL_SIZES.floating,
    height: CONTROL_SIZES.floating,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});
