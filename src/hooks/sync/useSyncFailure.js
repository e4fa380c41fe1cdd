import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../utils/errors.js';
import { useAccount } from '../account/useAccount.js';
import { useRetrySync, useSyncStatus } from './useSync.js';

/** Returns the `Notice` props that say what stops the sync and how to continue, or null. */
export function useSyncFailure() {
  const { t } = useTranslation();
  const account = useAccount();
  const status = useSyncStatus();
  const { isPending, mutate } = useRetrySync();
  if (!status.isEnabled) return null;

  if (account === null) {
    const action = { label: t('signIn.title'), onPress: () => router.navigate('/sign-in') };
    return { icon: 'person-outline', color: 'warning', message: t('sync.signedOut'), action };
  }
  const message = describeFailure(t, status);
  const action = { label: t('common.retry'), isLoading: isPending, onPress: mutate };
  return message && { icon: 'cloud-offline-outline', color: 'danger', message, action };
}

function describeFailure(t, { failedCount, errorCode, downloadError }) {
  const isDiskFull = downloadError && getErrorCode(downloadError) === 'disk_full';
  if (failedCount === 0) return isDiskFull ? t('sync.diskFull') : null;
  const reason = t([`sync.reasons.${errorCode}`, 'sync.reasons.other']);
  return t('sync.notSynced', { count: failedCount, reason });
}
