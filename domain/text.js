// A flag, or a character with its accents, skin tone, tags and joined emoji. Hermes has no
// Intl.Segmenter.
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.?)*/gu;

// Unicode does not decompose these into a letter and an accent.
const FOLDED_CHARACTERS = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Normalizes a name or title to NFC with single spaces. */
export function normalizeLine(text) {
  return normalizeCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Normalizes multi-line text to NFC with LF line breaks. */
export function normalizeParagraphs(text) {
  return normalizeCharacters(text).replace(/\r\n?/g, '\n').trim();
}

/** `foldCharacters` on one line. Stored search texts hold its result, so a change needs a migration. */
export function normalizeSearchText(text) {
  return foldCharacters(normalizeLine(text));
}

/** Folds the case, accents and curly quotes of NFC text. Only å, ä and ö stay distinct. */
export function foldCharacters(text) {
  return text.toLowerCase().replace(/[^ -~åäö]/gu, (character) => {
    const base = character
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFC');
    return FOLDED_CHARACTERS[base] ?? base;
  });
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
