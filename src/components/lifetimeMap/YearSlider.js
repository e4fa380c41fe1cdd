import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Extrapolation,
  interpolate,
  scrollTo,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../hooks/usePalette.js';
import { CONTROL_SIZES, CORNER_RADII } from '../../utils/theme.js';
import AppText from '../common/AppText.js';

const THUMB_WIDTH = 48;
const THUMB_HEIGHT = 32;
const MIN_DOT_SIZE = 4;
const MAX_DOT_SIZE = 11;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The whole map in one row, with a dot per year sized by its memories. Dragging scrolls the map on
 * the UI thread, and the thumb follows `scrollOffset`. `yearOffsets` holds each year's scroll offset.
 */
export default function YearSlider({ years, yearOffsets, width, scrollRef, scrollOffset }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const indexes = years.map((year, index) => index);
  const stepWidth = (width - THUMB_WIDTH) / (years.length - 1);
  const maxYearCount = Math.max(1, ...years.map((year) => year.memoryCount));
  // Deleting the last memory of an adult year removes that year.
  const { ageInYears } = years[Math.min(selectedIndex, years.length - 1)];

  const thumbIndex = useDerivedValue(() =>
    interpolate(scrollOffset.get(), yearOffsets, indexes, Extrapolation.CLAMP),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbIndex.get() * stepWidth }],
  }));
  useAnimatedReaction(
    () => Math.round(thumbIndex.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setSelectedIndex, index);
    },
  );

  // Each touch is a new object, so a second tap on the same point scrolls again.
  const latestTouch = useSharedValue(null);
  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ x }) => latestTouch.set({ x }))
    .onUpdate(({ x }) => latestTouch.set({ x }));
  useAnimatedReaction(
    () => latestTouch.get(),
    (touch, previousTouch) => {
      // A render repeats the reaction, which must not scroll back to an earlier touch.
      if (touch === previousTouch) return;
      const index = (touch.x - THUMB_WIDTH / 2) / stepWidth;
      scrollTo(scrollRef, 0, interpolate(index, indexes, yearOffsets, Extrapolation.CLAMP), false);
    },
  );

  function scrollToAdjacentYear({ nativeEvent }) {
    const y = yearOffsets[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (y !== undefined) scrollRef.current.scrollTo({ y, animated: false });
  }

  function getDotStyle({ memoryCount, status }, index) {
    const size =
      MIN_DOT_SIZE + (MAX_DOT_SIZE - MIN_DOT_SIZE) * Math.sqrt(memoryCount / maxYearCount);
    return {
      left: (THUMB_WIDTH - size) / 2 + index * stepWidth,
      width: size,
      height: size,
      backgroundColor: status === 'future' ? palette.outline : palette.accent,
    };
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('lifetimeMap.slider')}
        aria-valuetext={t('lifetimeMap.age', { count: ageInYears })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={scrollToAdjacentYear}
        style={[styles.slider, { width }]}
      >
        {years.map((year, index) => (
          <View key={year.ageInYears} style={[styles.dot, getDotStyle(year, index)]} />
        ))}
        <Animated.View style={[styles.thumb, { backgroundColor: palette.text }, thumbStyle]}>
          <AppText variant="small" weight="bold" color="background" allowFontScaling={false}>
            {ageInYears}
          </AppText>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: CONTROL_SIZES.minimum, alignSelf: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', borderRadius: CORNER_RADII.pill },
  thumb: {
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});
