import { formatPossessive } from '@minnebo/domain/i18n/possessive.js';
import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media/media.js';
import { renderButton, renderDocument, renderGallery, renderParagraph } from './layout.js';

export const MAX_THUMBNAIL_COUNT = 6;

const TEXTS = {
  en: {
    periods: { week: 'week', month: 'month', year: 'year' },
    photo: 'Photo',
    linkLabel: 'See it in the journal',
    footer:
      'You got this email because you follow this journal in Minnebo. You can leave it under Family in the app.',
  },
  sv: {
    periods: { week: 'vecka', month: 'månad', year: 'år' },
    photo: 'Foto',
    linkLabel: 'Se den i dagboken',
    footer:
      'Du får det här mejlet eftersom du följer dagboken i Minnebo. Du kan lämna den under Familj i appen.',
  },
};

/**
 * Returns the nodemailer fields of a recap email. The thumbnails are attached, not linked, because
 * a signed URL expires before most emails are read.
 */
export function buildRecapMessage({ language, childName, recap, thumbnailPaths, pageUrl }) {
  const { periods, photo, linkLabel, footer } = TEXTS[language];
  const title = `${formatPossessive(childName, language)} ${periods[recap.period]}`;
  const subtitle = formatDateRange(recap, language);
  const attachments = thumbnailPaths.slice(0, MAX_THUMBNAIL_COUNT).map(createInlineAttachment);
  const images = attachments.map(({ cid }, index) => ({
    url: `cid:${cid}`,
    description: `${photo} ${index + 1}`,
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
