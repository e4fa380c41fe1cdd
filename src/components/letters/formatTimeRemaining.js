import { getAgeInMonths } from '@minnebo/domain/age.js';
import { countDaysBetween } from '@minnebo/domain/calendarDate.js';

/** Counts in days up to two months, in months up to two years, and then in rounded years. */
export function formatTimeRemaining(t, today, unlockDate) {
  const monthCount = getAgeInMonths(today, unlockDate);
  if (monthCount >= 24) return t('letters.remaining.year', { count: Math.round(monthCount / 12) });
  if (monthCount >= 2) return t('letters.remaining.month', { count: monthCount });
  return t('letters.remaining.day', { count: countDaysBetween(today, unlockDate) });
}
