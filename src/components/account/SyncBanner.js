import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount.js';
import { useUnacknowledgedLostFileCount } from '../../hooks/useStorage.js';
import { useRetrySync, useSyncStatus } from '../../hooks/useSync.js';
import { getErrorCode } from '../../utils/errors.js';
import { describeSyncProgress } from '../../utils/syncFormatters.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import ProgressBar from '../common/ProgressBar.js';
import LostFilesNotice from '../storage/LostFilesNotice.js';
import WaitingVideoNotice from '../storage/WaitingVideoNotice.js';

/** Shows a transfer's progress, or what stops the sync and how to continue. */
export default function SyncBanner() {
  const { t } = useTranslation();
  const account = useAccount();
  const status = useSyncStatus();
  const retryMutation = useRetrySync();
  const lostFileCount = useUnacknowledgedLostFileCount();
  if (!status.isEnabled) return null;

  if (account === null) {
    const action = { label: t('signIn.title'), onPress: () => router.navigate('/sign-in') };
    return (
      <Notice icon="person-outline" color="warning" message={t('sync.signedOut')} action={action} />
    );
  }

  const message = describeFailure(t, status);
  if (message) {
    const { isPending, mutate } = retryMutation;
    const action = { label: t('common.retry'), isLoading: isPending, onPress: mutate };
    return <Notice icon="cloud-offline-outline" color="danger" message={message} action={action} />;
  }

  if (lostFileCount > 0) return <LostFilesNotice fileCount={lostFileCount} />;

  const transfer = describeSyncProgress(t, status);
  if (!transfer) return <WaitingVideoNotice />;
  const { label, progress } = transfer;
  return (
    <Card isPadded>
      <AppText aria-hidden variant="small" weight="semiBold">
        {label}
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}

function describeFailure(t, { failedCount, errorCode, downloadError }) {
  const isDiskFull = downloadError && getErrorCode(downloadError) === 'disk_full';
  if (failedCount === 0) return isDiskFull ? t('sync.diskFull') : null;
  const reason = t([`sync.reasons.${errorCode}`, 'sync.reasons.other']);
  return t('sync.notSynced', { count: failedCount, reason });
}
