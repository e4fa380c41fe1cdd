import { AppError } from './errors.js';
import { normalizeInviteCode } from './requestSchemas.js';

// 24 characters of Crockford base32 hold 120 bits, so the derived key needs no stretching.
export const RECOVERY_CODE_LENGTH = 24;

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Returns one character for each of `randomBytes`. */
export function encodeRecoveryCode(randomBytes) {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns `code` in hyphenated groups of four. */
export function formatRecoveryCode(code) {
  return code.match(/.{4}/g).join('-');
}

/** Ignores case, spaces, hyphens and look-alike characters, including a handwritten U for V. */
export function parseRecoveryCode(typedCode) {
  const code = normalizeInviteCode(typedCode).replace(/U/g, 'V');
  if (code.length === RECOVERY_CODE_LENGTH) return code;
  throw new AppError(
    'recovery_code_length',
    `code length ${code.length} is not ${RECOVERY_CODE_LENGTH}`,
    { field: 'code', length: code.length, expectedLength: RECOVERY_CODE_LENGTH },
  );
}
