import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatDuration } from '../../utils/formatters.js';
import { CONTROL_SIZES, CORNER_RADII, getTint } from '../../utils/theme.js';
import AppText from '../common/AppText.js';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A drag seeks once it is this far sideways. A vertical drag scrolls the list instead.
const DRAG_THRESHOLD_RANGE = [-8, 8];

/** The track and the time of a recording. A tap, or the end of a drag, calls `onSeek(positionSec)`. */
export default function SeekBar({ positionSec, durationSec, onSeek }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState(null);
  const clampPosition = (seconds) => Math.min(Math.max(seconds, 0), durationSec);
  const getPositionAt = ({ x }) => clampPosition((x / width) * durationSec);
  const shownPositionSec = dragPositionSec ?? clampPosition(positionSec);
  const percentage = `${durationSec ? (shownPositionSec / durationSec) * 100 : 0}%`;
  const fillColor = { backgroundColor: palette.accent };

  function seekToTouch(event, isSuccessful) {
    if (isSuccessful) onSeek(getPositionAt(event));
  }

  const panGesture = Gesture.Pan()
    .withTestId('seek-drag')
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLD_RANGE)
    .failOffsetY(DRAG_THRESHOLD_RANGE)
    .onUpdate((event) => setDragPositionSec(getPositionAt(event)))
    .onEnd(seekToTouch)
    .onFinalize(() => setDragPositionSec(null));
  const tapGesture = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);

  function seekByStep({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(clampPosition(positionSec + direction * ACCESSIBILITY_STEP_SEC));
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <View
          accessible
          // On iOS, role="slider" does not set the trait that lets VoiceOver adjust the value.
          accessibilityRole="adjustable"
          aria-label={t('media.playbackPosition')}
          aria-valuetext={formatDuration(shownPositionSec)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={seekByStep}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={[styles.track, { backgroundColor: getTint(palette.accent) }]}>
            <View style={[styles.track, fillColor, { width: percentage }]} />
          </View>
          <View style={[styles.thumb, fillColor, { left: percentage }]} />
        </View>
      </GestureDetector>
      <AppText variant="small" weight="semiBold" style={styles.time}>
        {formatDuration(dragPositionSec ?? (positionSec || durationSec))}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, height: CONTROL_SIZES.minimum, justifyContent: 'center' },
  track: { height: 6, borderRadius: CORNER_RADII.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: CORNER_RADII.pill,
  },
  time: { fontVariant: ['tabular-nums'] },
});
