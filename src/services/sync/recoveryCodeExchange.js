import { serializeRecoveryCodes } from '@minnebo/domain/letters/recoveryCode.js';
import { sendApiRequest } from '../common/api.js';
import { addRecoveryCodes, listRecoveryCodes } from '../letters/recoveryCodes.js';

/**
 * Merges the recovery codes of the device and the account. Call it before the pull, because storing
 * a pulled letter's key on a phone without a code creates a new code.
 */
export async function exchangeRecoveryCodes(context, { signal }, { recoveryCodesHash }) {
  const codes = await listRecoveryCodes(context);
  if ((await context.crypto.hashText(serializeRecoveryCodes(codes))) === recoveryCodesHash) return;
  const request = { method: 'POST', path: '/account/recovery-codes', body: { codes }, signal };
  await addRecoveryCodes(context, (await sendApiRequest(context, request)).codes);
}
