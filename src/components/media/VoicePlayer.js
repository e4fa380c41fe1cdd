import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import OriginalFile from './OriginalFile.js';
import PlaybackControls from './PlaybackControls.js';
import VoicePlayback from './VoicePlayback.js';

/**
 * Creates its native player on the first tap and releases it when the screen loses focus, because
 * Android allows only a few players at a time. In a list, give it the item's ID as its `key`.
 * `children` are buttons beside the player.
 */
export default function VoicePlayer({ item, children }) {
  const isFocused = useIsFocused();
  const [startPositionSec, setStartPositionSec] = useState(null);
  const isStarted = startPositionSec !== null;
  if (isStarted && !isFocused) setStartPositionSec(null);

  return (
    <View style={styles.row}>
      <View style={styles.player}>
        {isStarted ? (
          <OriginalFile item={item}>
            {(source) => (
              <VoicePlayback
                {...source}
                durationSec={item.durationSec}
                startPositionSec={startPositionSec}
              />
            )}
          </OriginalFile>
        ) : (
          <PlaybackControls
            durationSec={item.durationSec}
            onToggle={() => setStartPositionSec(0)}
            onSeek={setStartPositionSec}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  player: { flex: 1 },
});
