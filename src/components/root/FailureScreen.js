import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '../../utils/errors.js';
import AppText from '../common/AppText.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';

/** Replaces the whole app. It needs neither the database nor the router. */
export default function FailureScreen({ titleKey, error, onRetry }) {
  const { t } = useTranslation();
  const isCauseKnown = getErrorCode(error) !== 'unexpected';
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollScreen>
      <MessageView
        icon="alert-circle-outline"
        color="danger"
        title={t(titleKey)}
        message={isCauseKnown ? getErrorMessage(t, error) : t('common.failureHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      >
        <AppText selectable variant="caption" color="textMuted" align="center" numberOfLines={6}>
          {error.message}
        </AppText>
      </MessageView>
    </ScrollScreen>
  );
}
