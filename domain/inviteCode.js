import { normalizeCode } from './crockfordCode.js';
import { AppError } from './errors.js';
import { INVITE_CODE_LENGTH } from './requestSchemas.js';

const LINK_PATTERN = /(?:\/invites\/|[?&]code=)([\w-]+)/;

/** `text` is a typed code, or a pasted link or message that contains the link. */
export function parseInviteCode(text) {
  const code = normalizeCode(text.match(LINK_PATTERN)?.[1] ?? text);
  if (code.length === INVITE_CODE_LENGTH) return code;
  const message = `code length ${code.length} is not ${INVITE_CODE_LENGTH}`;
  throw new AppError('invite_code_length', message, { field: 'code', length: INVITE_CODE_LENGTH });
}
