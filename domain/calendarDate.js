import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

// A calendar date is a `YYYY-MM-DD` string, so two dates compare with < and >. The arithmetic runs
// in UTC, where neither the device's time zone nor daylight saving time can shift a result.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const calendarDateSchema = z.iso.date();

export function isCalendarDate(value) {
  return calendarDateSchema.safeParse(value).success;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant) {
  return dayjs(instant).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps at the end of the month: 2025-01-31 plus 1 month is 2025-02-28. */
export function addMonths(date, monthCount) {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (dayjs.utc(date).day() + 6) % 7;
}

export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** `start` and `end` are inclusive. */
export function isDateInRange(date, { start, end }) {
  return date >= start && date <= end;
}

export function filterByDateRange(items, range) {
  return items.filter(({ date }) => isDateInRange(date, range));
}
