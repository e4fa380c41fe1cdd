import { splitGraphemes } from '@minnebo/domain/text.js';
import { sumBy } from 'es-toolkit/math';

// Work Sans advance widths in em: the wider of Regular and SemiBold, rounded up to 0.05.
const CHARACTERS_BY_WIDTH = [
  [0.3, "'‘’·!,.:;ij|"],
  [0.35, ' Il'],
  [0.4, 'ł()[]{}'],
  [0.45, '"1frt'],
  [0.55, '/\\`“”-_gsvyz'],
  [0.6, 'ø*2357?J^aceox~'],
  [0.65, 'ßðþ$&+04689<=>EFLPSTXYZbdhknpqu'],
  [0.7, '–#ABCKRV'],
  [0.75, 'ØDGHNOQU'],
  [0.9, 'æMw'],
  [1, '…%Æœ@Wm'],
];
const WIDTHS_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width]),
  ),
);
// Upper bounds for characters that the system's fallback fonts draw, such as Chinese and emoji.
const OTHER_LETTER_WIDTH = 1;
const SYMBOL_WIDTH = 1.4;

/**
 * Splits single-spaced `text` into lines of at most `maxWidth` points. A word is broken only if it
 * is wider than a line.
 */
export function wrapText(text, { fontSize, maxWidth }) {
  const lines = [''];
  let lineWidth = 0;

  function appendSegment(separator, segment) {
    const addition = lineWidth === 0 ? segment : separator + segment;
    lineWidth += measureText(addition, fontSize);
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += addition;
    } else {
      lines.push(segment);
      lineWidth = measureText(segment, fontSize);
    }
  }

  for (const word of text.split(' ')) {
    const segments = measureText(word, fontSize) > maxWidth ? splitGraphemes(word) : [word];
    segments.forEach((segment, index) => appendSegment(index === 0 ? ' ' : '', segment));
  }
  return lines;
}

/** Like `wrapText` with the same number of lines, but of even length, as centred text needs. */
export function wrapTextEvenly(text, { fontSize, maxWidth }) {
  const lines = wrapText(text, { fontSize, maxWidth });
  if (lines.length === 1) return lines;
  const minWidth = Math.max(
    measureText(text, fontSize) / lines.length,
    ...text.split(' ').map((word) => measureText(word, fontSize)),
  );
  for (let width = minWidth; width < maxWidth; width += fontSize) {
    const evenLines = wrapText(text, { fontSize, maxWidth: width });
    if (evenLines.length === lines.length) return evenLines;
  }
  return lines;
}

export function measureText(text, fontSize) {
  return fontSize * sumBy(splitGraphemes(text), getGraphemeWidth);
}

function getGraphemeWidth(grapheme) {
  return (
    WIDTHS_BY_CHARACTER.get(grapheme) ??
    WIDTHS_BY_CHARACTER.get(grapheme.normalize('NFD')[0]) ??
    (/^\p{L}$/u.test(grapheme) ? OTHER_LETTER_WIDTH : SYMBOL_WIDTH)
  );
}
