import { addMonths, splitDate } from './calendarDate.js';

export const ADULT_AGE_YEARS = 18;
const MIN_DATE = '0000-01-01';

/** Returns the whole months from `birthDate` to `date`, clamped at the end of the month. */
export function getAgeInMonths(birthDate, date) {
  const birth = splitDate(birthDate);
  const target = splitDate(date);
  const monthCount = (target.year - birth.year) * 12 + (target.month - birth.month);
  return addMonths(birthDate, monthCount) <= date ? monthCount : monthCount - 1;
}

export function getAgeInYears(birthDate, date) {
  return Math.floor(getAgeInMonths(birthDate, date) / 12);
}

/** A child born on 29 February has a birthday on 28 February in common years. */
export function getBirthday(birthDate, ageInYears) {
  return addMonths(birthDate, ageInYears * 12);
}

/**
 * Removes the lower bound of a `range` that starts at `birthDate`. A restore or a sync can leave
 * memories before a corrected birth date, and they count as the first month of life.
 */
export function includeDatesBeforeBirth(range, birthDate) {
  return range.start === birthDate ? { ...range, start: MIN_DATE } : range;
}
