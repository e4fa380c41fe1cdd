import { getAgeInYears, getBirthday } from '@minnebo/domain/age.js';
import { addDays, filterByDateRange, splitDate } from '@minnebo/domain/calendarDate.js';
import { getMonthRange } from '@minnebo/domain/recaps/recapPeriod.js';
import { listHolidays } from './calendar.js';
import { formatContents, pickVariant } from './inputs.js';

/** Completes "including …" for a period whose memories have no titles. */
export function describeUntitledHighlight(t, inputs) {
  return (
    describeSpecialDays(t, inputs) ?? describeNewMonth(t, inputs) ?? describeOrdinaryDays(t, inputs)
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

function describeOrdinaryDays(t, { recap, memories, authorNames }) {
  const countDistinctValues = (field) => new Set(memories.map((memory) => memory[field])).size;
  if (countDistinctValues('kind') > 1) return formatContents(t, memories, 'amounts');

  const weekend = filterByDateRange(memories, { start: addDays(recap.end, -1), end: recap.end });
  // Several authors get a sentence of their own.
  const author = countDistinctValues('authorId') === 1 && authorNames.get(memories[0].authorId);
  const variant = pickVariant(recap, [
    recap.period === 'week' && weekend.length > 0 ? 'weekend' : 'revisit',
    'album',
    'days',
    'future',
    author ? 'author' : 'revisit',
    'reminder',
  ]);
  return t(`recapStory.highlights.${variant}`, {
    author,
    count: countDistinctValues('date'),
    contents: formatContents(t, variant === 'weekend' ? weekend : memories, 'kinds'),
  });
}
