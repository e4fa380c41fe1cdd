import { html } from '@minnebo/domain/html.js';
import { PAGES_DIRECTORY, renderDocument } from './layout.js';

// SVG path data for the tiles that have no photo.
const ENVELOPE_PATH = 'M26 34h48v33H26zM26 34h48L50 54z';
const BOOK_PATH = 'M50 37q-11-7-25-5v32q14-2 25 5zM50 37q11-7 25-5v32q-14-2-25 5z';

/** Renders `index.html`: a cover and a tile per page for each of `journals`. */
export function renderIndexPage(site, journals) {
  const { t } = site;
  const titles = journals.map(({ child }) => t('htmlExport.title', { name: child.name }));
  const body = html`<main>
    ${journals.map((journal, index) => renderJournal(t, journal, titles[index]))}
  </main>`;
  return renderDocument(site, { title: titles.join(' · '), root: '', body });
}

function renderJournal(t, { child, memories, pages }, title) {
  const avatarFile = child.media[0]?.thumbnailFile;
  return html`<section class="journal">
    <header class="hero cover">
      ${avatarFile && html`<img class="avatar" src="${avatarFile}" alt="" />`}
      <p class="overline">${t('htmlExport.born', { date: child.birthDate })}</p>
      <h1>${title}</h1>
      <p>${t('format.memories', { count: memories.length })}</p>
    </header>
    <nav class="tiles" aria-label="${title}">${pages.map(renderTile)}</nav>
  </section>`;
}

function renderTile({ name, fileName, title, subtitle, cover }) {
  const picture = cover
    ? html`<img src="${cover}" alt="" loading="lazy" />`
    : renderDrawing(name === 'letters' ? ENVELOPE_PATH : BOOK_PATH);
  return html`<a class="card tile" href="${PAGES_DIRECTORY}/${fileName}">
    ${picture}
    <span class="content">
      <strong>${title}</strong>
      <span class="muted">${subtitle}</span>
    </span>
  </a>`;
}

function renderDrawing(pathData) {
  return html`<svg viewBox="0 0 100 100" aria-hidden="true"><path d="${pathData}" /></svg>`;
}
