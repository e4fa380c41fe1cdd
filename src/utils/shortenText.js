import { countCodePoints, normalizeLine, truncateText } from '@minnebo/domain/text.js';

/**
 * Returns `text` on one line. If it exceeds `maxLength` code points, it is cut after the last whole
 * sentence, or after the last whole word if the sentences fill less than a quarter of `maxLength`.
 */
export function shortenText(text, maxLength) {
  const line = normalizeLine(text);
  const prefix = truncateText(line, maxLength);
  if (prefix === line) return line;
  const sentences = prefix.match(/^.*[.!?](?= )/)?.[0] ?? '';
  return countCodePoints(sentences) > maxLength / 4
    ? sentences
    : `${prefix.replace(/[,;:]? \S*$/, '')}…`;
}
