import { domainToASCII, domainToUnicode } from 'node:url';
import { emailSchema, MAX_EMAIL_LENGTH } from '@minnebo/domain/requestSchemas.js';

/** Gives every spelling of a domain its one Unicode form. The app has no IDNA tables to do so. */
export const canonicalEmailSchema = emailSchema
  .transform((email) => getEmailForms(email).unicodeEmail)
  .pipe(emailSchema)
  .refine(hasAsciiForm, `expected an ASCII form of at most ${MAX_EMAIL_LENGTH} characters`);

/** Returns `email` with its domain in Unicode and in Punycode. A domain that IDNA rejects is kept. */
export function getEmailForms(email) {
  const [localPart, domain = ''] = email.split('@');
  return {
    unicodeEmail: `${localPart}@${domainToUnicode(domain) || domain}`,
    asciiEmail: `${localPart}@${domainToASCII(domain) || domain}`,
  };
}

function hasAsciiForm(email) {
  const { asciiEmail } = getEmailForms(email);
  return /^\p{ASCII}+$/u.test(asciiEmail) && asciiEmail.length <= MAX_EMAIL_LENGTH;
}
