import { buildSignInMessage } from '../../mail/signInMessage.js';
import { findAccountByEmail } from '../../repositories/account/accounts.js';
import { deleteSignInState, findSignInState } from '../../repositories/account/signInStates.js';
import { createSession, DEFAULT_LANGUAGE } from './accounts.js';
import { checkEmailCode, sendEmailCode } from './emailCodes.js';

const PURPOSE = 'sign-in code';

export function requestCode(context, { email, language }) {
  const accountLanguage = findAccountByEmail(context.database, email)?.language ?? DEFAULT_LANGUAGE;
  const buildMessage = (code) =>
    buildSignInMessage({ language: language ?? accountLanguage, code });
  return sendEmailCode(context, { email, purpose: PURPOSE, language, buildMessage });
}

/** `device` is the `{ kind, name }` of the new token. */
export async function verifyCode(context, { email, code, device }) {
  const { database } = context;
  const { session, error } = await database.runTransaction(() => {
    const error = checkEmailCode(context, { email, purpose: PURPOSE, code });
    if (error) return { error };
    const { language } = findSignInState(database, email);
    deleteSignInState(database, email);
    return { session: createSession(context, { email, language, device }) };
  });
  if (error) throw error;
  return session;
}
