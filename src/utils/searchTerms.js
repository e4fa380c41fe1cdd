import { formatDate } from '@minnebo/domain/i18n/dateFormats.js';
import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { i18n, LANGUAGES } from '../i18n/index.js';
import { listIds } from './collections.js';

// Each term is a condition. A pasted text could exceed SQLite's expression depth of 1,000.
const MAX_TERM_COUNT = 50;
// A point or comma before a digit belongs to a number, as in "3,5 kg".
const SEPARATOR_PATTERN = /[\s"«»„()[\]!?;…–—]|[.,](?!\d)/;
const OUTER_PUNCTUATION_PATTERN = /^[':-]+|[':-]+$/g;
const DAY_PATTERN = /^(\d\d?)(?:st|nd|rd|th|:a|:e)?$/;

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
  words: listSearchWords(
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
 * Returns `{ word, milestoneIds, datePattern, isDay }` for each word. `datePattern` is a GLOB for the
 * dates that it names, or null. A number is a day only if another word is a month.
 */
export function listSearchTerms(searchText) {
  const words = listSearchWords(searchText);
  const hasMonth = words.some((word) => MONTHS_BY_NAME.has(word));
  return words.map((word) => {
    const day = hasMonth && DAY_PATTERN.exec(word)?.[1];
    return {
      word,
      milestoneIds: listMilestoneIds(word),
      datePattern: day ? `????-??-${day.padStart(2, '0')}` : getPeriodPattern(word),
      isDay: Boolean(day),
    };
  });
}

/** Matches the start of a word in any language, so that the Swedish "tand" misses "Stands alone". */
function listMilestoneIds(prefix) {
  return listIds(
    MILESTONE_NAMES.filter(({ words }) => words.some((word) => word.startsWith(prefix))),
  );
}

function getPeriodPattern(word) {
  if (/^\d{4}(-\d\d){0,2}$/.test(word)) return `${word}*`;
  return MONTHS_BY_NAME.has(word) ? `????-${MONTHS_BY_NAME.get(word)}-??` : null;
}
