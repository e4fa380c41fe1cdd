import { MAX_VOICE_DURATION_SEC } from '@minnebo/domain/media/media.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorPresenter } from '../../hooks/common/useErrorPresenter.js';
import { useServiceContext } from '../../hooks/common/useServiceContext.js';
import { useServiceMutation } from '../../hooks/common/useServiceMutation.js';
import { formatDuration } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import StatusPill from '../common/status/StatusPill.js';
import LevelMeter from './LevelMeter.js';

/** Records when mounted. Calls `onFinish` with the asset, or with null after a failure. */
export default function VoiceRecorder({ onFinish }) {
  const { t } = useTranslation();
  const presentError = useErrorPresenter();
  const { useRecorder } = useServiceContext().audio;
  const { durationSec, level, startRecording, stopRecording } = useRecorder({
    onInterrupt: onFinish,
  });

  function handleError(error) {
    onFinish(null);
    presentError(error);
  }

  const startMutation = useServiceMutation(startRecording, { onError: handleError });
  const stopMutation = useServiceMutation(stopRecording, {
    onSuccess: (asset) => onFinish(asset),
    onError: handleError,
  });

  const startOnMount = useEffectEvent(() => startMutation.mutate());
  useEffect(() => startOnMount(), []);

  const isAtLimit = durationSec >= MAX_VOICE_DURATION_SEC;
  const stopAtLimit = useEffectEvent(() => stopMutation.mutate());
  useEffect(() => {
    if (isAtLimit) stopAtLimit();
  }, [isAtLimit]);

  return (
    <Card isPadded>
      <View style={styles.statusRow}>
        <StatusPill color="danger" label={t('recorder.recording')} />
        <AppText variant="small" color="textMuted">
          {t('recorder.limit', { duration: formatDuration(MAX_VOICE_DURATION_SEC) })}
        </AppText>
      </View>
      <AppText role="timer" variant="display" align="center" style={styles.timer}>
        {formatDuration(Math.floor(durationSec))}
      </AppText>
      <LevelMeter level={level} />
      <Button
        icon="stop"
        label={t('recorder.stop')}
        isLoading={!startMutation.isSuccess || stopMutation.isPending}
        onPress={stopMutation.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  timer: { fontVariant: ['tabular-nums'] },
});
