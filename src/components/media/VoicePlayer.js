import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import OriginalFile from './OriginalFile.js';
import PlaybackControls from './PlaybackControls.js';
import VoicePlayback from './VoicePlayback.js';

/**
 * Creates its native player on the first tap and releases it when the screen loses focus, because
 * Android allows only a few players at a time. In a list, give it the item's ID as its `key`.
 */
export default function VoicePlayer({ item }) {
  const isFocused = useIsFocused();
  const [startPositionSec, setStartPositionSec] = useState(null);
  const isStarted = startPositionSec !== null;
  if (isStarted && !isFocused) setStartPositionSec(null);

  if (!isStarted) {
    return (
      <PlaybackControls
        durationSec={item.durationSec}
        onToggle={() => setStartPositionSec(0)}
        onSeek={setStartPositionSec}
      />
    );
  }
  return (
    <OriginalFile item={item}>
      {(source) => (
        <VoicePlayback
          {...source}
          durationSec={item.durationSec}
          startPositionSec={startPositionSec}
        />
      )}
    </OriginalFile>
  );
}
