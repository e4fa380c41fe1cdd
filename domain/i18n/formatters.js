import { getAgeInMonths, getAgeInYears } from '../age.js';
import { splitDate } from '../calendarDate.js';
import { getRecapKind } from '../recaps/recap.js';
import { stripEnclosingQuotes } from '../text.js';

const MAX_AGE_SHOWN_IN_MONTHS = 23;

export function formatAge(t, birthDate, date) {
  // A relative in an earlier time zone can view the journal on the day before the birth date.
  const monthCount = Math.max(0, getAgeInMonths(birthDate, date));
  return monthCount <= MAX_AGE_SHOWN_IN_MONTHS
    ? t('format.months', { count: monthCount })
    : t('format.years', { count: Math.floor(monthCount / 12) });
}

/** Returns the label of a memory in a list or for a screen reader. */
export function getMemoryLabel(t, { kind, title, body }) {
  return title || body.split('\n')[0] || t(`memory.kinds.${kind}`);
}

/** Puts `text` in the language's quotation marks, once, whether or not the user typed any. */
export function formatQuote(t, text) {
  return t('format.quote', { text: stripEnclosingQuotes(text) });
}

export function formatRecapTitle(t, { name, birthDate }, recap) {
  const { start, end } = recap;
  const kind = getRecapKind(recap, birthDate);
  if (kind === 'ageYear') {
    return t('recaps.titles.ageYear', { name, count: getAgeInYears(birthDate, start) });
  }
  const first = splitDate(start);
  const last = splitDate(end);
  if (first.year !== last.year) return t('recaps.titles.dateRange', { start, end });
  const key = kind === 'week' && first.month === last.month ? 'weekInOneMonth' : kind;
  return t(`recaps.titles.${key}`, {
    start,
    end,
    firstDay: first.day,
    lastDay: last.day,
    year: last.year,
  });
}
