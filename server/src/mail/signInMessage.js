import { renderCode, renderDocument, renderParagraph } from './layout.js';

const TEXTS = {
  en: {
    subject: 'Your Minnebo sign-in code',
    title: 'Your sign-in code',
    subtitle: 'Enter it in Minnebo to sign in.',
    validity: 'The code lasts 10 minutes and works once. Do not share it with anyone.',
    footer: 'If you did not ask for a code, you can ignore this email.',
  },
  sv: {
    subject: 'Din inloggningskod till Minnebo',
    title: 'Här är din kod',
    subtitle: 'Skriv in den i Minnebo för att logga in.',
    validity: 'Koden gäller i 10 minuter och kan bara användas en gång. Dela den inte med någon.',
    footer: 'Om du inte har bett om en kod kan du bortse från det här mejlet.',
  },
};

/** Returns the nodemailer fields of the email that carries a sign-in code. */
export function buildSignInMessage({ language, code }) {
  return buildCodeMessage({ language, code, texts: {} });
}

/** `texts` replace those of the sign-in message. */
export function buildCodeMessage({ language, code, texts }) {
  const { subject, title, subtitle, validity, footer } = { ...TEXTS[language], ...texts };
  const content = [renderCode(code), renderParagraph(validity)];
  return {
    subject,
    text: [`${title}: ${code}`, subtitle, validity, footer].join('\n\n'),
    html: renderDocument({ language, title, subtitle, content, footer }),
    attachments: [],
  };
}
