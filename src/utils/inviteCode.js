import { AppError } from '@minnebo/domain/errors.js';
import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@minnebo/domain/requestSchemas.js';

const LINK_PATTERN = /(?:\/invites\/|[?&]code=)([\w-]+)/;
const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

/** `text` is a typed code, or a pasted link or message that contains the link. */
export function parseInviteCode(text) {
  const code = normalizeInviteCode(text.match(LINK_PATTERN)?.[1] ?? text);
  if (code.length === INVITE_CODE_LENGTH) return code;
  const message = `code length ${code.length} is not ${INVITE_CODE_LENGTH}`;
  throw new AppError('invite_code_length', message, { field: 'code', length: INVITE_CODE_LENGTH });
}

export function formatInviteCode(code) {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}
