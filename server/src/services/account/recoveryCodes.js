import { hash } from 'node:crypto';
import {
  mergeRecoveryCodes,
  serializeRecoveryCodes,
} from '@minnebo/domain/letters/recoveryCode.js';
import { insertRecoveryCode, listRecoveryCodes } from '../../repositories/account/recoveryCodes.js';
import { authorizePrivateScope } from '../access.js';

export const EMPTY_RECOVERY_CODES_HASH = hashRecoveryCodes([]);

/** Returns all the account's codes. A code is deleted only with its account. */
export function addRecoveryCodes({ database }, accountId, addedCodes) {
  return database.runTransaction(() => {
    authorizePrivateScope(database, accountId);
    const codes = mergeRecoveryCodes(listRecoveryCodes(database, accountId), addedCodes);
    for (const code of codes) insertRecoveryCode(database, accountId, code);
    return codes;
  });
}

export function getRecoveryCodesHash(database, accountId) {
  return hashRecoveryCodes(listRecoveryCodes(database, accountId));
}

function hashRecoveryCodes(codes) {
  return hash('sha256', serializeRecoveryCodes(codes), 'base64');
}
