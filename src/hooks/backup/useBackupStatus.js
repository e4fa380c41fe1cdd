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
  return useLocalQuery(['lastBackup'], getLastBackup, { tables: ['settings'] }).data;
}

export function useBackupReminder() {
  return useLocalQuery(['backupReminder', useToday()], getBackupReminder, {
    tables: ['memories', 'children', 'settings'],
  }).data;
}

export function useDismissBackupReminder() {
  return useServiceMutation(dismissBackupReminder);
}

export function useConfirmBackupSaved() {
  return useServiceMutation(confirmBackupSaved, { onSuccess: navigateBack });
}
