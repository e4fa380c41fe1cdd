import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { freeUpSpace, setKeepsOriginals } from '../../services/storage/eviction.js';
import {
  acknowledgeLostFiles,
  countUnacknowledgedLostFiles,
  listRecordsWithLostFiles,
} from '../../services/storage/lostFiles.js';
import { completeDownloads } from '../../services/storage/missingFiles.js';
import { fetchAccountUsage, getDeviceUsage } from '../../services/storage/usage.js';
import { requireConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { formatSize } from '../../utils/formatSize.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

const LOST_FILE_TABLES = ['settings', 'memories', 'children'];

/** Returns the device's usage, and the mutations that change it. */
export function useDeviceStorage() {
  const { t } = useTranslation();
  const context = useServiceContext();
  // `getDeviceUsage` reads every thumbnail's size, which is too slow to repeat after each commit.
  const usageQuery = useQuery({
    queryKey: ['deviceUsage'],
    queryFn: ({ signal }) => getDeviceUsage(context, { signal }),
  });
  const onSettled = () => usageQuery.refetch();
  const evictionMutation = useCancellableMutation(
    (_, variables, task) => freeUpSpace(context, task),
    { onSettled },
  );
  const downloadMutation = useCancellableMutation(
    (_, variables, task) => completeDownloads(context, task),
    { onSettled },
  );
  const freeUpMutation = useServiceMutation(async () => {
    await confirmEviction(t);
    evictionMutation.mutate(null, { onSuccess: (freedBytes) => showFreedBytes(t, freedBytes) });
  });
  const keepMutation = useServiceMutation(async (_, keepsOriginals) => {
    if (!keepsOriginals) await confirmEviction(t);
    await setKeepsOriginals(context, keepsOriginals);
    if (!keepsOriginals) evictionMutation.mutate();
  });
  return { usageQuery, evictionMutation, downloadMutation, freeUpMutation, keepMutation };
}

export function useAccountUsage() {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['accountUsage'],
    queryFn: ({ signal }) => fetchAccountUsage(context, signal),
  });
}

export function useRecordsWithLostFiles() {
  const { data: records = [] } = useLocalQuery(['recordsWithLostFiles'], listRecordsWithLostFiles, {
    tables: LOST_FILE_TABLES,
  });
  return records;
}

export function useUnacknowledgedLostFileCount() {
  const { data: fileCount = 0 } = useLocalQuery(
    ['unacknowledgedLostFileCount'],
    countUnacknowledgedLostFiles,
    { tables: LOST_FILE_TABLES },
  );
  return fileCount;
}

export function useAcknowledgeLostFiles() {
  return useServiceMutation(acknowledgeLostFiles);
}

function showFreedBytes(t, freedBytes) {
  const size = formatSize(t, freedBytes);
  showSnackbar(t(freedBytes > 0 ? 'storage.freed' : 'storage.nothingFreed', { size }));
}

function confirmEviction(t) {
  return requireConfirmation({
    icon: 'cloud-done-outline',
    title: t('storage.removeTitle'),
    message: t('storage.removeMessage'),
    confirmLabel: t('storage.remove'),
  });
}
