import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';

const BAR_WEIGHTS = [0.2, 0.35, 0.6, 0.45, 0.8, 0.65, 1, 0.65, 0.8, 0.45, 0.6, 0.35, 0.2];
const BAR_WIDTH = 6;
const METER_HEIGHT = 48;

/** `level` is the microphone's input level, 0 to 1. */
export default function LevelMeter({ level }) {
  const palette = usePalette();

  return (
    <View aria-hidden style={styles.meter}>
      {BAR_WEIGHTS.map((weight, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: METER_HEIGHT * weight * level, backgroundColor: palette.accent },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: CORNER_RADII.pill },
});
