import { FONT_WEIGHTS, renderFontFace } from '@minnebo/domain/css.js';
import { html } from '@minnebo/domain/html.js';
import { renderArtwork } from '../../utils/yearbookArtwork.js';

// Fonts and images are base64, because the print WebView on iOS cannot load files.

const ELEMENT_RENDERERS = {
  // SVG prints even where CSS backgrounds are left out.
  rectangle: (element) =>
    html`<svg style="${formatBox(element)}">
      <rect width="100%" height="100%" fill="${element.color}" />
    </svg>`,
  artwork: (element) =>
    html`<div style="${formatBox(element)}">${renderArtwork(element.month, element.colors)}</div>`,
  photo: (element, image) =>
    html`<img alt="" style="${formatBox(element)}" src="data:image/jpeg;base64,${image}" />`,
  text: (element) => html`<p dir="auto" style="${formatTextStyle(element)}">${element.text}</p>`,
};

/** Returns the HTML of one print job. `sections` are results of `renderPage`. */
export function renderDocument(t, { title, pageSize, fonts }, sections) {
  return String(
    html`<!doctype html>
      <html lang="${t.lng}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${renderFonts(fonts)} ${renderStyles(pageSize)}
        </head>
        <body>
          ${sections}
        </body>
      </html>`,
  );
}

/** `images` maps each photo element of the page to its base64 JPEG. */
export function renderPage({ pageNumber = 'cover', elements }, images) {
  const content = elements.map((element) =>
    ELEMENT_RENDERERS[element.type](element, images.get(element)),
  );
  return html`<section data-page="${pageNumber}">${content}</section>`;
}

function formatBox({ left, top, width, height }) {
  return `left:${left}pt;top:${top}pt;width:${width}pt;height:${height}pt`;
}

function formatTextStyle(element) {
  const { fontSize, height, weight, color, align, letterSpacing, isRotated } = element;
  return [
    formatBox(element),
    `font-size:${fontSize}pt;line-height:${height}pt;font-weight:${FONT_WEIGHTS[weight]}`,
    `color:${color};text-align:${align};letter-spacing:${letterSpacing}pt`,
    isRotated ? 'transform:rotate(90deg)' : '',
  ].join(';');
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
// WebKit scales the body's fixed width to the paper's, which is in whole points.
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
        width: ${Math.ceil(width)}pt;
        font-family: 'Work Sans', sans-serif;
        font-variant-ligatures: none;
        white-space: nowrap;
        -webkit-print-color-adjust: exact;
        -webkit-text-size-adjust: none;
      }
      section {
        position: relative;
        height: ${Math.ceil(height)}pt;
        overflow: hidden;
        page-break-inside: avoid;
      }
      section > * {
        position: absolute;
      }
      section + section {
        page-break-before: always;
      }
      svg {
        display: block;
      }
    </style>
  `;
}
