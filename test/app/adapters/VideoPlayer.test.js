import './nativeMocks/install.js';
import { render, screen } from '@testing-library/react-native';
import VideoPlayer from '../../../src/adapters/VideoPlayer.js';

jest.mock('expo-video', () => ({
  useVideoPlayer: (uri) => ({ uri, play: jest.fn() }),
  VideoView: 'VideoView',
}));

test('plays when it is mounted', () => {
  render(<VideoPlayer uri="file:///a.mov" label="First steps" />);

  expect(screen.getByLabelText('First steps').props.player.play).toHaveBeenCalledTimes(1);
});

test("shows the video with the system's controls", () => {
  render(<VideoPlayer uri="file:///a.mov" label="First steps" />);

  expect(screen.getByLabelText('First steps').props).toMatchObject({
    player: { uri: 'file:///a.mov' },
    nativeControls: true,
  });
});
