import { renderFontFace } from '@minnebo/domain/fontFace.js';
import { CHAPTER_COUNT } from '@minnebo/domain/yearbook.js';
import { html } from '../../utils/html.js';
import { PALETTES } from '../../utils/theme.js';
import { renderArtwork } from './artwork.js';
import { TEXT_STYLES, TEXT_WIDTH } from './pageLayout.js';

const COLORS = PALETTES.light;
const CHAPTER_ARTWORK_COLORS = {
  background: COLORS.surface,
  stem: COLORS.accent,
  leaves: [COLORS.accent, PALETTES.dark.accent],
};
const COVER_ARTWORK_COLORS = {
  background: 'none',
  stem: COLORS.highlight,
  leaves: [COLORS.highlight, COLORS.onStrongMuted],
};
const CHAPTER_PANEL = html`<rect
  width="100%"
  height="100%"
  fill="${PALETTES.dark.accent}"
  fill-opacity="0.12"
/>`;
const COVER_PANEL = html`<rect width="100%" height="100%" fill="${COLORS.gradientEnd}" />`;

// Home printers cannot print to the edge of the paper.
const PANEL_INSET = 24;
// A WebView rounds the page height down, and a full-height page would overflow onto a blank one.
const PAGE_HEIGHT_TOLERANCE = 16;
const FOOTER_OFFSET = 46;

// Fonts and images are base64, because the print WebView on iOS cannot load files.

/** Returns the HTML of one print job. `sections` are results of `renderPage`. */
export function renderDocument(t, { title, paper, fonts }, sections) {
  return String(
    html`<!doctype html>
      <html lang="${t.lng}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${renderFonts(fonts)} ${renderStyles(paper)}
        </head>
        <body>
          ${sections}
        </body>
      </html>`,
  );
}

/** `page` is from `layOutBook`, and `images` holds the JPEG of each of its frames. */
export function renderPage(t, page, { paper, images }) {
  const photos = page.frames.map((frame, index) => renderPhoto(frame, images[index]));
  return page.chapter
    ? renderChapterPage(t, page, paper, photos)
    : renderCover(page, paper, photos);
}

function renderCover(cover, paper, photos) {
  return html`
    <section class="cover">
      ${renderPanel(paper, COVER_PANEL)} ${photos}
      ${renderArtworkBox(CHAPTER_COUNT, cover.artworkBox, COVER_ARTWORK_COLORS)}
      ${renderCoverTitle(cover)}
    </section>
  `;
}

function renderChapterPage(t, page, paper, photos) {
  return html`
    <section class="chapter">
      ${page.headingTop && [renderPanel(paper, CHAPTER_PANEL), renderHeading(t, page)]} ${photos}
      ${renderArtworkBox(page.chapter.month, page.artworkBox, CHAPTER_ARTWORK_COLORS)}
      ${renderLines(page)}
      <footer>${page.headingTop ? '' : `${page.chapter.title} · `}${page.pageNumber}</footer>
    </section>
  `;
}

function renderPhoto(frame, image) {
  return html`<img alt="" style="${formatBox(frame)}" src="data:image/jpeg;base64,${image}" />`;
}

// SVG prints even where CSS backgrounds are left out.
function renderPanel(paper, content) {
  const width = paper.width - 2 * PANEL_INSET;
  const height = paper.height - 2 * PANEL_INSET;
  const box = { left: PANEL_INSET, top: PANEL_INSET, width, height };
  return html`<svg style="${formatBox(box)}">${content}</svg>`;
}

function renderCoverTitle({ titleTop, titleLines, fontSize, lineHeight, subtitle }) {
  return html`
    <header style="top: ${titleTop}pt">
      <h1 style="font-size: ${fontSize}pt; line-height: ${lineHeight}pt">
        ${titleLines.map((line) => html`<span>${line}</span> `)}
      </h1>
      <p>${subtitle}</p>
    </header>
  `;
}

function renderHeading(t, { headingTop, chapter: { month, title, subtitle } }) {
  return html`
    <header style="top: ${headingTop}pt">
      <p class="overline">${t('yearbook.book.chapter', { month })}</p>
      <h2>${title}</h2>
      <p class="subtitle">${subtitle}</p>
    </header>
  `;
}

function renderArtworkBox(month, box, colors) {
  return box && html`<div style="${formatBox(box)}">${renderArtwork(month, colors)}</div>`;
}

function renderLines({ lines, isTextCentered }) {
  const alignment = isTextCentered ? 'center' : 'left';
  return lines.map(({ text, style, top }) => {
    const { fontSize, lineHeight } = TEXT_STYLES[style];
    const css = `top:${top}pt;font-size:${fontSize}pt;line-height:${lineHeight}pt;text-align:${alignment}`;
    return html`<p class="line ${style}" dir="auto" style="${css}">${text}</p>`;
  });
}

function formatBox({ left, top, width, height }) {
  return `left:${left}pt;top:${top}pt;width:${width}pt;height:${height}pt`;
}

function renderFonts(fonts) {
  const rules = ['regular', 'semiBold'].map((variant) =>
    renderFontFace(variant, `data:font/ttf;base64,${fonts[variant]}`),
  );
  return html`<style>
    ${rules}
  </style>`;
}

// Only absolute positions and forced page breaks, which WKWebView and Android's WebView share.
// WebKit scales the body's fixed width to the paper's.
function renderStyles({ width, height }) {
  return html`
    <style>
      @page {
        margin: 0;
      }
      * {
        margin: 0;
      }
      body {
        width: ${width}pt;
        color: ${COLORS.text};
        font-family: 'Work Sans', sans-serif;
        font-variant-ligatures: none;
        white-space: nowrap;
        -webkit-print-color-adjust: exact;
        -webkit-text-size-adjust: none;
      }
      section {
        position: relative;
        height: ${height - PAGE_HEIGHT_TOLERANCE}pt;
        overflow: hidden;
        page-break-inside: avoid;
      }
      section > * {
        position: absolute;
      }
      section + section {
        page-break-before: always;
      }
      header,
      footer {
        left: 0;
        width: 100%;
        text-align: center;
      }
      footer {
        top: ${height - FOOTER_OFFSET}pt;
        color: ${COLORS.textMuted};
        font-size: 8pt;
      }
      svg,
      h1 span {
        display: block;
      }
      h1,
      h2,
      .overline,
      .subheading {
        font-weight: 600;
      }
      h1 {
        color: ${COLORS.onStrong};
        letter-spacing: -0.02em;
      }
      h2 {
        font-size: 32pt;
        line-height: 48pt;
        letter-spacing: -0.02em;
      }
      .cover p {
        margin-top: 12pt;
        color: ${COLORS.onStrongMuted};
        font-size: 13pt;
        line-height: 20pt;
      }
      .cover img {
        margin: -7pt;
        border: 7pt solid ${COLORS.onStrong};
      }
      .overline {
        color: ${COLORS.accent};
        font-size: 9pt;
        line-height: 16pt;
        letter-spacing: 0.08em;
        text-transform: uppercase;
      }
      .subtitle {
        color: ${COLORS.textMuted};
        font-size: 11pt;
        line-height: 17pt;
      }
      .line {
        left: ${(width - TEXT_WIDTH) / 2}pt;
        width: ${TEXT_WIDTH}pt;
      }
      .quote {
        color: ${COLORS.accent};
      }
    </style>
  `;
}
