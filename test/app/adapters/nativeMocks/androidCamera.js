import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

// Values of expo-screen-orientation's Orientation, and of Android's ActivityInfo.
const PORTRAIT_UP = 1;
const PORTRAIT_DOWN = 2;
const SCREEN_ORIENTATION_PORTRAIT = 1;
const SCREEN_ORIENTATION_FULL_SENSOR = 10;

const listeners = new Set();

/** A phone with auto-rotate off: only a sensor lock lets its display follow it. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    sensorOrientation: PORTRAIT_UP,
    displayOrientation: PORTRAIT_UP,
    requestedOrientation: SCREEN_ORIENTATION_PORTRAIT,
    recording: null,
  });
}

export function rotatePhone(orientation) {
  phone.sensorOrientation = orientation;
  if (phone.requestedOrientation === SCREEN_ORIENTATION_FULL_SENSOR) rotateDisplay(orientation);
}

/** A half turn changes no dimension, so it emits no event. */
export function rotateDisplay(orientation) {
  const isLandscape = (value) => value > PORTRAIT_DOWN;
  const isQuarterTurn = isLandscape(orientation) !== isLandscape(phone.displayOrientation);
  phone.displayOrientation = orientation;
  if (!isQuarterTurn) return;
  for (const listener of listeners) listener({ orientationInfo: { orientation } });
}

export const screenOrientation = {
  async lockPlatformAsync({ screenOrientationConstantAndroid: requestedOrientation }) {
    phone.requestedOrientation = requestedOrientation;
    if (requestedOrientation === SCREEN_ORIENTATION_PORTRAIT) rotateDisplay(PORTRAIT_UP);
    else rotatePhone(phone.sensorOrientation);
  },
  addOrientationChangeListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  getOrientationAsync: async () => phone.displayOrientation,
};

/** Like CameraX, a video gets the orientation that the display had when the camera was bound. */
export function CameraView({ ref, onCameraReady }) {
  const boundOrientationRef = useRef(null);
  const bindCamera = useEffectEvent(() => {
    boundOrientationRef.current = phone.displayOrientation;
    onCameraReady();
  });

  useEffect(() => {
    const timerId = setTimeout(() => bindCamera());
    return () => {
      clearTimeout(timerId);
      stopRecording();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async recordAsync({ maxDuration }) {
      const orientation = boundOrientationRef.current;
      if (orientation === null) throw new Error('Starting video recording failed');
      return new Promise((resolve) => {
        phone.recording = { orientation, maxDuration, resolve };
      });
    },
    stopRecording,
  }));
  return null;
}

function stopRecording() {
  phone.recording?.resolve({ uri: 'file:///a.mp4' });
  phone.recording = null;
}
