import { useTranslation } from 'react-i18next';
import { deleteMemory, getMemory, restoreMemory } from '../services/memories.js';
import { showSnackbar } from '../store/snackbar.js';
import { navigateBack } from '../utils/navigation.js';
import { useLocalQuery } from './useLocalQuery.js';
import { useServiceMutation } from './useServiceMutation.js';

/** The tables that a memory is read from, including its `syncState` and `authorName`. */
export const MEMORY_TABLES = ['memories', 'outbox', 'members', 'children'];

export function useMemory(id) {
  return useLocalQuery({
    queryKey: ['memory', id],
    tables: MEMORY_TABLES,
    queryFn: (context) => getMemory(context, id),
  });
}

export function useRestoreMemory() {
  return useServiceMutation(restoreMemory);
}

/** Deletes the memory, leaves its screen and offers Undo. */
export function useDeleteMemory() {
  const { t } = useTranslation();
  const restoreMutation = useRestoreMemory();
  return useServiceMutation(deleteMemory, {
    onSuccess(result, id) {
      navigateBack();
      showSnackbar(t('memory.deleted'), {
        label: t('common.undo'),
        onPress: () => restoreMutation.mutate(id),
      });
    },
  });
}
