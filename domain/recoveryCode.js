import { normalizeCode } from './crockfordCode.js';
import { AppError } from './errors.js';

// 24 characters of Crockford base32 hold 120 bits, so the derived key needs no stretching.
export const RECOVERY_CODE_LENGTH = 24;

export function parseRecoveryCode(typedCode) {
  const code = normalizeCode(typedCode);
  if (code.length === RECOVERY_CODE_LENGTH) return code;
  throw new AppError(
    'recovery_code_length',
    `code length ${code.length} is not ${RECOVERY_CODE_LENGTH}`,
    { field: 'code', length: code.length, expectedLength: RECOVERY_CODE_LENGTH },
  );
}
