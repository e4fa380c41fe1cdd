import { formatDate } from '@minnebo/domain/i18n/dateFormats.js';
import { STANDARD_MILESTONES } from '@minnebo/domain/standardMilestones.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { i18n, LANGUAGES } from '../i18n/index.js';

// Each term is a condition. A pasted text could exceed SQLite's expression depth of 1,000.
const MAX_TERM_COUNT = 50;
// A point or comma before a digit belongs to a number, as in "3,5 kg".
const SEPARATOR_PATTERN = /[\s"«»„()[\]!?;…–—]|[.,](?!\d)/;
const OUTER_PUNCTUATION_PATTERN = /^[':-]+|[':-]+$/g;

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
// Abbreviations are left out, because "jul" is Swedish for Christmas and "Jan" is a name.
const MONTHS_BY_NAME = new Map(
  LANGUAGES.flatMap((language) =>
    MONTHS.map((month) => [
      normalizeSearchText(formatDate(`2000-${month}-01`, language, 'monthName')),
      month,
    ]),
  ),
);

const MILESTONE_NAMES = STANDARD_MILESTONES.map(({ id, standardKey }) => ({
  id,
  searchText: normalizeSearchText(
    LANGUAGES.map((lng) => i18n.t(`standardMilestones.${standardKey}.title`, { lng })).join(' '),
  ),
}));

/** Returns the folded words of `searchText`, without the punctuation around them. */
export function listSearchWords(searchText) {
  return normalizeSearchText(searchText)
    .split(SEPARATOR_PATTERN)
    .map((word) => word.replace(OUTER_PUNCTUATION_PATTERN, ''))
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT);
}

/**
 * Returns `{ word, milestoneIds, datePattern }` for each word. `milestoneIds` are the standard
 * milestones that it names in any language. `datePattern` is a GLOB for the dates it names, or null.
 */
export function listSearchTerms(searchText) {
  const words = listSearchWords(searchText);
  const hasMonth = words.some((word) => MONTHS_BY_NAME.has(word));
  return words.map((word) => ({
    word,
    milestoneIds: MILESTONE_NAMES.filter((name) => name.searchText.includes(word)).map(
      ({ id }) => id,
    ),
    datePattern: getDatePattern(word, hasMonth),
  }));
}

function getDatePattern(word, hasMonth) {
  if (/^\d{4}(-\d\d){0,2}$/.test(word)) return `${word}*`;
  if (MONTHS_BY_NAME.has(word)) return `????-${MONTHS_BY_NAME.get(word)}-??`;
  const [, day] = word.match(/^(\d\d?)(st|nd|rd|th|:a|:e)?$/) ?? [];
  return hasMonth && day ? `????-??-${day.padStart(2, '0')}` : null;
}
