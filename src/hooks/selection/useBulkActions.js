import { useTranslation } from 'react-i18next';
import {
  applyBulkChange,
  previewBulkChange,
  undoBulkChange,
} from '../../services/selection/changes.js';
import { moveOwnMemories } from '../../services/selection/moves.js';
import { undoMoves } from '../../services/siblings/transfers.js';
import { requireConfirmation } from '../../store/dialog.js';
import { hideSnackbar, showSnackbar } from '../../store/snackbar.js';
import { clearSelection } from '../../store/timelineQuery.js';
import { describeBulkResult, getBulkConfirmation } from '../../utils/bulkFormatters.js';
import { createSubtask } from '../../utils/progress.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useErrorPresenter } from '../common/useErrorPresenter.js';

const PREVIEW_PROGRESS_SHARE = 0.2;

/**
 * `changeMemories` takes a change of `applyBulkChange`, and `moveMemories` takes `{ memoryIds, child,
 * visibility }`. Both end the selection and offer Undo. `runningMutation` is the one in progress.
 */
export function useBulkActions() {
  const { t } = useTranslation();

  async function confirmAndChange(context, change, task) {
    const previewTask = createSubtask(task, 0, PREVIEW_PROGRESS_SHARE);
    const preview = await previewBulkChange(context, change, previewTask);
    const confirmation = getBulkConfirmation(t, change.action, preview);
    if (confirmation) await requireConfirmation(confirmation);
    return applyBulkChange(context, change, createSubtask(task, PREVIEW_PROGRESS_SHARE, 1));
  }

  const [changeMutation, undoChangeMutation] = useUndoableAction(confirmAndChange, undoBulkChange);
  const [moveMutation, undoMoveMutation] = useUndoableAction(moveToChild, undoMoves);
  const mutations = [changeMutation, undoChangeMutation, moveMutation, undoMoveMutation];

  return {
    changeMemories: (change) => changeMutation.mutate(change),
    moveMemories: (transfer) => moveMutation.mutate({ ...transfer, action: 'move' }),
    runningMutation: mutations.find(({ isPending }) => isPending),
  };
}

async function moveToChild(context, { memoryIds, child, visibility }, task) {
  const moves = await moveOwnMemories(context, { memoryIds, childId: child.id, visibility }, task);
  return { changedCount: moves.length, undoEntries: moves };
}

function useUndoableAction(service, undoService) {
  const { t } = useTranslation();
  // No form is open to show an invalid date beside its field.
  const onError = useErrorPresenter();
  const undoMutation = useCancellableMutation(undoService, { onError });
  const mutation = useCancellableMutation(service, {
    onError,
    onMutate: hideSnackbar,
    onSuccess(result, variables) {
      const onPress = () => undoMutation.mutate(result.undoEntries);
      const undoAction = result.changedCount > 0 ? { label: t('common.undo'), onPress } : null;
      clearSelection();
      showSnackbar(describeBulkResult(t, variables, result), undoAction);
    },
  });
  return [mutation, undoMutation];
}
