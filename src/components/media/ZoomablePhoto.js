import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
// Without a limit, two quick drags count as a double tap.
const MAX_TAP_DISTANCE = 40;

/** Pinch or double-tap to zoom. It pans only while `isZoomed`, so otherwise a swipe turns the page. */
export default function ZoomablePhoto({ uri, label, aspectRatio, isZoomed, onZoomChange }) {
  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;
  const zoom = useSharedValue({ scale: 1, offsetX: 0, offsetY: 0 });

  function clampZoom({ scale, offsetX, offsetY }) {
    'worklet';
    return {
      scale,
      offsetX: clampOffset(offsetX, photoWidth * scale, width),
      offsetY: clampOffset(offsetY, photoHeight * scale, height),
    };
  }

  /** Returns the zoom at `scale` that keeps the same pixel of the photo at the screen point `x`, `y`. */
  function calculateZoom(scale, x, y) {
    'worklet';
    const current = zoom.get();
    const factor = scale / current.scale;
    return clampZoom({
      scale,
      offsetX: current.offsetX * factor + (x - width / 2) * (1 - factor),
      offsetY: current.offsetY * factor + (y - height / 2) * (1 - factor),
    });
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(calculateZoom(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, offsetX, offsetY } = zoom.get();
      zoom.set(clampZoom({ scale, offsetX: offsetX + changeX, offsetY: offsetY + changeY }));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      zoom.set(withTiming(calculateZoom(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = zoom.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View collapsable={false} style={styles.fullSize}>
        <Animated.View style={[styles.fullSize, zoomStyle]}>
          <Image
            accessible
            alt={label}
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fullSize}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Stops the photo's edge at the screen's edge, and centres a photo that is smaller than the screen. */
function clampOffset(offset, photoLength, screenLength) {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - screenLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

const styles = StyleSheet.create({ fullSize: { flex: 1 } });
