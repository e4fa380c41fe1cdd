import { CameraView } from 'expo-camera';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockPlatformAsync,
} from 'expo-screen-orientation';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

// Android's ActivityInfo.SCREEN_ORIENTATION_* values. fullSensor also rotates with auto-rotate off.
const ORIENTATION_MODES = { portrait: 1, fullSensor: 10, locked: 14 };

/**
 * Android's `CameraView` for one recording. CameraX gives a video the rotation that the display had
 * when the camera was bound. So the display follows the phone until the recording starts, and each
 * rotation mounts a new camera.
 */
export default function RotatingCameraView({ ref, onCameraReady, onMountError, ...props }) {
  const cameraRef = useRef(null);
  const bindingRef = useRef(null);
  // Null until `recordAsync` is called, then a promise that resolves when the camera can record.
  const preparationRef = useRef(null);
  const [bindingCount, setBindingCount] = useState(0);

  function bindCamera(orientation) {
    if (orientation === bindingRef.current?.orientation) return;
    bindingRef.current = createBinding(orientation);
    setBindingCount((count) => count + 1);
  }

  async function prepareCamera(mode) {
    await setOrientationMode(mode);
    // A rotation by 180 degrees changes no dimension, so the listener does not report it.
    bindCamera(await getOrientationAsync());
    await bindingRef.current.ready;
  }

  function handleCameraReady() {
    bindingRef.current.markReady();
    onCameraReady();
  }

  const startRotation = useEffectEvent(() => prepareCamera('fullSensor').catch(onMountError));
  const handleRotation = useEffectEvent(({ orientationInfo }) => {
    // A tablet can ignore the lock, and a new camera would end the recording.
    if (!preparationRef.current) bindCamera(orientationInfo.orientation);
  });

  useEffect(() => {
    const subscription = addOrientationChangeListener((event) => handleRotation(event));
    startRotation();
    return () => {
      subscription.remove();
      // This rejects only without an activity, and the next activity starts in portrait.
      setOrientationMode('portrait').catch(() => {});
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async recordAsync(options) {
      preparationRef.current = prepareCamera('locked');
      await preparationRef.current;
      return cameraRef.current.recordAsync(options);
    },
    async stopRecording() {
      await preparationRef.current;
      cameraRef.current?.stopRecording();
    },
  }));

  if (bindingCount === 0) return null;
  return (
    <CameraView
      key={bindingCount}
      ref={cameraRef}
      onCameraReady={handleCameraReady}
      onMountError={onMountError}
      {...props}
    />
  );
}

function createBinding(orientation) {
  let markReady;
  const ready = new Promise((resolve) => {
    markReady = resolve;
  });
  return { orientation, ready, markReady };
}

function setOrientationMode(mode) {
  return lockPlatformAsync({ screenOrientationConstantAndroid: ORIENTATION_MODES[mode] });
}
