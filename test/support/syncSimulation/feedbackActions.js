import { deleteComment, getFeedback, setReaction } from '../../../src/services/feedback.js';
import { writeComment } from '../features/feedback.js';
import { findLocalChild } from './family.js';
import { createMemoryAction } from './memoryActions.js';

/** What a user can do offline. Each takes `(family, device, index)`, where `index` picks a memory. */
export const FEEDBACK_ACTIONS = {
  addComment: createMemoryAction(isCommentable, (family, device, memory) =>
    writeComment(device, memory),
  ),
  deleteComment: createMemoryAction(isCommentable, async (family, { context }, memory) => {
    const { comments } = await getFeedback(context, memory.id);
    const comment = comments.find(({ isDeletable }) => isDeletable);
    if (!comment) return;
    await deleteComment(context, comment.id);
    family.feedback.recordDeletion(comment);
  }),
  toggleReaction: createMemoryAction(isCommentable, (family, { context }, { id, hasOwnReaction }) =>
    setReaction(context, { memoryId: id, hasOwnReaction: !hasOwnReaction }),
  ),
};

async function isCommentable(device, memory, family) {
  return !memory.deletedAt && (await findLocalChild(family, device))?.canAddMemory;
}
