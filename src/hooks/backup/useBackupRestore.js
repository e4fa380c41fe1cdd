import { useEffect } from 'react';
import {
  discardBackup,
  openBackup,
  restoreBackup,
} from '../../services/backup/restore/restoreBackup.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { runInBackground } from '../../utils/errors.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useStartupTask } from '../common/useStartupTask.js';

/** Deletes what a restore left behind when the process ended during it. */
export function useRestoreCleanup() {
  useStartupTask(discardBackup);
}

/** `openMutation.data` is the opened backup. Leaving the screen discards its extracted files. */
export function useBackupRestore() {
  const context = useServiceContext();
  const openMutation = useCancellableMutation((serviceContext, variables, task) =>
    openBackup(serviceContext, task),
  );
  const restoreMutation = useCancellableMutation(restoreBackup, {
    onSuccess: resetTimelineQuery,
    onSettled: () => openMutation.reset(),
  });
  useEffect(() => () => runInBackground(context, discardBackup), [context]);
  return { openMutation, restoreMutation };
}
