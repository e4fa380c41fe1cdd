import { html } from '@minnebo/domain/html.js';
import { PALETTES } from '@minnebo/domain/palettes.js';

// The HTML parts of the emails. Styles are inline and layouts are tables, because mail clients drop
// style sheets.

const COLORS = { ...PALETTES.light, accentTint: '#F5EEF2' };
const FONT_FAMILY = 'Work Sans,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';
const TABLE_ATTRIBUTES = html`role="presentation" width="100%" cellpadding="0" cellspacing="0"`;
const STYLES = {
  paragraph: 'margin:0 0 20px;font-size:18px;line-height:28px',
  highlight: 'margin:0 0 24px;font-size:24px;font-weight:600;line-height:36px',
  code: `margin:0 0 20px;padding:20px 8px;border-radius:16px;background:${COLORS.accentTint};
    font-size:28px;font-weight:700;letter-spacing:3px;text-align:center;
    -webkit-user-select:all;user-select:all`,
  button: `display:block;margin:0 0 20px;padding:18px;border-radius:30px;
    background:${COLORS.surfaceStrong};color:${COLORS.onStrong};font-size:18px;font-weight:600;
    line-height:24px;text-align:center;text-decoration:none`,
  link: `color:${COLORS.accent}`,
  image: 'display:block;margin-bottom:8px;border-radius:20px',
  body: `margin:0;padding:24px 16px;background:${COLORS.background}`,
  frame: `max-width:560px;table-layout:fixed;overflow-wrap:break-word;color:${COLORS.text};
    font-family:${FONT_FAMILY}`,
  brand: `padding:0 8px 16px;color:${COLORS.accent};font-size:20px;font-weight:700`,
  header: `padding:32px 24px;border-radius:28px 28px 0 0;color:${COLORS.onStrong};
    background-color:${COLORS.gradientStart};
    background-image:linear-gradient(135deg,${COLORS.gradientStart},${COLORS.gradientEnd})`,
  content: `padding:28px 24px 8px;border-radius:0 0 28px 28px;background:${COLORS.surface}`,
  footer: `padding:16px 8px;color:${COLORS.textMuted};font-size:16px;line-height:24px`,
};

export function renderParagraph(text) {
  return html`<p style="${STYLES.paragraph}">${renderLines(text)}</p>`;
}

export function renderHighlight(text) {
  return html`<p style="${STYLES.highlight}">${renderLines(text)}</p>`;
}

export function renderCode(code) {
  return html`<p style="${STYLES.code}">${code}</p>`;
}

export function renderButton({ label, url }) {
  return html`<a href="${url}" style="${STYLES.button}">${label}</a>`;
}

export function renderLink({ label, url }) {
  return html`<a href="${url}" style="${STYLES.link}">${label}</a>`;
}

/** `images` are `{ url, description }`. An odd count starts with one full-width image. */
export function renderGallery(images) {
  const wideImageCount = images.length % 2;
  const columnImages = images.slice(wideImageCount);
  const leftImages = columnImages.filter((_, index) => index % 2 === 0);
  const rightImages = columnImages.filter((_, index) => index % 2 === 1);
  return html`${images.slice(0, wideImageCount).map(renderImage)}
    <table ${TABLE_ATTRIBUTES} style="margin-bottom:12px;table-layout:fixed">
      <tr>
        <td valign="top" style="padding-right:4px">${leftImages.map(renderImage)}</td>
        <td valign="top" style="padding-left:4px">${rightImages.map(renderImage)}</td>
      </tr>
    </table>`;
}

export function renderDocument({ language, title, subtitle, content, footer }) {
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="format-detection" content="telephone=no,date=no" />
        <title>${title}</title>
      </head>
      <body style="${STYLES.body}">
        <table ${TABLE_ATTRIBUTES} align="center" style="${STYLES.frame}">
          <tr>
            <td style="${STYLES.brand}">Minnebo</td>
          </tr>
          <tr>
            <td style="${STYLES.header}">
              <h1 style="margin:0 0 8px;font-size:32px;line-height:38px">${title}</h1>
              <p style="margin:0;font-size:18px;line-height:26px">${subtitle}</p>
            </td>
          </tr>
          <tr>
            <td style="${STYLES.content}">${content}</td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`;
  return String(document);
}

function renderLines(text) {
  return text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
}

function renderImage({ url, description }) {
  return html`<img src="${url}" alt="${description}" width="100%" style="${STYLES.image}" />`;
}
