import { useEffect } from 'react';
import { discardBackup, openBackup, restoreBackup } from '../services/restore/restoreBackup.js';
import { resetTimelineQuery } from '../store/timelineQuery.js';
import { logUnexpectedError } from '../utils/errors.js';
import { useCancellableMutation } from './useCancellableMutation.js';
import { useJournal } from './useJournal.js';

/** Deletes what a restore left behind when the process ended during it. */
export function useRestoreCleanup() {
  const context = useJournal();
  useEffect(() => discardInBackground(context), [context]);
}

/** `openMutation.data` is the opened backup. Leaving the screen discards its extracted files. */
export function useRestore() {
  const context = useJournal();
  const openMutation = useCancellableMutation((serviceContext, variables, task) =>
    openBackup(serviceContext, task),
  );
  const restoreMutation = useCancellableMutation(restoreBackup, {
    onSuccess: resetTimelineQuery,
    onSettled: () => openMutation.reset(),
  });
  useEffect(() => () => discardInBackground(context), [context]);
  return { openMutation, restoreMutation };
}

function discardInBackground(context) {
  // After a failure, the next start of the app deletes the files.
  discardBackup(context).catch((error) => logUnexpectedError(context, error));
}
