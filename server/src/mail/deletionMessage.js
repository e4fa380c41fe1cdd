import { i18n } from '../i18n/index.js';
import { buildCodeMessage } from './signInMessage.js';

/** Returns the nodemailer fields of the email whose code deletes an account. */
export function buildDeletionMessage({ language, code }) {
  const texts = i18n.t('accountDeletion.email', { lng: language, returnObjects: true });
  return buildCodeMessage({ language, code, texts });
}
