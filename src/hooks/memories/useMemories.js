import { useTranslation } from 'react-i18next';
import {
  deleteMemory,
  getMemory,
  undeleteMemories,
  undeleteMemory,
} from '../../services/memories.js';
import { listSharedChildHidings } from '../../services/sync/hidings.js';
import { showSnackbar } from '../../store/snackbar.js';
import { navigateBack } from '../../utils/navigation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useLinkedDeletionConfirmation } from '../siblings/useLinkedMemories.js';
import { useAuthorLossConfirmation } from './useAuthorLossConfirmation.js';

/** The tables that a memory is read from, including its `syncState` and `authorName`. */
export const MEMORY_TABLES = ['memories', 'outbox', 'members', 'children'];

export function useMemory(id) {
  return useLocalQuery(['memory', id], getMemory, { tables: MEMORY_TABLES });
}

export function useUndeleteMemory() {
  return useServiceMutation(undeleteMemory);
}

export function useDeleteMemory() {
  const { t } = useTranslation();
  const undeleteMutation = useServiceMutation(undeleteMemories);
  const confirmAuthorLoss = useAuthorLossConfirmation('delete');
  const confirmLinkedDeletion = useLinkedDeletionConfirmation();

  async function confirmAndDelete(context, memory) {
    await confirmAuthorLoss(memory);
    await confirmLinkedDeletion(memory);
    const deletedIds = await deleteMemory(context, memory.id);
    const hidings = await listSharedChildHidings(context);
    return { deletedIds, isStillShared: hidings.some(({ id }) => deletedIds.includes(id)) };
  }

  return useServiceMutation(confirmAndDelete, {
    onSuccess({ deletedIds, isStillShared }) {
      navigateBack();
      showSnackbar(t(isStillShared ? 'hiding.deleted' : 'memory.deleted'), {
        label: t('common.undo'),
        onPress: () => undeleteMutation.mutate(deletedIds),
      });
    },
  });
}
