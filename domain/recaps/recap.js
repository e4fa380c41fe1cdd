import { addDays, countDaysBetween, DAY_MS } from '../calendarDate.js';
import { deriveRecordId } from '../records/derivedId.js';
import {
  getAgeYearRange,
  getCalendarYearRange,
  getMonthRange,
  getWeekRange,
} from './recapPeriod.js';

export const MIN_RECAP_MEMORY_COUNT = 3;

export function getRecapId({ childId, period, start, accountId }) {
  return deriveRecordId(getPeriodKey({ period, start }), { childId, accountId });
}

export function getPeriodKey({ period, start }) {
  return `${period}:${start}`;
}

/** Returns each `{ period, start, end }` that ends on or after `firstDate` and before `today`. */
export function listEndedPeriods({ birthDate, firstDate, today }) {
  const listPeriods = (period, getRange) =>
    listEndedRanges(getRange, firstDate, today).map((range) => ({ period, ...range }));
  // For a child born on 1 January, each calendar year is a year of life and would repeat its ID.
  const isBornOnNewYear = getCalendarYearRange(birthDate).start === birthDate;

  return [
    ...listEndedWeeks(firstDate, today),
    ...listPeriods('month', getMonthRange),
    ...listPeriods('year', (date) => getAgeYearRange(birthDate, date)),
    ...(isBornOnNewYear ? [] : listPeriods('year', getCalendarYearRange)),
  ];
}

/** Returns week, month, ageYear, calendarYear, or otherYear after `birthDate` was corrected. */
export function getRecapKind({ period, start }, birthDate) {
  if (period !== 'year') return period;
  if (getAgeYearRange(birthDate, start).start === start) return 'ageYear';
  return getCalendarYearRange(start).start === start ? 'calendarYear' : 'otherYear';
}

/** An automatic recap is regenerated when its period's memories change. */
export function isRecapAutomatic({ isStoryEdited, sentAt }) {
  return !isStoryEdited && !sentAt;
}

/** Returns the memory versions that `story` quotes, or null if another device wrote `story`. */
export function getQuotedMemories({ story, quotations }) {
  return quotations?.story === story ? quotations.memories : null;
}

/** Counts in UTC milliseconds: this runs after every save, and dayjs is slow for 940 weeks. */
function listEndedWeeks(firstDate, today) {
  const firstMonday = getWeekRange(firstDate).start;
  const getDate = (dayIndex) =>
    new Date(Date.parse(firstMonday) + dayIndex * DAY_MS).toISOString().slice(0, 10);
  const weekCount = Math.floor(countDaysBetween(firstMonday, today) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) => ({
    period: 'week',
    start: getDate(7 * weekIndex),
    end: getDate(7 * weekIndex + 6),
  }));
}

function listEndedRanges(getRange, firstDate, today) {
  const ranges = [];
  let range = getRange(firstDate);
  while (range.end < today) {
    ranges.push(range);
    range = getRange(addDays(range.end, 1));
  }
  return ranges;
}
