import { deleteComment, getFeedback, setReaction } from '../../../src/services/feedback.js';
import { writeComment } from '../features/feedback.js';
import { findLocalChild, listFamilyMemories } from './family.js';

/** What a user can do offline. Each takes `(family, device, index)`, where `index` picks a memory. */
export const FEEDBACK_ACTIONS = {
  addComment: createFeedbackAction((family, device, memory) => writeComment(device, memory)),
  deleteComment: createFeedbackAction(async (family, { context }, memory) => {
    const { comments } = await getFeedback(context, memory.id);
    const comment = comments.find(({ isDeletable }) => isDeletable);
    if (!comment) return;
    await deleteComment(context, comment.id);
    family.feedback.recordDeletion(comment);
  }),
  toggleReaction: createFeedbackAction((family, { context }, { id, hasOwnReaction }) =>
    setReaction(context, { memoryId: id, hasOwnReaction: !hasOwnReaction }),
  ),
};

function createFeedbackAction(performAction) {
  return async (family, device, index) => {
    if (!(await findLocalChild(family, device))?.canAddMemory) return;
    const memories = (await listFamilyMemories(family, device)).filter(
      ({ deletedAt }) => !deletedAt,
    );
    if (memories.length > 0) await performAction(family, device, memories[index % memories.length]);
  };
}
