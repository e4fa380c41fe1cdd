import { i18n } from '../i18n/index.js';
import { renderCode, renderDocument, renderParagraph } from './layout.js';

/** Returns the nodemailer fields. `kind` is `signIn`, `emailChange` or `accountDeletion`. */
export function buildCodeMessage(kind, { language, code, newEmail }) {
  const t = i18n.getFixedT(language);
  const { subject, title, subtitle, footer } = t(`codeMessage.${kind}`, {
    returnObjects: true,
    newEmail,
  });
  const validity = t('codeMessage.validity');
  const content = [renderCode(code), renderParagraph(validity)];
  return {
    subject,
    text: [`${title}: ${code}`, subtitle, validity, footer].join('\n\n'),
    html: renderDocument({ language, title, subtitle, content, footer }),
  };
}
