import {
  confirmBackupSaved,
  dismissBackupReminder,
  getBackupReminder,
  getLastBackup,
} from '../../services/backup/backupStatus.js';
import { navigateBack } from '../../utils/navigation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useToday } from '../common/useToday.js';

/** Returns `{ method, timestamp }`: undefined while it loads, and null without a backup. */
export function useLastBackup() {
  return useLocalQuery({ queryKey: ['lastBackup'], tables: ['settings'], queryFn: getLastBackup })
    .data;
}

export function useBackupReminder() {
  return useLocalQuery({
    queryKey: ['backupReminder', useToday()],
    tables: ['memories', 'children', 'settings'],
    queryFn: getBackupReminder,
  }).data;
}

export function useDismissBackupReminder() {
  return useServiceMutation(dismissBackupReminder);
}

export function useConfirmBackupSaved() {
  return useServiceMutation(confirmBackupSaved, { onSuccess: navigateBack });
}
