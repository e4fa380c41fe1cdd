import { i18n } from '../i18n/index.js';
import { renderButton, renderDocument, renderHighlight, renderLink } from './layout.js';

const COUNTED_TYPES = ['memory', 'comment', 'recap'];

/**
 * Returns the nodemailer fields of a digest. It holds no text or photo from the journal, because an
 * email cannot be withdrawn when a memory is hidden.
 */
export function buildDigestMessage({
  language,
  frequency,
  childName,
  counts,
  pageUrl,
  unsubscribeUrl,
}) {
  const t = i18n.getFixedT(language);
  const title = t('digestMessage.title', { name: childName });
  const countLines = COUNTED_TYPES.filter((type) => counts[type]).map((type) =>
    t(`digestMessage.counts.${type}`, { count: counts[type] }),
  );
  const pageLink = { label: t('digestMessage.open'), url: pageUrl };
  const unsubscribeLink = { label: t('unsubscribe.submit'), url: unsubscribeUrl };
  return {
    subject: title,
    text: [
      title,
      countLines.join('\n'),
      `${pageLink.label}: ${pageUrl}`,
      t('digestMessage.footer'),
      `${unsubscribeLink.label}: ${unsubscribeUrl}`,
    ].join('\n\n'),
    html: renderDocument({
      language,
      title,
      subtitle: t(`digestMessage.subtitles.${frequency}`),
      content: [renderHighlight(countLines.join('\n')), renderButton(pageLink)],
      footer: [t('digestMessage.footer'), ' ', renderLink(unsubscribeLink)],
    }),
    // RFC 8058.
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
