import { normalizeCode } from '../crockfordCode.js';
import { AppError } from '../errors.js';

// 24 characters of Crockford base32 hold 120 bits, so the derived key needs no stretching.
export const RECOVERY_CODE_LENGTH = 24;
// Keeps the serialized codes below 2,048 bytes, above which a secure store can reject a value.
export const MAX_RECOVERY_CODE_COUNT = 64;

const FORMATTED_CODE_PATTERN = /\b(?:\w{4}[\u2010-\u2015-]\s*){5,}\w{4}\b/;

/** `typedCode` can be a pasted text that contains the formatted code. */
export function parseRecoveryCode(typedCode) {
  const code = normalizeCode(typedCode.match(FORMATTED_CODE_PATTERN)?.[0] ?? typedCode);
  if (code.length === RECOVERY_CODE_LENGTH) return code;
  throw new AppError(
    'recovery_code_length',
    `code length ${code.length} is not ${RECOVERY_CODE_LENGTH}`,
    { field: 'code', length: code.length, expectedLength: RECOVERY_CODE_LENGTH },
  );
}

export function mergeRecoveryCodes(storedCodes, addedCodes) {
  return [...new Set([...storedCodes, ...addedCodes])].slice(0, MAX_RECOVERY_CODE_COUNT);
}

/** Returns the text whose SHA-256 is `recoveryCodesHash` in GET /sync/status. */
export function serializeRecoveryCodes(codes) {
  return JSON.stringify([...codes].sort());
}
