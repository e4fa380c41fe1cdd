import { isCalendarDate } from './calendarDate.js';

const YEAR = '((?:19|20)\\d{2})';
// 2025:12:18 (EXIF), 2025-12-18, 2025_12_18, 2025.12.18, 2025-1-8
const YEAR_FIRST_PATTERN = new RegExp(
  `(?<!\\d)${YEAR}([-_.: ])(\\d{1,2})\\2(\\d{1,2})(?!\\d)`,
  'g',
);
// 20251218, alone or followed by HHmm, HHmmss or HHmmssSSS
const COMPACT_PATTERN = new RegExp(
  `(?<!\\d)${YEAR}(\\d{2})(\\d{2})(?:\\d{4}|\\d{6}|\\d{9})?(?!\\d)`,
  'g',
);
// 18-12-2025, 12.18.2025
const YEAR_LAST_PATTERN = new RegExp(`(?<!\\d)(\\d{1,2})([-_.])(\\d{1,2})\\2${YEAR}(?!\\d)`);
// 18 Dec 2025, 18 december 2025
const DAY_MONTH_NAME_PATTERN = new RegExp(`(?<!\\d)(\\d{1,2})[-_. ]*([a-z]{3,9})[-_., ]*${YEAR}`);
// Dec 18, 2025
const MONTH_NAME_DAY_PATTERN = new RegExp(`([a-z]{3,9})[-_. ]+(\\d{1,2})[-_, ]+${YEAR}`);
// Digits inside a UUID or a hash can spell a date by chance.
const RANDOM_ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{24,}/g;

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

/** Returns the EXIF wall-clock date, else the date in `fileName`, else null. */
export function parseCaptureDate({ exif, fileName }) {
  return (
    parseYearFirstDate(exif?.DateTimeOriginal ?? '') ??
    parseYearFirstDate(exif?.DateTimeDigitized ?? '') ??
    parseFileNameDate(fileName ?? '')
  );
}

function parseFileNameDate(fileName) {
  const text = fileName.toLowerCase().replace(RANDOM_ID_PATTERN, '');
  // Checked first: in `03-09-2025-10-11-12`, the year and the time also spell a year-first date.
  if (YEAR_LAST_PATTERN.test(text)) return parseYearLastDate(text);
  return parseMonthNameDate(text) ?? parseCompactDate(text) ?? parseYearFirstDate(text);
}

function parseYearFirstDate(text) {
  const dates = [...text.matchAll(YEAR_FIRST_PATTERN)].map(([, year, , month, day]) =>
    buildDate(year, month, day),
  );
  return dates.find(Boolean) ?? null;
}

function parseCompactDate(text) {
  const dates = [...text.matchAll(COMPACT_PATTERN)].map(([, year, month, day]) =>
    buildDate(year, month, day),
  );
  return dates.find(Boolean) ?? null;
}

/** Returns null when day-first and month-first order give two different valid dates. */
function parseYearLastDate(text) {
  const [, first, , second, year] = text.match(YEAR_LAST_PATTERN);
  const dayFirstDate = buildDate(year, second, first);
  const monthFirstDate = buildDate(year, first, second);
  const isAmbiguous = dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate;
  return isAmbiguous ? null : (dayFirstDate ?? monthFirstDate);
}

function parseMonthNameDate(text) {
  const dayFirst = text.match(DAY_MONTH_NAME_PATTERN);
  if (dayFirst) return buildDate(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1]);
  const monthFirst = text.match(MONTH_NAME_DAY_PATTERN);
  if (monthFirst) return buildDate(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2]);
  return null;
}

/** Returns 1 to 12 for a month name or its abbreviation, and 0 for any other word. */
function getMonthNumber(word) {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function buildDate(year, month, day) {
  const date = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}
