import { getAgeInYears, getBirthday } from '../age.js';
import { addDays, addMonths, getWeekdayIndex, splitDate } from '../calendarDate.js';

// Each function returns the inclusive `{ start, end }` range that contains `date`.

/** Weeks run from Monday to Sunday in every language. */
export function getWeekRange(date) {
  const start = addDays(date, -getWeekdayIndex(date));
  return { start, end: addDays(start, 6) };
}

export function getMonthRange(date) {
  const start = addDays(date, 1 - splitDate(date).day);
  return { start, end: addDays(addMonths(start, 1), -1) };
}

export function getCalendarYearRange(date) {
  const { year } = splitDate(date);
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function getAgeYearRange(birthDate, date) {
  const ageInYears = getAgeInYears(birthDate, date);
  return {
    start: getBirthday(birthDate, ageInYears),
    end: addDays(getBirthday(birthDate, ageInYears + 1), -1),
  };
}
