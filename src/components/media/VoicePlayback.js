import { useEffect, useEffectEvent } from 'react';
import { useErrorPresenter } from '../../hooks/common/useErrorPresenter.js';
import { useServiceContext } from '../../hooks/common/useServiceContext.js';
import PlaybackControls from './PlaybackControls.js';

/** Plays `uri` from `startPositionSec` when mounted. */
export default function VoicePlayback({ uri, headers, durationSec, startPositionSec, onError }) {
  const { usePlayer } = useServiceContext().audio;
  const { isPlaying, positionSec, startPlayback, pausePlayback, seekPlayback } = usePlayer(uri, {
    headers,
    onError,
  });
  const presentError = useErrorPresenter();

  function togglePlayback() {
    (isPlaying ? pausePlayback() : startPlayback()).catch(presentError);
  }

  function seekToPosition(targetPositionSec) {
    seekPlayback(targetPositionSec).catch(presentError);
  }

  const startOnMount = useEffectEvent(() => {
    if (startPositionSec > 0) seekToPosition(startPositionSec);
    togglePlayback();
  });
  useEffect(() => startOnMount(), []);

  return (
    <PlaybackControls
      isPlaying={isPlaying}
      positionSec={positionSec}
      durationSec={durationSec}
      onToggle={togglePlayback}
      onSeek={seekToPosition}
    />
  );
}
