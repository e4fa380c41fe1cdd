import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../hooks/common/usePalette.js';
import { getCircleStyle } from './geometry.js';

const RADIUS = 10;
const PULSE_COUNT = 3;
const PULSE_TIMING = { duration: 1400 };

/** Pulses when the map opens, to show where today is, unless the system reduces motion. */
export default function TodayMarker({ point, scale }) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const circleStyle = [getCircleStyle(point, RADIUS, scale), { backgroundColor: palette.text }];

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, PULSE_TIMING), PULSE_COUNT));
  }, [progress]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.get()),
    transform: [{ scale: 1 + 1.6 * progress.get() }],
  }));

  return (
    <>
      {!isMotionReduced && <Animated.View testID="today-pulse" style={[circleStyle, pulseStyle]} />}
      <View style={[circleStyle, styles.marker, { borderColor: palette.background }]} />
    </>
  );
}

const styles = StyleSheet.create({ marker: { borderWidth: 3 } });
