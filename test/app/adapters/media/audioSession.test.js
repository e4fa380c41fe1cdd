import '../nativeMocks/install.js';
import { act, render, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { usePlayer } from '../../../../src/adapters/media/usePlayer.js';
import { useRecorder } from '../../../../src/adapters/media/useRecorder.js';
import VideoCamera from '../../../../src/adapters/media/VideoCamera.js';
import VideoPlayer from '../../../../src/adapters/media/VideoPlayer.js';
import { audioSystem } from '../nativeMocks/audio.js';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-video', () => ({
  useVideoPlayer: () => ({ play() {}, addListener: () => ({ remove() {} }) }),
  VideoView: 'VideoView',
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

function advanceOneSecond() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function startPlayback() {
  const view = renderHook(() => usePlayer('file:///voice.m4a'));
  await act(() => view.result.current.startPlayback());
  return view;
}

async function startRecording() {
  const view = renderHook(() => useRecorder({ onInterrupt() {} }));
  await act(() => view.result.current.startRecording());
  return view;
}

test.each([
  ['playback is paused', startPlayback, ({ result }) => result.current.pausePlayback()],
  [
    'playback ends',
    startPlayback,
    () => audioSystem.players.at(-1).updateStatus({ playing: false, currentTime: 10 }),
  ],
  ['a playing player is unmounted', startPlayback, ({ unmount }) => unmount()],
  ['a recording is stopped', startRecording, ({ result }) => result.current.stopRecording()],
  ['a recording is discarded', startRecording, ({ unmount }) => unmount()],
])('the session is deactivated after %s', async (_event, startAudio, stopAudio) => {
  const view = await startAudio();

  await act(async () => stopAudio(view));
  await advanceOneSecond();

  expect(audioSystem.isSessionActive).toBe(false);
});

test('the session is deactivated after a recording fails to start', async () => {
  const { result } = renderHook(() => useRecorder({ onInterrupt() {} }));
  audioSystem.recorder.record = () => {
    throw new Error('microphone is in use');
  };

  await expect(result.current.startRecording()).rejects.toThrow('microphone is in use');
  await advanceOneSecond();

  expect(audioSystem.isSessionActive).toBe(false);
});

test('playback that follows other playback continues', async () => {
  await startPlayback();

  const { result } = await startPlayback();
  await advanceOneSecond();

  expect(result.current.isPlaying).toBe(true);
});

test('a recording that follows playback continues', async () => {
  await startPlayback();

  await startRecording();
  await advanceOneSecond();

  expect(audioSystem.recorder.isRecording).toBe(true);
});

describe.each([
  ['VideoPlayer', VideoPlayer],
  ['VideoCamera', VideoCamera],
])('%s', (_name, Component) => {
  test('keeps the session active after playback is paused', async () => {
    const { result } = await startPlayback();
    await act(() => result.current.pausePlayback());

    render(<Component />);
    await advanceOneSecond();

    expect(audioSystem.isSessionActive).toBe(true);
  });

  test('deactivates the session after it is unmounted', async () => {
    const { unmount } = render(<Component />);
    audioSystem.isSessionActive = true;

    unmount();
    await advanceOneSecond();

    expect(audioSystem.isSessionActive).toBe(false);
  });
});

test('playback on Android restarts after an idle period', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { result } = await startPlayback();
  await act(() => result.current.pausePlayback());
  await advanceOneSecond();

  await act(() => result.current.startPlayback());

  expect(result.current.isPlaying).toBe(true);
});
