import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useAudioSession } from './audioSession.js';
import { pauseActivePlayer } from './usePlayer.js';

export default function VideoPlayer({ uri, label, style }) {
  const player = useVideoPlayer(uri);
  useAudioSession();

  useEffect(() => {
    pauseActivePlayer();
    player.play();
  }, [player]);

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
