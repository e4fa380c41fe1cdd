import { foldCharacters, normalizeLine, splitGraphemes } from '@minnebo/domain/text.js';

// The graphemes that a passage keeps before its first match, at most.
const CONTEXT_LENGTH = 20;

/**
 * Splits `text` into segments `{ text, isMatch }` on one line. If its first match of `words` starts
 * after `visibleLength` graphemes, the passage begins shortly before that match.
 */
export function buildPassage(text, words, visibleLength) {
  const graphemes = splitGraphemes(normalizeLine(text));
  const matchFlags = listMatchFlags(graphemes, words);
  const matchIndex = matchFlags.indexOf(true);
  const startIndex = matchIndex > visibleLength ? findStartIndex(graphemes, matchIndex) : 0;

  const segments = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  for (let index = startIndex; index < graphemes.length; index += 1) {
    const isMatch = matchFlags[index];
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += graphemes[index];
    else segments.push({ text: graphemes[index], isMatch });
  }
  return segments;
}

/** Folding changes lengths, as from ß to ss, so each folded offset is mapped to its grapheme. */
function listMatchFlags(graphemes, words) {
  const foldedGraphemes = graphemes.map(foldCharacters);
  const foldedText = foldedGraphemes.join('');
  const graphemeIndexes = foldedGraphemes.flatMap(({ length }, index) => Array(length).fill(index));

  const matchFlags = graphemes.map(() => false);
  for (const word of words) {
    let offset = foldedText.indexOf(word);
    while (offset !== -1) {
      matchFlags.fill(true, graphemeIndexes[offset], graphemeIndexes[offset + word.length - 1] + 1);
      offset = foldedText.indexOf(word, offset + word.length);
    }
  }
  return matchFlags;
}

function findStartIndex(graphemes, matchIndex) {
  const contextIndex = matchIndex - CONTEXT_LENGTH;
  return contextIndex + graphemes.slice(contextIndex, matchIndex).indexOf(' ') + 1;
}
