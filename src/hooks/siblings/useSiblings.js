import { useTranslation } from 'react-i18next';
import { getMemory } from '../../services/memories.js';
import { addMemoriesToChild, moveMemoriesToChild } from '../../services/siblings/transfers.js';
import { showSnackbar } from '../../store/snackbar.js';
import { navigateBack, resetToTimeline } from '../../utils/navigation.js';
import { useChildren } from '../children/useChildren.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';

const TRANSFER_SERVICES = { add: addMemoriesToChild, move: moveMemoriesToChild };

/** Returns the children other than `childId` that the user can add a memory to. */
export function useSiblingOptions(childId) {
  return useChildren().filter(({ id, canAddMemory }) => canAddMemory && id !== childId);
}

/** Loads the memory once, because a move deletes it while its screen is still open. */
export function useTransferSource(id) {
  return useLocalQuery(['transferSource', id], getMemory);
}

/** Takes `{ action, memoryIds, child, visibility }`, where `action` is `add` or `move`. */
export function useTransferMemories() {
  const { t } = useTranslation();

  return useCancellableMutation(
    (context, { action, child, ...transfer }, task) =>
      TRANSFER_SERVICES[action](context, { ...transfer, childId: child.id }, task),
    {
      onSuccess(result, { action, child }) {
        if (action === 'move') resetToTimeline();
        else navigateBack();
        showSnackbar(t(`siblings.${action}.done`, { name: child.name }));
      },
    },
  );
}
