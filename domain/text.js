// A flag, or a character with its accents, skin tone, tags and joined emoji. Hermes has no
// Intl.Segmenter.
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.?)*/gu;

/** Normalizes a name or title to NFC with single spaces. */
export function normalizeLine(text) {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Normalizes multi-line text to NFC with LF line breaks. */
export function normalizeParagraphs(text) {
  return normalizeCharacters(text).replace(/\r\n?/g, '\n').trim();
}

/**
 * Folds case, white space, the optional accent of names such as Linnéa and Michèle, and the curly
 * quotes that phone keyboards insert. The letters å, ä and ö stay distinct from a and o.
 */
export function normalizeSearchText(text) {
  return normalizeLine(text)
    .toLowerCase()
    .replace(/[éè]/g, 'e')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function stripEnclosingQuotes(text) {
  return text.replace(/^["“”]([^"“”]*)["“”]$/, '$1').trim();
}

/** Every text limit counts code points, as the string lengths of zod do. */
export function countCodePoints(text) {
  return [...text].length;
}

export function splitGraphemes(text) {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** Returns the longest prefix of whole graphemes that has at most `maxLength` code points. */
export function truncateText(text, maxLength) {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  // The last grapheme is the one that holds the first code point above the limit.
  const graphemes = splitGraphemes(codePoints.slice(0, maxLength + 1).join(''));
  return graphemes.slice(0, -1).join('');
}

// expo-sqlite ends a string at its first NUL, which text that is pasted from a PDF can contain.
function normalizeCharacters(text) {
  return text.replaceAll('\0', '').normalize('NFC');
}
