import { html } from '@minnebo/domain/html.js';

// Every page but index.html is in PAGES_DIRECTORY, next to the stylesheet and the fonts.
export const PAGES_DIRECTORY = 'pages';
export const STYLESHEET_PATH = `${PAGES_DIRECTORY}/minnebo.css`;

/** `site` is `{ t, language, exportedAt }`. `root` leads from the page to the export's top level. */
export function renderDocument({ t, language, exportedAt }, { title, root, body }) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <link rel="stylesheet" href="${root}${STYLESHEET_PATH}" />
      </head>
      <body>
        ${body}
        <footer>${t('htmlExport.footer', { date: exportedAt })}</footer>
      </body>
    </html>`;
}

/** Renders one of the child's `pages`, under the navigation between them. */
export function renderChildPage(site, { child, pages }, page) {
  const journalTitle = site.t('htmlExport.title', { name: child.name });
  const pageIndex = pages.indexOf(page);
  const [previousPage, nextPage] = [pages[pageIndex - 1], pages[pageIndex + 1]];
  const renderLink = ({ fileName, title }) =>
    html`<a href="${fileName}" aria-current="${String(fileName === page.fileName)}">${title}</a>`;

  const body = html`<header class="hero">
      <a class="overline" href="../index.html">‹ ${journalTitle}</a>
      <h1>${page.title}</h1>
      <p>${page.subtitle}</p>
      <nav class="chips" aria-label="${site.t('htmlExport.pages')}">${pages.map(renderLink)}</nav>
    </header>
    <main>${page.renderContent()}</main>
    <div class="pager">
      ${previousPage && html`<a rel="prev" href="${previousPage.fileName}">‹ ${previousPage.title}</a>`}
      ${nextPage && html`<a rel="next" href="${nextPage.fileName}">${nextPage.title} ›</a>`}
    </div>`;
  return renderDocument(site, { title: `${page.title} · ${journalTitle}`, root: '../', body });
}

/** Renders `sections` of `{ id, title, subtitle, cards }`, under a bar that links to each. */
export function renderSections(navigationLabel, sections) {
  const links = sections.map(({ id, title }) => html`<a href="#${id}">${title}</a>`);
  const navigation = html`<nav class="chips sticky" aria-label="${navigationLabel}">${links}</nav>`;
  return [sections.length > 1 && navigation, sections.map(renderSection)];
}

function renderSection({ id, title, subtitle, cards }) {
  return html`<section class="period" id="${id}">
    <header>
      <h2>${title}</h2>
      <p class="muted">${subtitle}</p>
    </header>
    <div class="cards">${cards}</div>
  </section>`;
}
