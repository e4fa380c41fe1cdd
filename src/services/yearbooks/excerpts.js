import { normalizeSearchText, stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { formatQuote } from '../../utils/formatters.js';
import { shortenText } from '../../utils/shortenText.js';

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
  if (kind === 'quote') {
    return formatQuote(t, shortenText(stripEnclosingQuotes(body), MAX_EXCERPT_LENGTH));
  }
  const subheading =
    title && !titleSuggested && title + SUBHEADING_SEPARATOR + t('yearbook.book.day', { date });
  return [subheading, shortenText(body, MAX_EXCERPT_LENGTH)].filter(Boolean).join('\n');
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
  const excerpt = shortenText(stripEnclosingQuotes(body), MAX_EXCERPT_LENGTH);
  const passages = [title, excerpt, ...body.split(/[.!?\n]/)];
  return [
    title && title + SUBHEADING_SEPARATOR,
    excerpt && `"${excerpt}"`,
    ...passages.filter((passage) => passage.trim().length >= MIN_MATCH_LENGTH),
  ].filter(Boolean);
}
