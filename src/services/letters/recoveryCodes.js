import { encodeCode } from '@minnebo/domain/crockfordCode.js';
import { mergeRecoveryCodes, RECOVERY_CODE_LENGTH } from '@minnebo/domain/letters/recoveryCode.js';
import pLimit from 'p-limit';

// Names of entries in the secure store. The current code is the one that the app shows.
const CURRENT_CODE_ENTRY = 'letterRecoveryCode';
const OTHER_CODES_ENTRY = 'otherLetterRecoveryCodes';

// Of two concurrent updates, one would lose its code.
const enqueueUpdate = pLimit(1);

/** Returns every code that this device knows, the current one first. */
export async function listRecoveryCodes({ secureStore }) {
  const currentCode = await secureStore.getValue(CURRENT_CODE_ENTRY);
  if (!currentCode) return [];
  return [currentCode, ...JSON.parse((await secureStore.getValue(OTHER_CODES_ENTRY)) ?? '[]')];
}

/** Returns the current code, which is the first of `codes` on a device that had none. */
export function addRecoveryCodes(context, codes) {
  return updateRecoveryCodes(context, (storedCodes) => mergeRecoveryCodes(storedCodes, codes));
}

/** Returns the current code, and creates one on a device that has none. */
export function ensureRecoveryCode(context) {
  const createCode = () => encodeCode(context.crypto.getRandomBytes(RECOVERY_CODE_LENGTH));
  return updateRecoveryCodes(context, (codes) => (codes.length > 0 ? codes : [createCode()]));
}

export async function deleteRecoveryCodes({ secureStore }) {
  await secureStore.deleteValue(OTHER_CODES_ENTRY);
  await secureStore.deleteValue(CURRENT_CODE_ENTRY);
}

function updateRecoveryCodes(context, appendCodes) {
  const { secureStore } = context;
  return enqueueUpdate(async () => {
    const storedCodes = await listRecoveryCodes(context);
    const [currentCode, ...otherCodes] = appendCodes(storedCodes);
    if (currentCode !== storedCodes[0]) await secureStore.setValue(CURRENT_CODE_ENTRY, currentCode);
    if (otherCodes.some((code) => !storedCodes.includes(code))) {
      await secureStore.setValue(OTHER_CODES_ENTRY, JSON.stringify(otherCodes));
    }
    return currentCode;
  });
}
