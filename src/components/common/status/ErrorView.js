import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../utils/errors.js';
import MessageView from './MessageView.js';

// A retry cannot change these results.
const PERMANENT_ERROR_CODES = ['not_found', 'forbidden'];

export default function ErrorView({ error, onRetry }) {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);

  if (PERMANENT_ERROR_CODES.includes(error.code)) {
    return (
      <MessageView
        icon="eye-off-outline"
        title={t('common.unavailable')}
        message={message}
        action={{ label: t('common.goToTimeline'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <MessageView
      icon="alert-circle-outline"
      color="danger"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
