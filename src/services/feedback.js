import { AppError } from '@minnebo/domain/errors.js';
import { assertAllowed, isAllowed } from '@minnebo/domain/permissions.js';
import { MAX_COMMENT_LENGTH } from '@minnebo/domain/records/comment.js';
import { normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { purgeRecords, saveRecords } from '../database/common/records.js';
import { selectById } from '../database/common/table.js';
import { commentTable } from '../database/feedback/comments.js';
import { reactionTable } from '../database/feedback/reactions.js';
import { getActiveRole, getChild, getUserId } from './common/access.js';
import { createId } from './common/ids.js';
import { runInTransaction } from './common/journal.js';
import { getTimestamp } from './common/time.js';
import { getMemory } from './memories.js';

// Feedback is a memory's comments and reactions. The app shows a reaction as a heart.

/** Returns `{ comments, reactions }`, oldest first. A comment has `isDeletable` for the user's role. */
export async function getFeedback(context, memoryId) {
  const { database } = context;
  const role = await getRole(context, await getMemory(context, memoryId));
  const comments = await commentTable.selectRowsOfParents(database, [memoryId]);
  return {
    comments: comments.map((comment) => ({
      ...comment,
      isDeletable: isAllowed('comment.delete', { role, isAuthor: comment.isOwn }),
    })),
    reactions: await reactionTable.selectRowsOfParents(database, [memoryId]),
  };
}

export async function getComment({ database }, id) {
  const comment = await selectById(database, commentTable, id);
  if (comment) return comment;
  throw new AppError('not_found', `commentId ${id} does not exist`);
}

export async function addComment(context, { memoryId, body: typedBody }) {
  const body = normalizeParagraphs(typedBody);
  validateRequiredText('body', body);
  validateTextLength('body', body, MAX_COMMENT_LENGTH);
  return runInTransaction(context, (transactionContext) =>
    addAttachment(transactionContext, 'comment', { memoryId, body }),
  );
}

export function deleteComment(context, id) {
  return runInTransaction(context, async (transactionContext) =>
    deleteAttachment(transactionContext, 'comment', await getComment(transactionContext, id)),
  );
}

export function setReaction(context, { memoryId, hasOwnReaction }) {
  return runInTransaction(context, async (transactionContext) => {
    const { reactions } = await getFeedback(transactionContext, memoryId);
    const ownReactions = reactions.filter((reaction) => reaction.isOwn);
    if (!hasOwnReaction) {
      for (const row of ownReactions) await deleteAttachment(transactionContext, 'reaction', row);
    } else if (ownReactions.length === 0) {
      await addAttachment(transactionContext, 'reaction', { memoryId });
    }
  });
}

async function addAttachment(context, type, fields) {
  const memory = await getMemory(context, fields.memoryId);
  assertAllowed(`${type}.write`, { role: await getRole(context, memory), isAuthor: true });
  const row = {
    ...fields,
    id: createId(context),
    childId: memory.childId,
    authorId: await getUserId(context),
    createdAt: getTimestamp(context),
  };
  await saveRecords(context.database, type, [row]);
  return row;
}

async function deleteAttachment(context, type, row) {
  assertAllowed(`${type}.delete`, { role: await getRole(context, row), isAuthor: row.isOwn });
  await purgeRecords(context.database, type, [row]);
}

async function getRole(context, { childId }) {
  return getActiveRole(await getChild(context, childId));
}
