import { useTranslation } from 'react-i18next';
import {
  addComment,
  deleteComment,
  getComment,
  getFeedback,
  setReaction,
} from '../services/feedback.js';
import { requireDeletionConfirmation } from '../store/dialog.js';
import { useChildren } from './children/useChildren.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { MEMORY_TABLES } from './memories/useMemories.js';

export function useFeedback(memoryId) {
  return useLocalQuery(['feedback', memoryId], getFeedback, {
    tables: ['comments', 'reactions', ...MEMORY_TABLES],
  });
}

export function useComment(id) {
  return useLocalQuery(['comment', id], getComment, { tables: ['comments'] });
}

export function useFeedbackControls({ childId }) {
  const child = useChildren().find(({ id }) => id === childId);
  return { canReact: child?.canAddMemory, canComment: child?.canAddMemory && child.sharedCloud };
}

export function useSetReaction() {
  return useServiceMutation(setReaction);
}

export function useAddComment() {
  return useServiceMutation(addComment);
}

export function useDeleteComment() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, id) => {
    await requireDeletionConfirmation({
      title: t('comments.deleteTitle'),
      message: t('comments.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    await deleteComment(context, id);
  });
}
