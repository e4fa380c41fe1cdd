import { buildDeletionMessage } from '../../mail/deletionMessage.js';
import { findAccountByEmail } from '../../repositories/account/accounts.js';
import { deleteSignInState } from '../../repositories/account/signInStates.js';
import { deleteAccountData } from './accounts.js';
import { checkEmailCode, sendEmailCode } from './emailCodes.js';

const PURPOSE = 'account deletion code';

/** Any address gets a code, so that only its holder learns whether it has an account. */
export function requestDeletionCode(context, { email, language }) {
  const buildMessage = (code) => buildDeletionMessage({ language, code });
  return sendEmailCode(context, { email, purpose: PURPOSE, buildMessage });
}

/** Returns false if `email` has no account. */
export async function deleteAccountWithCode(context, { email, code }) {
  const { database } = context;
  const { account, error } = await database.runTransaction(() => {
    const error = checkEmailCode(context, { email, purpose: PURPOSE, code });
    if (error) return { error };
    deleteSignInState(database, email);
    return { account: findAccountByEmail(database, email) };
  });
  if (error) throw error;
  if (account) await deleteAccountData(context, account.id);
  return Boolean(account);
}
