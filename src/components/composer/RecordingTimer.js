import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatDuration } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

const TICK_INTERVAL_MS = 250;

/** Only displays the time. The camera itself stops at `maxDurationSec`. */
export default function RecordingTimer({ isRunning, maxDurationSec }) {
  const palette = usePalette();
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (!isRunning) return;
    const startMs = performance.now();
    const timerId = setInterval(
      () => setElapsedSec(Math.floor((performance.now() - startMs) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timerId);
  }, [isRunning]);

  return (
    <View style={[styles.timer, { backgroundColor: palette.scrim }]}>
      {isRunning && <Icon name="ellipse" size={10} color="recording" />}
      <AppText role="timer" weight="semiBold" color="onStrong" style={styles.time}>
        {`${formatDuration(Math.min(elapsedSec, maxDurationSec))} / ${formatDuration(maxDurationSec)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.pill,
  },
  time: { fontVariant: ['tabular-nums'] },
});
