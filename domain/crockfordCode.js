// Invite codes and recovery codes are Crockford base32, which has no look-alike characters.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Returns one character for each of `randomBytes`. */
export function encodeCode(randomBytes) {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns `code` in hyphenated groups of four. */
export function formatCode(code) {
  return code.match(/.{1,4}/g).join('-');
}

/** Ignores case, spaces and hyphens, and reads O as 0, I and L as 1, and a handwritten U as V. */
export function normalizeCode(typedCode) {
  return typedCode
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
}
