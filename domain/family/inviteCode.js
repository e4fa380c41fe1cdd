import { normalizeCode } from '../crockfordCode.js';
import { AppError } from '../errors.js';
import { INVITE_CODE_LENGTH } from '../requestSchemas.js';

const WEB_LINK_PATTERN = /\/invites\/([\w-]+)/i;
const APP_LINK_PATTERN = /[?&]code=([\w-]+)/i;
// Each mail scanner that wraps a link encodes it once more, which turns %2F into %252F.
const PERCENT_ESCAPE_PATTERN = /%(?:25)*([\da-f]{2})/gi;

/** `text` is a typed code, or a pasted link or message that contains the link. */
export function parseInviteCode(text) {
  const code = normalizeCode(findCodeInLink(text) ?? text);
  if (code.length === INVITE_CODE_LENGTH) return code;
  const message = `code length ${code.length} is not ${INVITE_CODE_LENGTH}`;
  throw new AppError('invite_code_length', message, { field: 'code', length: INVITE_CODE_LENGTH });
}

function findCodeInLink(text) {
  // decodeURIComponent would throw on a percent sign in the surrounding message.
  const decodedText = text.replace(PERCENT_ESCAPE_PATTERN, (_escape, hexDigits) =>
    String.fromCharCode(parseInt(hexDigits, 16)),
  );
  return (decodedText.match(WEB_LINK_PATTERN) ?? decodedText.match(APP_LINK_PATTERN))?.[1];
}
