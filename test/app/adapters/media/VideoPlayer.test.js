import '../nativeMocks/install.js';
import { render, screen } from '@testing-library/react-native';
import VideoPlayer from '../../../../src/adapters/media/VideoPlayer.js';

jest.mock('expo-video', () => ({
  useVideoPlayer: (source) => ({
    ...source,
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove() {} })),
  }),
  VideoView: 'VideoView',
}));

test('plays when it is mounted', () => {
  render(<VideoPlayer uri="file:///a.mov" label="First steps" />);

  expect(screen.getByLabelText('First steps').props.player.play).toHaveBeenCalledTimes(1);
});

test('pauses with isPaused', () => {
  render(<VideoPlayer uri="file:///a.mov" label="First steps" isPaused />);

  const { player } = screen.getByLabelText('First steps').props;
  expect(player.pause).toHaveBeenCalledTimes(1);
  expect(player.play).not.toHaveBeenCalled();
});

test("shows the video with the system's controls", () => {
  render(<VideoPlayer uri="file:///a.mov" label="First steps" />);

  expect(screen.getByLabelText('First steps').props).toMatchObject({
    player: { uri: 'file:///a.mov' },
    nativeControls: true,
  });
});

test('gives the headers to the native player', () => {
  const headers = { Authorization: 'Bearer token' };
  render(<VideoPlayer uri="https://example.test/a" headers={headers} label="First steps" />);

  expect(screen.getByLabelText('First steps').props.player.headers).toEqual(headers);
});

test('reports a playback error', () => {
  const onError = jest.fn();
  render(<VideoPlayer uri="https://example.test/a" label="First steps" onError={onError} />);
  const { addListener } = screen.getByLabelText('First steps').props.player;
  const { statusChange } = Object.fromEntries(addListener.mock.calls);

  statusChange({ status: 'loading' });
  statusChange({ status: 'error', error: { message: 'Response code: 404' } });

  expect(onError.mock.calls).toEqual([['Response code: 404']]);
});
