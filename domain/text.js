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

// expo-sqlite ends a string at its first NUL, which text that is pasted from a PDF can contain.
function normalizeCharacters(text) {
  return text.replaceAll('\0', '').normalize('NFC');
}
