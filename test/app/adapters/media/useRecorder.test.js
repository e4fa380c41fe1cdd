import '../nativeMocks/install.js';
import { act, renderHook } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { useRecorder } from '../../../../src/adapters/media/useRecorder.js';
import { audioSystem } from '../nativeMocks/audio.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.useFakeTimers();

beforeEach(jest.clearAllMocks);

async function renderActiveRecorder() {
  const onInterrupt = jest.fn();
  const { result } = renderHook(() => useRecorder({ onInterrupt }));
  await act(() => result.current.startRecording());
  return { result, onInterrupt };
}

async function pollRecorder(nativeState) {
  Object.assign(audioSystem.recorder, nativeState);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

test('stopRecording returns an asset with the duration before the stop', async () => {
  const { result } = await renderActiveRecorder();
  audioSystem.recorder.durationMillis = 4250;

  const asset = await act(() => result.current.stopRecording());

  expect(asset).toEqual({
    type: 'audio',
    uri: expect.stringMatching(/\.m4a$/),
    contentType: 'audio/mp4',
    fileName: null,
    exif: null,
    durationSec: 4.25,
  });
});

test('each recording gets its own file', async () => {
  const { result } = await renderActiveRecorder();
  const firstAsset = await act(() => result.current.stopRecording());

  await act(() => result.current.startRecording());
  const secondAsset = await act(() => result.current.stopRecording());

  expect(secondAsset.uri).not.toBe(firstAsset.uri);
});

test('two concurrent starts prepare the recorder once', async () => {
  const { result } = renderHook(() => useRecorder({}));

  await act(() => Promise.all([result.current.startRecording(), result.current.startRecording()]));

  expect(audioSystem.recorder.isRecording).toBe(true);
});

test('a failed start can be retried', async () => {
  const { result } = renderHook(() => useRecorder({}));
  jest.spyOn(audioSystem.recorder, 'prepareToRecordAsync').mockRejectedValueOnce(new Error('busy'));
  await expect(result.current.startRecording()).rejects.toThrow('busy');

  await act(() => result.current.startRecording());

  expect(audioSystem.recorder.isRecording).toBe(true);
});

test('durationSec follows the recorder', async () => {
  const { result } = await renderActiveRecorder();

  await pollRecorder({ durationMillis: 1500 });

  expect(result.current.durationSec).toBe(1.5);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('metering of %p dB gives level %p', async (metering, expectedLevel) => {
  const { result } = await renderActiveRecorder();

  await pollRecorder({ metering });

  expect(result.current.level).toBe(expectedLevel);
});

test('moving to the background passes the recording to onInterrupt', async () => {
  const { onInterrupt } = await renderActiveRecorder();
  await pollRecorder({ durationMillis: 3000 });

  await act(async () => emitAppState('background'));

  expect(onInterrupt.mock.calls).toMatchObject([[{ durationSec: 3 }]]);
});

test('the inactive app state does not end the recording', async () => {
  await renderActiveRecorder();

  await act(async () => emitAppState('inactive'));

  expect(audioSystem.recorder.isRecording).toBe(true);
});

test('a stop by the system passes the last polled duration to onInterrupt', async () => {
  const { onInterrupt } = await renderActiveRecorder();
  await pollRecorder({ durationMillis: 3000 });

  await pollRecorder({ isRecording: false, durationMillis: 0 });

  expect(onInterrupt.mock.calls).toMatchObject([[{ durationSec: 3 }]]);
});

test('an interruption during stopRecording does not deliver the asset twice', async () => {
  const { result, onInterrupt } = await renderActiveRecorder();

  await act(() => Promise.all([result.current.stopRecording(), emitAppState('background')]));

  expect(onInterrupt).not.toHaveBeenCalled();
});

test('startRecording acquires the wake lock', async () => {
  await renderActiveRecorder();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('voiceRecorder');
});

test('stopRecording releases the wake lock', async () => {
  const { result } = await renderActiveRecorder();

  await act(() => result.current.stopRecording());

  expect(deactivateKeepAwake).toHaveBeenCalledWith('voiceRecorder');
});
