import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createVideoAsset } from './assets.js';

// Real recorders stop slightly after their limit.
const OVERSHOOT_SEC = 0.03;

/**
 * Returns the `VideoCamera` adapter and `camera`, which controls it. A recording starts at 1 second,
 * and grows only through `camera.advanceRecording`.
 */
export function createFakeVideoCamera(disk) {
  let recording = null;
  let mountError = null;

  function recordVideo({ maxDurationSec }) {
    return new Promise((resolve) => {
      recording = { durationSec: 1, maxDurationSec, resolve };
    });
  }

  function stopRecording() {
    if (!recording) return;
    const asset = createVideoAsset({ disk }, { durationSec: recording.durationSec });
    // expo-camera reports no duration, so only the file holds it.
    recording.resolve({ ...asset, durationSec: null });
    recording = null;
  }

  function VideoCamera({ ref, facing, style, onReady, onError }) {
    useImperativeHandle(ref, () => ({ recordVideo, stopRecording }));
    const reportMount = useEffectEvent(() => (mountError ? onError(mountError) : onReady()));
    useEffect(() => {
      reportMount();
    }, []);
    return <View testID={`video-camera-${facing}`} style={style} />;
  }

  const camera = {
    isRecording: () => recording !== null,
    advanceRecording(elapsedSec) {
      const { durationSec, maxDurationSec } = recording;
      recording.durationSec = Math.min(durationSec + elapsedSec, maxDurationSec + OVERSHOOT_SEC);
      if (recording.durationSec >= maxDurationSec) stopRecording();
    },
    setMountError(error) {
      mountError = error;
    },
  };

  return { VideoCamera, camera };
}
