import { getLocalDate, isCalendarDate, isDateInRange } from '../calendarDate.js';

const YEAR = '((?:19|20)\\d{2})';
const NUMBER = '(\\d{1,2})';
const DAY = `${NUMBER}(?:st|nd|rd|th)?`;
const MONTH_NAME = '([a-z]{3,9})';
const SEPARATOR = '([-_.:/ ])';
const OPTIONAL_SEPARATORS = '[-_., ]*';

// In `August 2 2026-05-03`, the year starts a date with its own separators. In `2-Aug-2026-10-11`
// and `Aug 2 2026-10-11-12`, a time follows it.
const SEPARATE_DATE = ['-', '_', '\\.']
  .map(
    (separator) =>
      `(?<!${separator})\\d{4}${separator}[01]\\d${separator}[0-3]\\d(?!${separator}?\\d)`,
  )
  .join('|');
const FINAL_YEAR = `(?!${SEPARATE_DATE})${YEAR}`;

// `listDates` receives a match and returns each interpretation of it, as a date or null.
const DATE_FORMATS = [
  {
    // PXL_20251219_013000123. Pixel phones name their files in UTC.
    pattern: `pxl_${YEAR}(\\d{2})(\\d{2})_([01]\\d|2[0-3])([0-5]\\d)\\d{5}`,
    listDates: ([, year, month, day, hour, minute]) => {
      const utcDate = buildDate(year, month, day);
      return [utcDate && getLocalDate(`${utcDate}T${hour}:${minute}:00Z`)];
    },
  },
  {
    // FB_IMG_1766088000000: Unix time in milliseconds, from 2011 to 2039.
    pattern: '(?:1[3-9]|2[01])\\d{11}',
    listDates: ([timestampMs]) => [getLocalDate(Number(timestampMs))],
  },
  {
    // 2025:12:18 (EXIF), 2025-12-18, 2025_12_18, 2025.12.18, 2025-1-8
    pattern: `${YEAR}${SEPARATOR}${NUMBER}\\2${NUMBER}`,
    listDates: ([, year, , month, day]) => [buildDate(year, month, day)],
  },
  {
    // 20251218, alone or followed by HHmm, HHmmss or HHmmssSSS
    pattern: `${YEAR}(\\d{2})(\\d{2})(?:\\d{4}|\\d{6}|\\d{9})?`,
    listDates: ([, year, month, day]) => [buildDate(year, month, day)],
  },
  {
    // 18-12-2025, 12.18.2025
    pattern: `${NUMBER}${SEPARATOR}${NUMBER}\\2${YEAR}`,
    listDates: ([, first, , second, year]) => [
      buildDate(year, second, first),
      buildDate(year, first, second),
    ],
  },
  {
    // 18 Dec 2025, 18 december 2025
    pattern: [DAY, MONTH_NAME, FINAL_YEAR].join(OPTIONAL_SEPARATORS),
    listDates: ([, day, name, year]) => [buildDate(year, getMonthNumber(name), day)],
  },
  {
    // Dec 18, 2025, December 18th 2025
    pattern: [MONTH_NAME, DAY, FINAL_YEAR].join(OPTIONAL_SEPARATORS),
    listDates: ([, name, day, year]) => [buildDate(year, getMonthNumber(name), day)],
  },
];
// Digits inside a UUID or a hash can match a date pattern by chance.
const RANDOM_ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{24,}/g;
const TIME_PATTERN = /[ T](\d{2}:\d{2}:\d{2})/;
const MINUTE_KEY_COUNT = 240;

const MONTH_NAMES = [
  ['january', 'januari'],
  ['february', 'februari'],
  ['march', 'mars'],
  ['april'],
  ['may', 'maj'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august', 'augusti'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december'],
];

/**
 * Returns the wall-clock date in `exif` or in a video's `creationTime`, else the date in `fileName`,
 * else null.
 */
export function parseCaptureDate({ fileName, ...metadata }) {
  return parseFirstDate(
    findEmbeddedTimestamp(metadata) ??
      (fileName ?? '').toLowerCase().replace(RANDOM_ID_PATTERN, ''),
  );
}

/** Returns the wall-clock time in `exif` or `creationTime` as `YYYY-MM-DDTHH:mm:ss`, or null. */
export function parseCaptureTime(metadata) {
  const timestamp = findEmbeddedTimestamp(metadata) ?? '';
  const [, time] = TIME_PATTERN.exec(timestamp) ?? [];
  return time ? `${parseFirstDate(timestamp)}T${time}` : null;
}

/** Returns the minute of the day modulo MINUTE_KEY_COUNT, or null without a `captureTime`. */
export function getCaptureMinuteKey(captureTime) {
  if (!captureTime) return null;
  const [hours, minutes] = captureTime.split('T')[1].split(':').map(Number);
  return (hours * 60 + minutes) % MINUTE_KEY_COUNT;
}

/** False for null, and for a date outside `birthDate` to `today`, as a wrong camera clock gives. */
export function isUsableCaptureDate(captureDate, { birthDate, today }) {
  return captureDate !== null && isDateInRange(captureDate, { start: birthDate, end: today });
}

function findEmbeddedTimestamp({ exif, creationTime }) {
  return [exif?.DateTimeOriginal, exif?.DateTimeDigitized, creationTime].find(
    (timestamp) => timestamp && parseFirstDate(timestamp),
  );
}

/**
 * Returns the leftmost date, because the time after it can match another pattern: `2025-12-18-1930`
 * also contains `12-18-1930`. Returns null if day-first and month-first order give different dates.
 */
function parseFirstDate(text) {
  const [firstMatch] = DATE_FORMATS.flatMap((format) => findMatches(text, format)).sort(
    (left, right) => left.index - right.index,
  );
  return firstMatch?.dates.length === 1 ? firstMatch.dates[0] : null;
}

function findMatches(text, { pattern, listDates }) {
  return [...text.matchAll(new RegExp(`(?<!\\d)${pattern}(?!\\d)`, 'g'))]
    .map((match) => ({ index: match.index, dates: [...new Set(listDates(match))].filter(Boolean) }))
    .filter(({ dates }) => dates.length > 0);
}

/** Returns 1 to 12 for a month name or its abbreviation, and 0 for any other word. */
function getMonthNumber(word) {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function buildDate(year, month, day) {
  const date = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}
