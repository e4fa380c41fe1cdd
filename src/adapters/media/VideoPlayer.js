import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useAudioSession } from './audioSession.js';
import { pauseActivePlayer } from './usePlayer.js';

export default function VideoPlayer({ uri, headers, label, isPaused = false, style, onError }) {
  const player = useVideoPlayer({ uri, headers });
  useAudioSession();
  useEventListener(player, 'statusChange', ({ error }) => {
    if (error) onError(error.message);
  });

  useEffect(() => {
    if (isPaused) {
      player.pause();
    } else {
      pauseActivePlayer();
      player.play();
    }
  }, [player, isPaused]);

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      accessibilityLabel={label}
      style={style}
    />
  );
}
