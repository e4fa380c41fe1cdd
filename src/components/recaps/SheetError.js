import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../utils/errors.js';
import Notice from '../common/Notice.js';

/** Mutation options that leave a failure to `SheetError` instead of a dialog. */
export const SHEET_MUTATION_OPTIONS = { onError: undefined };

export default function SheetError({ error, introduction }) {
  const { t } = useTranslation();
  const message = error && [introduction, getErrorMessage(t, error)].filter(Boolean).join(' ');

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Notice icon="alert-circle-outline" color="danger" message={message} />;
}
