import { normalizeLine } from '@minnebo/domain/text.js';

/**
 * Returns `text` on one line. If it exceeds `maxLength` characters, it is cut after the last whole
 * sentence, or after the last whole word if the sentences fill less than a quarter of `maxLength`.
 */
export function shortenText(text, maxLength) {
  const characters = [...normalizeLine(text)];
  const prefix = characters.slice(0, maxLength).join('');
  if (characters.length <= maxLength) return prefix;
  const sentences = prefix.match(/^.*[.!?](?= )/)?.[0] ?? '';
  return sentences.length > maxLength / 4 ? sentences : `${prefix.replace(/[,;:]? \S*$/, '')}…`;
}
