import '../nativeMocks/install.js';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Orientation } from 'expo-screen-orientation';
import { createRef } from 'react';
import { Platform } from 'react-native';
import VideoCamera from '../../../../src/adapters/media/VideoCamera.js';
import { phone, resetPhone, rotateDisplay, rotatePhone } from '../nativeMocks/androidCamera.js';

jest.mock('expo-camera', () => jest.requireActual('../nativeMocks/androidCamera.js'));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  ...jest.requireActual('../nativeMocks/androidCamera.js').screenOrientation,
}));

const onReady = jest.fn();

beforeEach(() => {
  // The camera binds in a timer, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.replaceProperty(Platform, 'OS', 'android');
  onReady.mockClear();
  resetPhone();
});

async function openCamera() {
  const ref = createRef();
  render(<VideoCamera ref={ref} facing="back" onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return ref;
}

async function startRecording(cameraRef) {
  cameraRef.current.recordVideo({ maxDurationSec: 20 });
  await waitFor(() => expect(phone.recording).not.toBeNull());
}

test.each(['PORTRAIT_UP', 'LANDSCAPE_LEFT', 'LANDSCAPE_RIGHT', 'PORTRAIT_DOWN'])(
  'records upright, up to maxDurationSec, after the phone turns to %s',
  async (name) => {
    const cameraRef = await openCamera();

    rotatePhone(Orientation[name]);
    await startRecording(cameraRef);

    expect(phone.recording).toMatchObject({ orientation: Orientation[name], maxDuration: 20 });
  },
);

test('records upright if the phone is already sideways when the camera opens', async () => {
  rotatePhone(Orientation.LANDSCAPE_LEFT);

  await startRecording(await openCamera());

  expect(phone.recording.orientation).toBe(Orientation.LANDSCAPE_LEFT);
});

test('binds the camera again as soon as the display rotates', async () => {
  await openCamera();

  rotatePhone(Orientation.LANDSCAPE_LEFT);

  await waitFor(() => expect(onReady).toHaveBeenCalledTimes(2));
});

test('keeps the display still during a recording', async () => {
  await startRecording(await openCamera());

  rotatePhone(Orientation.LANDSCAPE_LEFT);

  expect(phone.displayOrientation).toBe(Orientation.PORTRAIT_UP);
});

test('stopRecording ends the recording of a rotated camera', async () => {
  const cameraRef = await openCamera();
  rotatePhone(Orientation.LANDSCAPE_LEFT);
  await startRecording(cameraRef);

  cameraRef.current.stopRecording();

  await waitFor(() => expect(phone.recording).toBeNull());
});

test('stopRecording ends a recording that still waits for the camera', async () => {
  const cameraRef = await openCamera();
  rotatePhone(Orientation.PORTRAIT_DOWN);
  const recording = cameraRef.current.recordVideo({ maxDurationSec: 20 });

  cameraRef.current.stopRecording();

  expect(await recording).toMatchObject({ uri: 'file:///a.mp4' });
});

test('keeps recording if a tablet rotates its display despite the lock', async () => {
  await startRecording(await openCamera());

  await act(async () => rotateDisplay(Orientation.LANDSCAPE_LEFT));

  expect(phone.recording).not.toBeNull();
});

test('returns the display to portrait when the camera closes', async () => {
  rotatePhone(Orientation.LANDSCAPE_LEFT);
  await openCamera();

  screen.unmount();

  expect(phone.displayOrientation).toBe(Orientation.PORTRAIT_UP);
});
