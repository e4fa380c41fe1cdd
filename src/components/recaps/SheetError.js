import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../utils/errors.js';
import Notice from '../common/status/Notice.js';

export default function SheetError({ error, introduction }) {
  const { t } = useTranslation();
  const message = error && [introduction, getErrorMessage(t, error)].filter(Boolean).join(' ');

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Notice icon="alert-circle-outline" color="danger" message={message} />;
}
