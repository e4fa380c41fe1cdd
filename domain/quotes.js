import { normalizeSearchText, stripEnclosingQuotes, truncateText } from './text.js';

/** Joins a memory's title and date in a subheading. */
export const SUBHEADING_SEPARATOR = ' · ';

// A shorter passage, such as "We had fun.", could equally be the writer's own sentence.
const MIN_PASSAGE_LENGTH = 16;
// A long sentence is recognized by its start, because a text can hold a shortened copy.
const MAX_PASSAGE_LENGTH = 60;
const SENTENCE_END = /[.!?\n]/;

/**
 * True if `text` contains a sentence or title of the memory. A short one counts only in quotation
 * marks or as a subheading, and a paraphrase is not recognized.
 */
export function quotesMemory(text, memory) {
  return listQuotedMemories(text, [memory]).length > 0;
}

export function listQuotedMemories(text, memories) {
  const searchText = normalizeSearchText(text);
  return memories.filter((memory) =>
    listMemoryPassages(memory).some((passage) => searchText.includes(passage)),
  );
}

/** Returns `{ memoryId, text }` for each passage, for checking many texts against `memories`. */
export function listPassages(memories) {
  return memories.flatMap((memory) =>
    [...new Set(listMemoryPassages(memory))].map((text) => ({ memoryId: memory.id, text })),
  );
}

export function findPassages(text, passages) {
  const searchText = normalizeSearchText(text);
  return passages.filter((passage) => searchText.includes(passage.text));
}

/** True if `text` quotes a sentence or title of `previousMemory` that has lost a word in `memory`. */
export function quotesRemovedText(text, previousMemory, memory) {
  if (!quotesMemory(text, previousMemory)) return false;
  const searchText = normalizeSearchText(text);
  const sentences = listSentences(memory);
  const wordSets = [...sentences].map((sentence) => new Set(splitWords(sentence)));
  return [...listSentences(previousMemory)]
    .filter((sentence) => !sentences.has(sentence))
    .filter((sentence) => searchText.includes(truncateText(sentence, MIN_PASSAGE_LENGTH)))
    .map(splitWords)
    .some((words) => !wordSets.some((wordSet) => words.every((word) => wordSet.has(word))));
}

/** Returns a title as it is quoted inside a sentence. */
export function stripFullStop(title) {
  return title.replace(/([^.])\.$/, '$1');
}

function listSentences({ title, body }) {
  const parts = [title, body].flatMap((text) => stripEnclosingQuotes(text).split(SENTENCE_END));
  return new Set(parts.map(normalizeSearchText).filter(Boolean));
}

function splitWords(sentence) {
  return sentence.split(/[\s\p{P}]+/u).filter(Boolean);
}

function listMemoryPassages(memory) {
  const title = normalizeSearchText(memory.title);
  const body = stripEnclosingQuotes(memory.body);
  const sentences = [title, ...[body, ...body.split(SENTENCE_END)].map(normalizeSearchText)];
  return [
    title && `${title}${SUBHEADING_SEPARATOR}`,
    title && `"${title}"`,
    title && `"${stripEnclosingQuotes(stripFullStop(title))}"`,
    body && `"${normalizeSearchText(body)}"`,
    ...sentences.filter((sentence) => sentence.length >= MIN_PASSAGE_LENGTH),
  ]
    .filter(Boolean)
    .map((passage) => truncateText(passage, MAX_PASSAGE_LENGTH));
}
