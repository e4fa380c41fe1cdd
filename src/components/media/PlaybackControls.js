import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, getTint, SPACING } from '../../utils/theme.js';
import IconButton from '../common/controls/IconButton.js';
import SeekBar from './SeekBar.js';

export default function PlaybackControls({
  isPlaying = false,
  positionSec = 0,
  durationSec,
  onToggle,
  onSeek,
}) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.player, { backgroundColor: getTint(palette.accent) }]}>
      <IconButton
        variant="accent"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'media.pauseRecording' : 'media.playRecording')}
        onPress={onToggle}
      />
      <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={onSeek} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: CORNER_RADII.pill,
  },
});
