import { getAgeInMonths } from '@minnebo/domain/age.js';

/** Returns "3 months ago" or "1 year ago" for a `date` whose anniversary is `today`. */
export function formatElapsedTime(t, date, today) {
  const monthCount = getAgeInMonths(date, today);
  return monthCount < 12
    ? t('onThisDay.monthsAgo', { count: monthCount })
    : t('onThisDay.yearsAgo', { count: monthCount / 12 });
}
