import { randomUUID } from 'node:crypto';
import { html } from '@minnebo/domain/html.js';
import { renderField, renderForm } from './forms.js';
import { renderLink, renderLinkButton, renderNote, renderText } from './layout.js';
import { getMemoryPath } from './paths.js';

const SUMMARY_COMMENT_COUNT = 3;
const HEART_SHAPE = 'M12 21 4 12.6a5.3 5.3 0 0 1 8-6.9 5.3 5.3 0 0 1 8 6.9Z';

/** The hearts and the latest comments of a memory in a list. */
export function renderFeedbackSummary(view, memory) {
  const { t } = view;
  const { id, childId, comments, canGiveFeedback } = memory;
  if (!canGiveFeedback && comments.length + memory.reactions.length === 0) return null;
  const path = getMemoryPath(childId, id);
  const count = comments.length;
  const commentsLink = renderLink(`${path}#feedback-${id}`, t('comments.showAll', { count }));
  const formLink = renderLinkButton(`${path}#body`, t('comments.write'), 'secondary');
  return html`<div class="feedback stack" id="feedback-${id}">
    ${renderReactions(t, memory)} ${count > SUMMARY_COMMENT_COUNT && commentsLink}
    ${comments.slice(-SUMMARY_COMMENT_COUNT).map((comment) => renderComment(view, comment))}
    ${canGiveFeedback && html`<div class="row">${renderReactionForm(view, memory)} ${formLink}</div>`}
  </div>`;
}

export function renderFeedback(view, memory, draft) {
  const { id, comments, canGiveFeedback } = memory;
  return html`<div class="feedback stack" id="feedback-${id}">
    ${renderReactions(view.t, memory)} ${canGiveFeedback && renderReactionForm(view, memory)}
    ${comments.map((comment) => renderComment(view, comment))}
    ${(canGiveFeedback || draft.error) && renderCommentForm(view, draft)}
  </div>`;
}

function renderReactions(t, { reactions }) {
  if (reactions.length === 0) return null;
  const names = reactions.map((reaction) => getAuthorName(t, reaction));
  const text = t('familyPage.hearts', { count: names.length, names });
  return html`<p class="hearts">${renderHeartIcon(true)} ${text}</p>`;
}

function renderReactionForm({ t, path }, { id, childId, reactions }) {
  const hasOwnReaction = reactions.some(({ isAuthor }) => isAuthor);
  return renderForm({
    action: `${getMemoryPath(childId, id)}/reaction`,
    values: { hasOwnReaction: String(!hasOwnReaction), next: `${path}#feedback-${id}` },
    label: [
      renderHeartIcon(hasOwnReaction),
      hasOwnReaction ? t('reactions.remove') : t('reactions.add'),
    ],
    buttonClass: 'button secondary',
  });
}

function renderHeartIcon(isFilled) {
  return html`<svg class="heart ${isFilled && 'filled'}" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${HEART_SHAPE}" />
  </svg>`;
}

function renderComment(view, comment) {
  const { t } = view;
  return html`<div class="comment" id="${comment.id}">
    <p>
      <span class="label">${getAuthorName(t, comment)}</span>
      <span class="muted">${t('format.shortDate', { date: comment.createdAt })}</span>
    </p>
    ${renderText(comment.body)} ${comment.canDelete && renderCommentDeletion(view, comment)}
  </div>`;
}

/** Opening the `details` element is the confirmation step. */
function renderCommentDeletion({ t, path }, { id, childId, memoryId }) {
  const form = renderForm({
    action: `${getMemoryPath(childId, memoryId)}/delete-comment`,
    values: { commentId: id, next: `${path}#feedback-${memoryId}` },
    fields: renderNote(t('comments.deleteMessage')),
    label: t('comments.delete'),
    buttonClass: 'button danger',
  });
  return html`<details>
    <summary class="link">${t('familyPage.deleteComment')}</summary>
    ${form}
  </details>`;
}

function renderCommentForm({ t, path }, { body, error }) {
  const fields = renderField(
    { name: 'body', label: t('comments.write'), hint: t('familyPage.commentHint'), error },
    (attributes) => html`<textarea ${attributes} rows="3">${body}</textarea>`,
  );
  const values = { formId: randomUUID() };
  return renderForm({ action: path, values, error, fields, label: t('comments.send') });
}

function getAuthorName(t, { authorName }) {
  return authorName ?? t('family.unnamedMember');
}
