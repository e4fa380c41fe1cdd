import { html } from '../../../utils/html.js';
import { PAGES_DIRECTORY, renderDocument } from './layout.js';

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

function renderTile({ fileName, title, subtitle, cover }) {
  return html`<a class="card tile ${cover && 'pictured'}" href="${PAGES_DIRECTORY}/${fileName}">
    ${cover && html`<img src="${cover}" alt="" loading="lazy" />`}
    <span class="content">
      <strong>${title}</strong>
      <span class="muted">${subtitle}</span>
    </span>
  </a>`;
}
