import { html } from '@minnebo/domain/html.js';
import { filterMediaByType, filterVisualMedia } from '@minnebo/domain/media/media.js';
import { formatAuthorName, formatReactionAuthors } from '../../../../utils/feedbackFormatters.js';
import {
  formatAge,
  formatAuthor,
  formatQuote,
  getMemoryLabel,
} from '../../../../utils/formatters.js';

export function renderMemoryCard(t, child, memory) {
  const { kind, date, title, body, isPrivate, isConflictCopy } = memory;
  const media = memory.media.filter((item) => item.file);
  const subtitleParts = [
    t('format.date', { date }),
    formatAge(t, child.birthDate, date),
    formatAuthor(t, memory),
  ];
  const badges = [
    kind === 'milestone' && `★ ${t('memory.kinds.milestone')}`,
    isPrivate && t('memory.private'),
    isConflictCopy && t('memory.conflictCopy', { context: memory.copyReason }),
  ];
  const missingCount = memory.media.length - media.length;

  return html`<article class="card ${kind}">
    ${renderGallery(t, memory, filterVisualMedia(media))}
    <div class="content">
      ${renderBadges(badges.filter(Boolean))}
      ${kind === 'quote' && html`<blockquote>${formatQuote(t, body)}</blockquote>`}
      ${title && html`<h3>${title}</h3>`} ${kind !== 'quote' && renderText(body)}
      ${filterMediaByType(media, 'audio').map(renderAudio)}
      ${
        missingCount > 0 &&
        html`<p class="missing">${t('htmlExport.missingFiles', { count: missingCount })}</p>`
      }
      <p class="muted">${subtitleParts.filter(Boolean).join(' · ')}</p>
      ${renderReactions(t, memory.reactions)}
      ${memory.comments.map((comment) => renderComment(t, comment))}
    </div>
  </article>`;
}

/** The card of a recap or a letter. */
export function renderStoryCard({ badge, title, text, caption, thumbnails = [] }) {
  const images = thumbnails.map((path) => html`<img src="../${path}" alt="" loading="lazy" />`);
  return html`<article class="card">
    ${images.length > 0 && html`<div class="strip">${images}</div>`}
    <div class="content">
      ${renderBadges([badge])}
      <h3>${title}</h3>
      ${renderText(text)}
      <p class="muted">${caption}</p>
    </div>
  </article>`;
}

function renderReactions(t, reactions) {
  return (
    reactions.length > 0 && html`<p class="reactions">♥ ${formatReactionAuthors(t, reactions)}</p>`
  );
}

function renderComment(t, comment) {
  return html`<div class="comment">
    <strong>${formatAuthorName(t, comment)}</strong>
    <span class="muted">${t('format.date', { date: comment.createdAt })}</span>
    ${renderText(comment.body)}
  </div>`;
}

function renderText(text) {
  return text && html`<p class="body">${text}</p>`;
}

function renderBadges(labels) {
  const badges = labels.map((label) => html`<span>${label}</span>`);
  return badges.length > 0 && html`<p class="badges">${badges}</p>`;
}

function renderGallery(t, memory, items) {
  const label = getMemoryLabel(t, memory);
  const elements = [
    ...filterMediaByType(items, 'photo').map((item) => renderPhoto(item, label)),
    ...filterMediaByType(items, 'video').map((item) => renderVideo(item, label)),
  ];
  return elements.length > 0 && html`<div class="gallery">${elements}</div>`;
}

/** The width and height reserve the space, so a link to a month lands on it before photos load. */
function renderPhoto({ file, thumbnailFile, width, height }, label) {
  return html`<a href="../${file}">
    <img
      src="../${thumbnailFile ?? file}"
      width="${width}"
      height="${height}"
      alt="${label}"
      loading="lazy"
    />
  </a>`;
}

function renderVideo({ file, thumbnailFile, width, height }, label) {
  const poster = thumbnailFile && html`poster="../${thumbnailFile}"`;
  return html`<video
    src="../${file}"
    ${poster}
    width="${width}"
    height="${height}"
    aria-label="${label}"
    preload="none"
    controls
    playsinline
  ></video>`;
}

function renderAudio({ file }) {
  return html`<audio src="../${file}" preload="metadata" controls></audio>`;
}
