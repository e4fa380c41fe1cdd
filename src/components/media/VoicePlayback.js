import { useEffect, useEffectEvent } from 'react';
import { useErrorPresenter } from '../../hooks/useErrorPresenter.js';
import { useJournal } from '../../hooks/useJournal.js';
import PlaybackControls from './PlaybackControls.js';

/** Plays `uri` when mounted. */
export default function VoicePlayback({ uri, headers, durationSec, onError }) {
  const { usePlayer } = useJournal().audio;
  const { isPlaying, positionSec, startPlayback, pausePlayback } = usePlayer(uri, {
    headers,
    onError,
  });
  const presentError = useErrorPresenter();

  function togglePlayback() {
    (isPlaying ? pausePlayback() : startPlayback()).catch(presentError);
  }

  const startOnMount = useEffectEvent(togglePlayback);
  useEffect(() => startOnMount(), []);

  return (
    <PlaybackControls
      isPlaying={isPlaying}
      positionSec={positionSec}
      durationSec={durationSec}
      onToggle={togglePlayback}
    />
  );
}
