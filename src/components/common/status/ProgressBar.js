import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, getTint } from '../../../utils/theme.js';

/** `progress` is 0 to 1. */
export default function ProgressBar({ label, progress }) {
  const palette = usePalette();
  const percentage = Math.round(Math.min(progress, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: getTint(palette.accent) }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: CORNER_RADII.pill } });
