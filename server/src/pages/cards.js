import { html } from '@minnebo/domain/html.js';
import {
  formatAge,
  formatQuote,
  formatRecapTitle,
  getMemoryLabel,
} from '@minnebo/domain/i18n/formatters.js';
import {
  filterMediaByType,
  filterVisualMedia,
  getFileExtension,
} from '@minnebo/domain/media/media.js';
import { renderHeading, renderNote, renderText } from './layout.js';
import { getMediaPath, getMemoryPath } from './paths.js';

export function renderMemoryCard(t, child, memory, feedback) {
  const { id, kind, date, title, body, authorName } = memory;
  const media = memory.media.filter(({ remoteKey }) => remoteKey);
  const subtitleParts = [
    t('format.date', { date }),
    formatAge(t, child.birthDate, date),
    authorName && t('memory.author', { name: authorName }),
  ];
  const label = getMemoryLabel(t, memory);
  const galleryItems = filterVisualMedia(media).map((item) =>
    item.type === 'photo' ? renderPhoto(t, child, item, label) : renderVideo(child, item, label),
  );
  return html`<article class="card" id="${id}">
    <div class="gallery">${galleryItems}</div>
    <div class="padded stack">
      ${kind === 'quote' && renderQuote(t, body)}
      <div class="heading">
        ${kind === 'milestone' && renderBadge(t('memory.kinds.milestone'))}
        ${title && renderHeading(title)} ${renderNote(subtitleParts.filter(Boolean).join(' · '))}
      </div>
      ${kind !== 'quote' && renderText(body)}
      ${filterMediaByType(media, 'audio').map((item) => renderAudio(child, item, label))}
      ${filterMediaByType(media, 'video').map((item) => renderDownloadLink(t, memory, item))}
      ${media.length < memory.media.length && renderNote(t('familyPage.missingFile'))} ${feedback}
    </div>
  </article>`;
}

export function renderRecapCard(t, child, recap) {
  const tiles = recap.memories.map((memory) => renderTile(t, memory));
  return html`<article class="card padded stack" id="${recap.id}">
    <div class="heading">
      ${renderBadge(t(`recaps.periods.${recap.period}`))}
      <h2 class="capitalized">${formatRecapTitle(t, child, recap)}</h2>
    </div>
    ${renderText(recap.story)} ${tiles.length > 0 && html`<div class="tiles">${tiles}</div>`}
  </article>`;
}

function renderBadge(label) {
  return html`<p class="badge">${label}</p>`;
}

function renderQuote(t, text) {
  return html`<blockquote class="text">${formatQuote(t, text)}</blockquote>`;
}

/** `width` and `height` prevent layout shifts, which would scroll away from the URL's fragment. */
function renderPhoto(t, child, { remoteKey, thumbnailKey, width, height }, label) {
  const path = getMediaPath(child.id, thumbnailKey ?? remoteKey);
  return html`<a href="${getMediaPath(child.id, remoteKey)}" title="${t('familyPage.openPhoto')}">
    <img src="${path}" width="${width}" height="${height}" alt="${label}" loading="lazy" />
  </a>`;
}

function renderVideo(child, { remoteKey, thumbnailKey, width, height }, label) {
  const poster = thumbnailKey && html`poster="${getMediaPath(child.id, thumbnailKey)}"`;
  return html`<video
    controls
    playsinline
    preload="none"
    ${poster}
    width="${width}"
    height="${height}"
    aria-label="${label}"
    src="${getMediaPath(child.id, remoteKey)}"
  ></video>`;
}

function renderAudio(child, { remoteKey }, label) {
  const path = getMediaPath(child.id, remoteKey);
  return html`<audio controls preload="metadata" aria-label="${label}" src="${path}"></audio>`;
}

/** Videos are not re-encoded, and not every browser decodes an iPhone's HEVC. */
function renderDownloadLink(t, { childId, date }, { remoteKey, contentType }) {
  const fileName = `minnebo-${date}.${getFileExtension(contentType)}`;
  return html`<a class="link" href="${getMediaPath(childId, remoteKey)}" download="${fileName}">
    ${t('familyPage.saveVideo')}
  </a>`;
}

function renderTile(t, memory) {
  const { childId, id, thumbnailKey } = memory;
  return html`<a class="tile" href="${getMemoryPath(childId, id)}">
    <img
      src="${getMediaPath(childId, thumbnailKey)}"
      alt="${getMemoryLabel(t, memory)}"
      loading="lazy"
    />
  </a>`;
}
