import { useTranslation } from 'react-i18next';
import {
  listDeletedMemories,
  purgeDeletedMemories,
  purgeExpiredMemories,
} from '../services/recentlyDeleted.js';
import { requireDeletionConfirmation } from '../store/dialog.js';
import { useForegroundEffect } from './common/useForegroundEffect.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { NO_ERROR_DIALOG, useServiceMutation } from './common/useServiceMutation.js';
import { useToday } from './common/useToday.js';

export function useDeletedMemories() {
  return useLocalQuery(['deletedMemories', useToday()], listDeletedMemories, {
    tables: ['memories', 'children', 'outbox'],
  });
}

export function usePurgeMemories() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, ids) => {
    await requireDeletionConfirmation({
      title: t('recentlyDeleted.purgeTitle', { count: ids.length }),
      message: t('recentlyDeleted.purgeMessage'),
      confirmLabel: t('deletion.submit'),
    });
    await purgeDeletedMemories(context, ids);
  });
}

export function useExpiredMemoryPurge() {
  // The user did not start this purge, so a failure shows no dialog. The next foreground retries it.
  const mutation = useServiceMutation(purgeExpiredMemories, NO_ERROR_DIALOG);
  useForegroundEffect(() => mutation.mutate());
}
