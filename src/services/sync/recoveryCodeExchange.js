import { serializeRecoveryCodes } from '@minnebo/domain/letters/recoveryCode.js';
import { sendApiRequest } from '../common/api.js';
import { addRecoveryCodes, listRecoveryCodes } from '../letters/recoveryCodes.js';

/**
 * Gives the device and the account each other's recovery codes. It precedes the pull, in which a
 * letter would make a new phone create another code.
 */
export async function exchangeRecoveryCodes(context, { signal }, { recoveryCodesHash }) {
  const codes = await listRecoveryCodes(context);
  if ((await context.crypto.hashText(serializeRecoveryCodes(codes))) === recoveryCodesHash) return;
  const request = { method: 'POST', path: '/account/recovery-codes', body: { codes }, signal };
  await addRecoveryCodes(context, (await sendApiRequest(context, request)).codes);
}
