import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import {
  useHasWaitingDownloads,
  useWaitingVideoCount,
} from '../../hooks/storage/useMeteredNetwork.js';
import { useRetrySync, useSyncStatus } from '../../hooks/sync/useSync.js';
import { describeSyncProgress } from '../../utils/syncFormatters.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/lists/ListRow.js';

/** What sync is doing, and when it last finished. A press syncs now. */
export default function SyncStatusRow() {
  const { t } = useTranslation();
  const today = useToday();
  const status = useSyncStatus();
  const waitingVideoCount = useWaitingVideoCount();
  const hasWaitingDownloads = useHasWaitingDownloads();
  const retryMutation = useRetrySync();

  return (
    <ListRow
      {...describeStatus(t, { ...status, waitingVideoCount, hasWaitingDownloads })}
      subtitle={formatLastSync(t, status.lastSyncedAt, today)}
      trailing={<Icon name="refresh-outline" color="textMuted" />}
      onPress={retryMutation.mutate}
    />
  );
}

function describeStatus(t, status) {
  const { isSyncing, isDownloading, runError, downloadError } = status;
  const transfer = describeSyncProgress(t, status);
  if (transfer) return { icon: transfer.icon, title: transfer.label };
  if (isSyncing) return { icon: 'sync-outline', title: t('sync.syncing') };
  if (runError?.code === 'offline') {
    return { icon: 'cloud-offline-outline', color: 'warning', title: t('sync.offline') };
  }
  if (runError || status.failedCount > 0) {
    const title = runError ? t('sync.failed') : t('sync.rejected', { count: status.failedCount });
    return { icon: 'alert-circle-outline', color: 'warning', title };
  }
  if (status.waitingVideoCount > 0) return { icon: 'wifi-outline', title: t('metered.waiting') };
  if (status.pendingCount > 0) {
    return { icon: 'time-outline', title: t('sync.waiting', { count: status.pendingCount }) };
  }
  if (isDownloading) return { icon: 'cloud-download-outline', title: t('sync.downloading') };
  if (downloadError) {
    return { icon: 'cloud-download-outline', color: 'warning', title: t('sync.downloadFailed') };
  }
  if (status.hasWaitingDownloads) return { icon: 'wifi-outline', title: t('metered.downloads') };
  return { icon: 'checkmark-circle-outline', color: 'success', title: t('sync.upToDate') };
}

function formatLastSync(t, timestamp, today) {
  if (!timestamp) return t('sync.neverSynced');
  const isToday = getLocalDate(new Date(timestamp)) === today;
  return t(isToday ? 'sync.lastSyncedToday' : 'sync.lastSynced', { timestamp });
}
