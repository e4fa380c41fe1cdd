import dayjs from 'dayjs';
import 'dayjs/locale/sv.js';
import utc from 'dayjs/plugin/utc.js';
import { getLocalDateTime, isCalendarDate } from '../calendarDate.js';

dayjs.extend(utc);

const DAY_FIRST_PATTERNS = {
  longDate: 'D MMMM YYYY',
  shortDate: 'D MMM YYYY',
  dayAndMonth: 'D MMMM',
  monthAndYear: 'MMMM YYYY',
  monthName: 'MMMM',
  weekdayName: 'dddd',
  clockTime: 'HH:mm',
};

const PATTERNS_BY_LOCALE = {
  en: {
    ...DAY_FIRST_PATTERNS,
    longDate: 'MMMM D, YYYY',
    shortDate: 'MMM D, YYYY',
    dayAndMonth: 'MMMM D',
    clockTime: 'h:mm A',
  },
  'en-AU': { ...DAY_FIRST_PATTERNS, clockTime: 'h:mm a' },
  'en-GB': DAY_FIRST_PATTERNS,
  sv: DAY_FIRST_PATTERNS,
};

// Intl cannot decide this: it formats English as in the US in every region that it has no data for.
const MONTH_FIRST_REGIONS = 'US AS GU MP PR VI CA PH CN JP KR TW'.split(' ');
const TWELVE_HOUR_REGIONS = 'AU NZ IN PK BD HK MY SG AE EG SA'.split(' ');

/** Used in translations as `{{date, longDate}}`. */
export const DATE_FORMAT_NAMES = Object.keys(DAY_FIRST_PATTERNS);

/** Returns the locale that has the texts of `language` and the date formats of `regionCode`. */
export function selectLocale(language, regionCode) {
  if (language !== 'en' || !regionCode || MONTH_FIRST_REGIONS.includes(regionCode)) return language;
  return TWELVE_HOUR_REGIONS.includes(regionCode) ? 'en-AU' : 'en-GB';
}

/** `value` is a calendar date or a timestamp. */
export function formatDate(value, locale, formatName) {
  const localValue = isCalendarDate(value) ? value : getLocalDateTime(value);
  const [language] = locale.split('-');
  return dayjs.utc(localValue).locale(language).format(PATTERNS_BY_LOCALE[locale][formatName]);
}
