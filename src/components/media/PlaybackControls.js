import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { formatDuration } from '../../utils/formatters.js';
import { CORNER_RADII, getTint, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import ProgressBar from '../common/ProgressBar.js';

export default function PlaybackControls({
  isPlaying = false,
  positionSec = 0,
  durationSec,
  onToggle,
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
      <View style={styles.progress}>
        <ProgressBar
          label={t('media.playbackPosition')}
          progress={durationSec ? positionSec / durationSec : 0}
        />
      </View>
      <AppText variant="small" weight="semiBold" style={styles.time}>
        {formatDuration(positionSec || durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: CORNER_RADII.pill,
  },
  progress: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
