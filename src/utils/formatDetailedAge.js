import { getAgeInMonths } from '@minnebo/domain/age.js';
import { countDaysBetween } from '@minnebo/domain/calendarDate.js';
import { formatAge } from './formatters.js';

const DETAILED_MONTH_COUNT = 3;
const MAX_AGE_SHOWN_IN_DAYS = 13;

/** `formatAge`, with days and then weeks during the first three months. */
export function formatDetailedAge(t, birthDate, date) {
  if (getAgeInMonths(birthDate, date) >= DETAILED_MONTH_COUNT) return formatAge(t, birthDate, date);
  const dayCount = countDaysBetween(birthDate, date);
  if (dayCount <= 0) return t('browsing.newborn');
  return dayCount <= MAX_AGE_SHOWN_IN_DAYS
    ? t('browsing.days', { count: dayCount })
    : t('browsing.weeks', { count: Math.floor(dayCount / 7) });
}
