import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { useAudioSession } from './audioSession.js';
import RotatingCameraView from './RotatingCameraView.js';

// About 1 MB per second, so that a three-minute video can be uploaded over a mobile network.
const VIDEO_BITS_PER_SECOND = 8_000_000;

export default function VideoCamera({ ref, facing, style, onReady, onError }) {
  const cameraRef = useRef(null);
  useKeepAwake();
  useAudioSession();

  useImperativeHandle(ref, () => ({
    recordVideo: ({ maxDurationSec }) => recordVideo(cameraRef.current, maxDurationSec),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  // responsiveOrientationWhenOrientationLocked has no effect on Android.
  const PlatformCameraView = Platform.OS === 'android' ? RotatingCameraView : CameraView;
  return (
    <PlatformCameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      style={style}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

async function recordVideo(camera, maxDurationSec) {
  // avc1 is H.264. The iOS default is HEVC, which many browsers and Android phones cannot play.
  const { uri } = await camera.recordAsync({ maxDuration: maxDurationSec, codec: 'avc1' });
  const contentType = uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
  return { type: 'video', uri, contentType, fileName: null, exif: null, durationSec: null };
}
