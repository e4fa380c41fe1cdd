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
import { usePalette } from '../../hooks/common/usePalette.js';
import { CONTROL_SIZES, CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';

const THUMB_SIZE = 36;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Dragging scrolls the map on the UI thread, and the thumb follows `scrollOffset`. `yearOffsets`
 * holds each year's scroll offset.
 */
export default function YearSlider({ years, yearOffsets, scrollRef, scrollOffset }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [width, setWidth] = useState(THUMB_SIZE);
  const indexes = years.map((year, index) => index);
  const stepWidth = (width - THUMB_SIZE) / (years.length - 1);
  // Deleting the last memory of an adult year removes that year.
  const { ageInYears } = years[Math.min(selectedIndex, years.length - 1)];

  const thumbIndex = useDerivedValue(() =>
    interpolate(scrollOffset.get(), yearOffsets, indexes, Extrapolation.CLAMP),
  );
  const fillStyle = useAnimatedStyle(() => ({ width: thumbIndex.get() * stepWidth }));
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
      const index = (touch.x - THUMB_SIZE / 2) / stepWidth;
      scrollTo(scrollRef, 0, interpolate(index, indexes, yearOffsets, Extrapolation.CLAMP), false);
    },
  );

  function scrollToAdjacentYear({ nativeEvent }) {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (!years[index]) return;
    // A screen reader reads the new value without waiting for the scroll event.
    setSelectedIndex(index);
    scrollRef.current.scrollTo({ y: yearOffsets[index], animated: false });
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      aria-label={t('lifetimeMap.slider')}
      aria-valuetext={t('lifetimeMap.age', { count: ageInYears })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={scrollToAdjacentYear}
      style={[styles.row, styles.slider]}
    >
      <AppText variant="small" weight="semiBold" maxSize="control">
        {t('lifetimeMap.slider')}
      </AppText>
      <GestureDetector gesture={panGesture}>
        <View
          style={[styles.row, styles.touchArea]}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.track, { backgroundColor: palette.accent }, fillStyle]} />
          <View style={[styles.thumb, { backgroundColor: palette.accent }]}>
            <AppText variant="small" weight="bold" color="onAccent" allowFontScaling={false}>
              {ageInYears}
            </AppText>
          </View>
          <View
            style={[styles.track, styles.remainingTrack, { backgroundColor: palette.outline }]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { gap: SPACING.md, paddingLeft: SPACING.xs },
  touchArea: { flex: 1, height: CONTROL_SIZES.minimum },
  track: { height: TRACK_HEIGHT, borderRadius: CORNER_RADII.pill },
  remainingTrack: { flex: 1 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});
