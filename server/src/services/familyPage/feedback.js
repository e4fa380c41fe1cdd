import { AppError } from '@minnebo/domain/errors.js';
import { MAX_COMMENT_LENGTH } from '@minnebo/domain/records/comment.js';
import { normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { v7 as createUuid, v5 as deriveUuid } from 'uuid';
import { formatTimestamp } from '../../utils/time.js';
import { pushChanges } from '../sync/push.js';
import { getMemory } from './journals.js';

// Hearts and comments from the family page. Each is an ordinary push, with a push's checks.

/** A form that is sent twice gives the same `changeId`, and so one comment. Returns its ID. */
export async function addComment(context, accountId, target, { formId, body: typedBody }) {
  const body = normalizeParagraphs(typedBody);
  validateRequiredText('body', body);
  validateTextLength('body', body, MAX_COMMENT_LENGTH);
  const memory = getMemory(context, accountId, target);
  const id = deriveUuid(body, formId);
  const data = { ...buildAttachmentData(context, memory), body };
  await applyChanges(context, accountId, memory, [buildCreation('comment', id, data)]);
  return id;
}

export async function deleteComment(context, accountId, target, commentId) {
  const memory = getMemory(context, accountId, target);
  const comments = memory.comments.filter(({ id }) => id === commentId);
  await applyChanges(context, accountId, memory, comments.map(buildDeletion));
}

export async function setReaction(context, accountId, target, hasOwnReaction) {
  const memory = getMemory(context, accountId, target);
  const changes = hasOwnReaction
    ? [buildCreation('reaction', createUuid(), buildAttachmentData(context, memory))]
    : memory.reactions.filter(({ isAuthor }) => isAuthor).map(buildDeletion);
  await applyChanges(context, accountId, memory, changes);
}

function buildAttachmentData({ getNowMs }, { id, childId }) {
  return { childId, memoryId: id, createdAt: formatTimestamp(getNowMs()) };
}

function buildCreation(type, id, data) {
  return { changeId: id, operation: 'put', type, id, baseRevision: 0, data };
}

/** Deleting an attachment ignores `baseRevision`. */
function buildDeletion({ type, id }) {
  return { changeId: createUuid(), operation: 'delete', type, id, baseRevision: 0 };
}

async function applyChanges(context, accountId, { childId }, changes) {
  const { results } = await pushChanges(context, accountId, { childId, changes });
  const failure = results.find(({ status }) => status !== 'applied');
  if (!failure) return;
  const { changeId, status, error } = failure;
  throw new AppError(error?.code ?? 'invalid_request', `change ${changeId} has status ${status}`);
}
