import { getAgeInYears, getBirthday } from '@minnebo/domain/age.js';
import { addDays, filterByDateRange, splitDate } from '@minnebo/domain/calendarDate.js';
import { getMonthRange } from '@minnebo/domain/recapPeriod.js';
import { groupByKey } from '../../../utils/collections.js';
import { listHolidays } from './calendar.js';
import { formatContents, formatWeekday, pickVariant } from './facts.js';

/** Completes "including …" for a period whose memories have no titles. */
export function describeUntitledHighlight(t, facts) {
  return (
    describeSpecialDays(t, facts) ?? describeNewMonth(t, facts) ?? describeOrdinaryDays(t, facts)
  );
}

function describeSpecialDays(t, { child: { birthDate }, recap, memories }) {
  const birthday = getBirthday(birthDate, getAgeInYears(birthDate, recap.end));
  const [startYear, endYear] = [recap.start, recap.end].map((date) => splitDate(date).year);
  const range = [
    { name: 'firstDays', start: birthDate, end: addDays(birthDate, 3) },
    { name: 'birthday', start: birthday, end: birthday },
    ...listHolidays(startYear),
    ...listHolidays(endYear),
    { name: 'newYearsEve', start: `${startYear}-12-31`, end: `${startYear}-12-31` },
  ].find((candidate) => filterByDateRange(memories, candidate).length > 0);
  if (!range) return null;
  const contents = formatContents(t, filterByDateRange(memories, range), 'kinds');
  return t(`recapStory.highlights.${range.name}`, { contents });
}

function describeNewMonth(t, { recap, memories }) {
  const month = getMonthRange(recap.end);
  const count = filterByDateRange(memories, month)
    .flatMap((memory) => memory.mediaTypes)
    .filter((type) => type === 'photo').length;
  if (recap.period !== 'week' || month.start < recap.start || count === 0) return null;
  const key = splitDate(month.start).month === 1 ? 'newYear' : 'newMonth';
  return t(`recapStory.highlights.${key}`, { count, date: month.start });
}

function describeOrdinaryDays(t, { recap, memories }) {
  const kinds = new Set(memories.map(({ kind }) => kind));
  if (kinds.size > 1) return formatContents(t, memories, 'amounts');
  const days = [...groupByKey(memories, ({ date }) => date).values()];
  const [fullestDay] = [...days].sort((first, second) => second.length - first.length);
  const describeDay = (name, day) =>
    t(`recapStory.highlights.${name}`, {
      count: days.length,
      weekday: formatWeekday(t, day[0].date),
      contents: formatContents(t, day, 'kinds'),
    });
  if (recap.period !== 'week') return describeDay('days', memories);

  const weekend = filterByDateRange(memories, { start: addDays(recap.end, -1), end: recap.end });
  const [name, day] = pickVariant(recap, [
    weekend.length > 0 ? ['weekend', weekend] : ['weekday', fullestDay],
    ['peek', days[0]],
    ['days', memories],
    ['keeper', fullestDay],
    ['slice', days.at(-1)],
    fullestDay.length > 2 ? ['series', fullestDay] : ['weekday', days[0]],
  ]);
  return describeDay(name, day);
}
