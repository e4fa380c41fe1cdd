import { SUBHEADING_SEPARATOR } from '@minnebo/domain/quotes.js';
import { stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { formatQuote } from '../../utils/formatters.js';

export function hasExcerpt(memory) {
  return memory.body !== '' || hasWrittenTitle(memory);
}

/** Returns the whole text of `memory` as it stands in a chapter. */
export function formatExcerpt(t, memory) {
  const { kind, body } = memory;
  const subheading = hasWrittenTitle(memory) && formatCaption(t, memory);
  const text = kind === 'quote' && body ? formatQuote(t, stripEnclosingQuotes(body)) : body;
  return [subheading, text].filter(Boolean).join('\n');
}

export function formatCaption(t, memory) {
  const day = t('yearbook.book.day', { date: memory.date });
  return hasWrittenTitle(memory) ? memory.title + SUBHEADING_SEPARATOR + day : day;
}

/** A suggested title says nothing that the date does not. */
function hasWrittenTitle({ title, titleSuggested }) {
  return title !== '' && !titleSuggested;
}
