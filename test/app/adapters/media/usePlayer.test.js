import '../nativeMocks/install.js';
import { act, renderHook } from '@testing-library/react-native';
import { usePlayer } from '../../../../src/adapters/media/usePlayer.js';
import { audioSystem } from '../nativeMocks/audio.js';

async function renderActivePlayer() {
  const view = renderHook(usePlayer, { initialProps: 'file:///first.m4a' });
  await act(() => view.result.current.startPlayback());
  return { ...view, nativePlayer: audioSystem.players.at(-1) };
}

test('playback is audible in silent mode', async () => {
  await renderActivePlayer();

  expect(audioSystem.mode.playsInSilentMode).toBe(true);
});

test('pausePlayback keeps the position', async () => {
  const { result, nativePlayer } = await renderActivePlayer();
  act(() => nativePlayer.updateStatus({ currentTime: 4 }));

  await act(() => result.current.pausePlayback());

  expect(result.current).toMatchObject({ isPlaying: false, positionSec: 4 });
});

test.each([
  [4, 4],
  [10, 0],
])(
  'playback that stopped at %i of 10 s restarts at %i s',
  async (currentTime, expectedPositionSec) => {
    const { result, nativePlayer } = await renderActivePlayer();
    act(() => nativePlayer.updateStatus({ playing: false, currentTime }));

    await act(() => result.current.startPlayback());

    expect(result.current).toMatchObject({ isPlaying: true, positionSec: expectedPositionSec });
  },
);

test('seekPlayback moves the position', async () => {
  const { result } = await renderActivePlayer();

  await act(() => result.current.seekPlayback(6));

  expect(result.current).toMatchObject({ isPlaying: true, positionSec: 6 });
});

test('seekPlayback before the file has loaded applies once it has', async () => {
  const { result } = renderHook(usePlayer, { initialProps: 'file:///first.m4a' });

  await act(() => result.current.seekPlayback(6));
  await act(() => result.current.startPlayback());

  expect(result.current.positionSec).toBe(6);
});

test('starting a second player pauses the first', async () => {
  const firstPlayer = await renderActivePlayer();

  await renderActivePlayer();

  expect(firstPlayer.result.current.isPlaying).toBe(false);
});

test('a player starts after the previous one was released', async () => {
  const firstPlayer = await renderActivePlayer();
  await act(async () => firstPlayer.unmount());

  const secondPlayer = await renderActivePlayer();

  expect(secondPlayer.result.current.isPlaying).toBe(true);
});

test('a changed uri resets the status', async () => {
  const { result, rerender } = await renderActivePlayer();

  rerender('file:///second.m4a');

  expect(result.current.isPlaying).toBe(false);
});

test('reports an error that the next status no longer has', () => {
  const onError = jest.fn();
  renderHook(() => usePlayer('https://example.test/a', { onError }));
  const nativePlayer = audioSystem.players.at(-1);

  act(() => {
    nativePlayer.emit('playbackStatusUpdate', {
      ...nativePlayer.currentStatus,
      error: 'Source error',
    });
    nativePlayer.updateStatus({ playing: false });
  });

  expect(onError.mock.calls).toEqual([['Source error']]);
});
