import { sendApiRequest } from '../common/api.js';
import { parseEmail, parseEmailCode, requestEmailCode, storeAccount } from './account.js';

/** Sends a code to the current address and one to the new, and returns the normalized new address. */
export async function requestEmailChange(context, typedEmail) {
  const email = parseEmail(typedEmail);
  await requestEmailCode(context, { path: '/account/email/request', body: { email } });
  return email;
}

export async function verifyEmailChange(context, { email, currentCode, newCode }) {
  const body = {
    email,
    currentCode: parseEmailCode('currentCode', currentCode),
    newCode: parseEmailCode('newCode', newCode),
  };
  const request = { method: 'POST', path: '/account/email/verify', body };
  await storeAccount(context, await sendApiRequest(context, request));
}
