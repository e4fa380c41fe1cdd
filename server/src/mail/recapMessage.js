import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media.js';
import { formatPossessive } from '@minnebo/domain/possessive.js';
import { renderDocument, renderGallery, renderParagraph } from './layout.js';

export const MAX_THUMBNAIL_COUNT = 6;

const TEXTS = {
  en: {
    periods: { week: 'week', month: 'month', year: 'year' },
    photo: 'Photo',
    closing: 'Open Minnebo to see all the memories.',
    footer:
      'You got this email because you follow this journal in Minnebo. You can leave it under Family in the app.',
  },
  sv: {
    periods: { week: 'vecka', month: 'månad', year: 'år' },
    photo: 'Foto',
    closing: 'Öppna Minnebo för att se alla minnen.',
    footer:
      'Du får det här mejlet eftersom du följer dagboken i Minnebo. Du kan lämna den under Familj i appen.',
  },
};

/**
 * Returns the nodemailer fields of a recap email. The thumbnails are attached, not linked, because
 * a signed URL expires before most emails are read.
 */
export function buildRecapMessage({ language, childName, recap, thumbnailPaths }) {
  const { periods, photo, closing, footer } = TEXTS[language];
  const title = `${formatPossessive(childName, language)} ${periods[recap.period]}`;
  const subtitle = formatDateRange(recap, language);
  const attachments = thumbnailPaths.slice(0, MAX_THUMBNAIL_COUNT).map(createInlineAttachment);
  const images = attachments.map(({ cid }, index) => ({
    url: `cid:${cid}`,
    description: `${photo} ${index + 1}`,
  }));
  const contentHtml =
    renderParagraph(recap.story) + renderGallery(images) + renderParagraph(closing);
  return {
    subject: `${title}: ${subtitle}`,
    text: [`${title}\n${subtitle}`, recap.story, closing, footer].join('\n\n'),
    html: renderDocument({ language, title, subtitle, contentHtml, footer }),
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
