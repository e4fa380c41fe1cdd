import { buildCodeMessage } from '../../mail/codeMessage.js';
import { findAccountByEmail } from '../../repositories/account/accounts.js';
import { createSession, DEFAULT_LANGUAGE } from './accounts.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';

const PURPOSE = 'sign-in code';

export function requestCode(context, { email, language }) {
  const accountLanguage = findAccountByEmail(context.database, email)?.language ?? DEFAULT_LANGUAGE;
  const buildMessage = (code) =>
    buildCodeMessage('signIn', { language: language ?? accountLanguage, code });
  return sendEmailCode(context, { email, purpose: PURPOSE, language, buildMessage });
}

/** `device` is the `{ kind, name }` of the new token. */
export function verifyCode(context, { email, code, device }) {
  return redeemEmailCode(context, { email, purpose: PURPOSE, code }, ({ language }) =>
    createSession(context, { email, language, device }),
  );
}
