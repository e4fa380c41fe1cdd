import { getAgeInMonths } from '@minnebo/domain/age.js';
import { splitDate } from '@minnebo/domain/calendarDate.js';
import { listCoverTitles } from '@minnebo/domain/yearbook.js';
import { formatAge } from '../../utils/formatters.js';

// From the third year the age is shown in years, which would give all 12 chapters the same title.
const LAST_YEAR_WITH_AGE_TITLES = 2;

export function suggestCoverTitle(t, { yearType, year }, { name }) {
  return yearType === 'age'
    ? t('yearbook.book.ageTitle', { name, ordinal: t(`yearbook.book.ordinals.${year - 1}`) })
    : t('yearbook.book.calendarTitle', { name, year });
}

/** Returns the title that is shown, and then those that are offered instead. */
export function listTitles(t, record, child) {
  return record.isCoverTitleEdited
    ? listCoverTitles(record)
    : [suggestCoverTitle(t, record, child)];
}

export function formatDateRange(t, { start, end }) {
  const isSameYear = splitDate(start).year === splitDate(end).year;
  return t(isSameYear ? 'yearbook.book.rangeInYear' : 'yearbook.book.range', { start, end });
}

export function getChapterHeading(t, { yearType, year }, range, { birthDate }) {
  const { start, end } = range;
  const dates = formatDateRange(t, range);
  if (yearType === 'age' && year <= LAST_YEAR_WITH_AGE_TITLES) {
    return { title: formatChapterAge(t, birthDate, end), subtitle: dates };
  }
  const isOneMonth = splitDate(start).month === splitDate(end).month;
  return {
    title: t(isOneMonth ? 'yearbook.book.month' : 'yearbook.book.months', { start, end }),
    subtitle: [isOneMonth ? splitDate(start).year : dates, formatChapterAge(t, birthDate, end)]
      .filter(Boolean)
      .join(' · '),
  };
}

function formatChapterAge(t, birthDate, date) {
  if (date < birthDate) return null;
  const isNewborn = getAgeInMonths(birthDate, date) === 0;
  return isNewborn ? t('yearbook.book.newborn') : formatAge(t, birthDate, date);
}
