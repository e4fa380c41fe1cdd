import { getAgeInMonths, getAgeInYears, getBirthday } from '@minnebo/domain/age.js';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekdayIndex,
  isDateInRange,
  splitDate,
} from '@minnebo/domain/calendarDate.js';
import { formatAge, formatList } from '../../../utils/formatters.js';
import { pickVariant } from './inputs.js';

// The sentences that follow from the birth date and the calendar alone.

const MAX_MONTHLY_BIRTHDAY_AGE = 23;
const ROUND_DAY_COUNTS = [100, 500, 1000];
const MAX_COUNTDOWN_DAY_COUNT = 7;

/** Returns the year's holidays as `{ name, start, end }`. Midsummer Eve is a Friday. */
export function listHolidays(year) {
  const midsummerEve = addDays(`${year}-06-19`, (11 - getWeekdayIndex(`${year}-06-19`)) % 7);
  return [
    { name: 'midsummer', start: midsummerEve, end: addDays(midsummerEve, 1) },
    { name: 'christmas', start: `${year}-12-24`, end: `${year}-12-26` },
  ];
}

/** Returns the day on which the child last became a month older, while the age is told in months. */
function findMonthlyBirthday({ child: { birthDate }, recap }) {
  const monthCount = getAgeInMonths(birthDate, recap.end);
  const date = addMonths(birthDate, monthCount);
  const isNotable = monthCount > 0 && monthCount <= MAX_MONTHLY_BIRTHDAY_AGE;
  return isNotable && recap.period !== 'year' && date >= recap.start ? date : null;
}

export function describeBirth(t, { child: { name, birthDate }, recap }) {
  return isDateInRange(birthDate, recap) ? t('recapStory.birth', { name, birthDate }) : null;
}

export function describeFirstHolidays(t, { child: { name, birthDate }, recap }) {
  const { year } = splitDate(birthDate);
  const labels = [...listHolidays(year), ...listHolidays(year + 1)]
    .filter(({ end }) => end >= birthDate)
    .slice(0, 2)
    .filter(({ start }) => isDateInRange(start > birthDate ? start : birthDate, recap))
    .map((holiday) => t(`recapStory.firstHolidays.${holiday.name}`));
  if (labels.length === 0) return null;
  return t('recapStory.firstHoliday', { context: recap.period, name, list: formatList(t, labels) });
}

/** Returns the most notable thing about the child's age in the period, or null. */
export function describeAge(t, inputs) {
  const { child, recap } = inputs;
  const { name, birthDate } = child;
  const dayCount = countDaysBetween(birthDate, recap.end);
  if (dayCount < 7) return null;
  const years = getAgeInYears(birthDate, recap.end);
  const age = formatAge(t, birthDate, recap.end);
  const daysToBirthday = countDaysBetween(recap.end, getBirthday(birthDate, years + 1));
  const roundDayCount = ROUND_DAY_COUNTS.find((count) =>
    isDateInRange(addDays(birthDate, count), recap),
  );

  if (recap.period === 'year' && daysToBirthday === 1) {
    return t('recapStory.nextBirthday', { name, years: years + 1 });
  }
  if (years > 0 && getBirthday(birthDate, years) >= recap.start) {
    return t('recapStory.birthday', { name, count: years });
  }
  if (findMonthlyBirthday(inputs)) {
    const variant = ['turned', 'already'][getAgeInMonths(birthDate, recap.end) % 2];
    return t(`recapStory.monthlyBirthday.${variant}`, { name, age });
  }
  if (recap.period !== 'week') {
    const isNewborn = getAgeInMonths(birthDate, recap.end) === 0;
    return isNewborn ? null : t('recapStory.age', { context: recap.period, name, age });
  }
  if (roundDayCount) return t('recapStory.roundDays', { name, dayCount: roundDayCount });
  if (daysToBirthday <= MAX_COUNTDOWN_DAY_COUNT) {
    return t('recapStory.countdown', { name, count: daysToBirthday });
  }
  return describeOrdinaryAge(t, inputs, dayCount);
}

function describeOrdinaryAge(t, { child: { name, birthDate }, recap }, dayCount) {
  const monthCount = getAgeInMonths(birthDate, recap.end);
  const variants = [
    monthCount > 0 && 'sunday',
    'days',
    monthCount > 0 && 'portrait',
    monthCount < 12 && 'weeks',
    'together',
  ];
  return t(`recapStory.weekAge.${pickVariant(recap, variants.filter(Boolean))}`, {
    name,
    dayCount,
    age: formatAge(t, birthDate, recap.end),
    weeks: t('recapStory.weeks', { count: Math.floor(dayCount / 7) }),
  });
}
