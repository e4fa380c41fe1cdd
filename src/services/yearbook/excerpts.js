import { normalizeLine, normalizeSearchText, stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { formatQuote } from '../../utils/formatters.js';

/** A line of chapter text that contains this prints as a subheading. */
export const SUBHEADING_SEPARATOR = ' · ';

const MAX_EXCERPT_LENGTH = 240;
// A shorter passage, such as "We had fun.", could equally be the owner's own sentence.
const MIN_MATCH_LENGTH = 16;

/** A suggested title says nothing that the date does not. */
export function hasExcerpt({ title, titleSuggested, body }) {
  return body !== '' || (title !== '' && !titleSuggested);
}

/** Returns the paragraph that stands for `memory` in a chapter. */
export function formatExcerpt(t, { kind, date, title, titleSuggested, body }) {
  if (kind === 'quote') return formatQuote(t, shortenText(stripEnclosingQuotes(body)));
  const subheading =
    title && !titleSuggested && title + SUBHEADING_SEPARATOR + t('yearbook.book.day', { date });
  return [subheading, shortenText(body)].filter(Boolean).join('\n');
}

/** Returns the subheadings, quotes and sentences by which `containsPassage` recognizes `memories`. */
export function listPassages(memories) {
  return memories.flatMap(listMemoryPassages).map(normalizeSearchText);
}

export function containsPassage(text, passages) {
  const searchText = normalizeSearchText(text);
  return passages.some((passage) => searchText.includes(passage));
}

function listMemoryPassages({ title, body }) {
  const excerpt = shortenText(stripEnclosingQuotes(body));
  const passages = [title, excerpt, ...body.split(/[.!?\n]/)];
  return [
    title && title + SUBHEADING_SEPARATOR,
    excerpt && `"${excerpt}"`,
    ...passages.filter((passage) => passage.trim().length >= MIN_MATCH_LENGTH),
  ].filter(Boolean);
}

/** Cuts after the last whole sentence that fits, else after the last whole word. */
function shortenText(text) {
  const characters = [...normalizeLine(text)];
  const prefix = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  if (characters.length <= MAX_EXCERPT_LENGTH) return prefix;
  return prefix.match(/^.{60,}[.!?](?= )/)?.[0] ?? `${prefix.replace(/ \S*$/, '')}…`;
}
