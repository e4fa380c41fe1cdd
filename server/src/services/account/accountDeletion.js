import { buildCodeMessage } from '../../mail/codeMessage.js';
import { findAccountByEmail } from '../../repositories/account/accounts.js';
import { deleteAccountData } from './accounts.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';

const PURPOSE = 'account deletion code';

/** Any address gets a code, so that only its holder learns whether it has an account. */
export function requestDeletionCode(context, { email, language }) {
  const buildMessage = (code) => buildCodeMessage('accountDeletion', { language, code });
  return sendEmailCode(context, { email, purpose: PURPOSE, buildMessage });
}

/** Returns false if `email` has no account. */
export async function deleteAccountWithCode(context, { email, code }) {
  const account = await redeemEmailCode(context, { email, purpose: PURPOSE, code }, () =>
    findAccountByEmail(context.database, email),
  );
  if (account) await deleteAccountData(context, account.id);
  return Boolean(account);
}
