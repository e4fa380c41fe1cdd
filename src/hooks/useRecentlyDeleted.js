import {
  listDeletedMemories,
  purgeDeletedMemories,
  purgeExpiredMemories,
} from '../services/recentlyDeleted.js';
import { useForegroundEffect } from './common/useForegroundEffect.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { NO_ERROR_DIALOG, useServiceMutation } from './common/useServiceMutation.js';
import { useToday } from './common/useToday.js';

export function useDeletedMemories() {
  const today = useToday();
  return useLocalQuery({
    queryKey: ['deletedMemories', today],
    tables: ['memories', 'children', 'outbox'],
    queryFn: listDeletedMemories,
  });
}

export function usePurgeMemories() {
  return useServiceMutation(purgeDeletedMemories);
}

export function useExpiredMemoryPurge() {
  // The user did not start this purge, so a failure shows no dialog. The next foreground retries it.
  const mutation = useServiceMutation(purgeExpiredMemories, NO_ERROR_DIALOG);
  useForegroundEffect(() => mutation.mutate());
}
