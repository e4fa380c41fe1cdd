import escapeHtml from 'escape-html';

// The HTML parts of the emails and the invite page. Styles are inline and layouts are tables,
// because mail clients drop style sheets. A parameter whose name ends in `Html` is inserted as it
// is; every other parameter is escaped.

const COLORS = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceStrong: '#1A1A1A',
  text: '#1A1A1A',
  textMuted: '#696D6D',
  accent: '#975479',
  accentTint: '#F5EEF2',
};
const FONT_FAMILY = "'Work Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export function renderParagraph(text) {
  const textHtml = escapeHtml(text).replaceAll('\n', '<br>');
  return `<p style="margin:0 0 20px;font-size:16px;line-height:25px">${textHtml}</p>`;
}

export function renderCode(code) {
  return `<p style="margin:0 0 20px;padding:20px 8px;border-radius:16px;
    background:${COLORS.accentTint};font-size:28px;font-weight:700;letter-spacing:3px;
    text-align:center;-webkit-user-select:all;user-select:all">${escapeHtml(code)}</p>`;
}

export function renderButton({ label, url }) {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:0 0 28px;padding:18px;
    border-radius:28px;background:${COLORS.surfaceStrong};color:${COLORS.surface};font-size:16px;
    font-weight:600;line-height:20px;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

/** `images` are `{ url, description }`. An odd count starts with one full-width image. */
export function renderGallery(images) {
  const wideImageCount = images.length % 2;
  const columnImages = images.slice(wideImageCount);
  const leftImages = columnImages.filter((_, index) => index % 2 === 0);
  const rightImages = columnImages.filter((_, index) => index % 2 === 1);
  return `${renderImages(images.slice(0, wideImageCount))}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
      style="margin-bottom:12px;table-layout:fixed"><tr>
      <td valign="top" style="padding-right:4px">${renderImages(leftImages)}</td>
      <td valign="top" style="padding-left:4px">${renderImages(rightImages)}</td>
    </tr></table>`;
}

export function renderDocument({ language, title, subtitle, contentHtml, footer }) {
  return `<!doctype html>
<html lang="${escapeHtml(language)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="format-detection" content="telephone=no,date=no">
  <title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:${COLORS.background}">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:560px;table-layout:fixed;overflow-wrap:break-word;color:${COLORS.text};
    font-family:${FONT_FAMILY}">
    <tr><td style="padding:0 8px 16px;color:${COLORS.accent};font-size:20px;font-weight:700">
      Minnebo
    </td></tr>
    <tr><td style="padding:32px 24px;border-radius:28px 28px 0 0;color:${COLORS.surface};
      background-color:${COLORS.surfaceStrong};
      background-image:linear-gradient(135deg,${COLORS.surfaceStrong},${COLORS.accent})">
      <h1 style="margin:0 0 8px;font-size:32px;line-height:38px">${escapeHtml(title)}</h1>
      <p style="margin:0;font-size:16px;line-height:22px">${escapeHtml(subtitle)}</p>
    </td></tr>
    <tr><td style="padding:28px 24px 8px;border-radius:0 0 28px 28px;background:${COLORS.surface}">
      ${contentHtml}
    </td></tr>
    <tr><td style="padding:16px 8px;color:${COLORS.textMuted};font-size:14px;line-height:20px">
      ${escapeHtml(footer)}
    </td></tr>
  </table>
</body>
</html>`;
}

function renderImages(images) {
  return images
    .map(
      ({ url, description }) => `<img src="${escapeHtml(url)}" alt="${escapeHtml(description)}"
        width="100%" style="display:block;margin-bottom:8px;border-radius:20px">`,
    )
    .join('');
}
