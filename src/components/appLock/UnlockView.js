import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useForegroundEffect } from '../../hooks/common/useForegroundEffect.js';
import { useUnlockApp } from '../../hooks/useAppLock.js';
import { getErrorMessage } from '../../utils/errors.js';
import MessageView from '../common/status/MessageView.js';

export default function UnlockView({ onUnlock }) {
  const { t } = useTranslation();
  const { error, isIdle, mutate } = useUnlockApp(onUnlock);
  const hasFailed = error && error.code !== 'cancelled';

  // Closing the prompt returns the app to the foreground, so only the first prompt is automatic.
  useForegroundEffect(() => {
    if (isIdle && AppState.currentState === 'active') mutate();
  });

  return (
    <MessageView
      icon="lock-closed-outline"
      title={t('appLock.lockedTitle')}
      message={hasFailed ? getErrorMessage(t, error) : t('appLock.lockedMessage')}
      action={{ label: t('appLock.unlock'), onPress: () => mutate() }}
    />
  );
}
