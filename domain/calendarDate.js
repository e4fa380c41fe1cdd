import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

// A calendar date is a `YYYY-MM-DD` string, so two dates compare with < and >. The arithmetic runs
// in UTC, where neither the device's time zone nor daylight saving time can shift a result.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const LOCAL_TIME_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
  hour12: false,
};

export const DAY_MS = 24 * 60 * 60 * 1000;
export const calendarDateSchema = z.iso.date();

export function isCalendarDate(value) {
  return calendarDateSchema.safeParse(value).success;
}

/**
 * Returns `instant` as `YYYY-MM-DDTHH:mm:ss` in the device's time zone. In Hermes, `Date` keeps the
 * zone that the app started in, and only a new `Intl.DateTimeFormat` reads the current one.
 */
export function getLocalDateTime(instant) {
  const formatter = new Intl.DateTimeFormat('en-US', LOCAL_TIME_OPTIONS);
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    formatter.formatToParts(new Date(instant)).map(({ type, value }) => [type, Number(value)]),
  );
  // The first hour of a day can be formatted as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return dayjs.utc(wallClockMs).format(`${DATE_FORMAT}THH:mm:ss`);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant) {
  return getLocalDateTime(instant).slice(0, DATE_FORMAT.length);
}

/**
 * The inverse of `getLocalDateTime`. At a daylight saving transition, a repeated `dateTime` gives
 * its first instant, and a skipped one moves forward by the length of the gap.
 */
export function parseLocalDateTime(dateTime) {
  const wallClockMs = Date.parse(`${dateTime}Z`);
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (timestampMs) => new Date(wallClockMs - getUtcOffsetMs(timestampMs)),
  );
  return candidates.find((instant) => getLocalDateTime(instant) === dateTime) ?? candidates[0];
}

function getUtcOffsetMs(timestampMs) {
  return Date.parse(`${getLocalDateTime(timestampMs)}Z`) - timestampMs;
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
