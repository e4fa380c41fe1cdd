import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media/media.js';
import { i18n } from '../i18n/index.js';
import { renderButton, renderDocument, renderGallery, renderParagraph } from './layout.js';

export const MAX_THUMBNAIL_COUNT = 6;

/**
 * Returns the nodemailer fields of a recap email. The thumbnails are attached, not linked, because
 * a signed URL expires before most emails are read.
 */
export function buildRecapMessage({ language, childName, recap, thumbnailPaths, pageUrl }) {
  const t = i18n.getFixedT(language);
  const title = t(`recapMessage.titles.${recap.period}`, { name: childName });
  const linkLabel = t('recapMessage.open');
  const footer = t('recapMessage.footer');
  const subtitle = formatDateRange(recap, language);
  const attachments = thumbnailPaths.slice(0, MAX_THUMBNAIL_COUNT).map(createInlineAttachment);
  const images = attachments.map(({ cid }, index) => ({
    url: `cid:${cid}`,
    description: t('recapMessage.photo', { number: index + 1 }),
  }));
  const content = [
    renderParagraph(recap.story),
    renderGallery(images),
    renderButton({ label: linkLabel, url: pageUrl }),
  ];
  return {
    subject: `${title}: ${subtitle}`,
    text: [`${title}\n${subtitle}`, recap.story, `${linkLabel}: ${pageUrl}`, footer].join('\n\n'),
    html: renderDocument({ language, title, subtitle, content, footer }),
    attachments,
  };
}

function formatDateRange({ period, start, end }, language) {
  const dateFormat = new Intl.DateTimeFormat(language, {
    day: period === 'week' ? 'numeric' : undefined,
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return dateFormat.formatRange(new Date(start), new Date(end));
}

function createInlineAttachment(path, index) {
  const filename = `minnebo-${index + 1}.jpg`;
  return { path, filename, cid: `${filename}@minnebo`, contentType: JPEG_CONTENT_TYPE };
}
