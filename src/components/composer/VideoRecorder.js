import { AppError } from '@minnebo/domain/errors.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorPresenter } from '../../hooks/common/useErrorPresenter.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useServiceContext } from '../../hooks/common/useServiceContext.js';
import { useServiceMutation } from '../../hooks/common/useServiceMutation.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import IconButton from '../common/controls/IconButton.js';
import FullScreenModal from '../media/FullScreenModal.js';
import RecordingTimer from './RecordingTimer.js';

/** Calls `onFinish` with the asset, or with null if nothing was recorded. */
export default function VideoRecorder({ maxDurationSec, onFinish }) {
  const { t } = useTranslation();
  const { VideoCamera, logger } = useServiceContext();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const presentError = useErrorPresenter();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [isReady, setIsReady] = useState(false);

  function handleError(error) {
    onFinish(null);
    presentError(new AppError('camera_failed', error.message));
  }

  function handleMountError(error) {
    logger.logError(error);
    handleError(error);
  }

  const recordMutation = useServiceMutation(
    () => cameraRef.current.recordVideo({ maxDurationSec }),
    {
      onSuccess: (asset) => onFinish(asset),
      onError: handleError,
    },
  );
  const isRecording = recordMutation.isPending;
  const stopRecording = () => cameraRef.current.stopRecording();

  return (
    <FullScreenModal
      status={<RecordingTimer isRunning={isRecording} maxDurationSec={maxDurationSec} />}
      onClose={isRecording ? stopRecording : () => onFinish(null)}
    >
      <VideoCamera
        ref={cameraRef}
        facing={facing}
        style={styles.camera}
        onReady={() => setIsReady(true)}
        onError={handleMountError}
      />
      <View style={[styles.controls, { bottom: insets.bottom + SPACING.xxl }]}>
        <AppPressable
          label={t(isRecording ? 'recorder.stop' : 'recorder.start')}
          disabled={!isReady}
          onPress={isRecording ? stopRecording : () => recordMutation.mutate()}
          style={[
            styles.shutter,
            { borderColor: palette.onStrong, backgroundColor: palette.scrim },
          ]}
        >
          <View
            style={[
              isRecording ? styles.stopShape : styles.recordShape,
              { backgroundColor: palette.recording },
            ]}
          />
        </AppPressable>
        {!isRecording && (
          <IconButton
            icon="camera-reverse-outline"
            variant="overlay"
            size="regular"
            label={t('recorder.switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            style={[styles.switchButton, { right: insets.right + SPACING.xl }]}
          />
        )}
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: CORNER_RADII.pill,
  },
  recordShape: { width: 62, height: 62, borderRadius: CORNER_RADII.pill },
  stopShape: { width: 32, height: 32, borderRadius: 8 },
  switchButton: { position: 'absolute' },
});
