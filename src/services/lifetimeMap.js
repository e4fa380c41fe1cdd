import { ADULT_AGE_YEARS, getAgeInMonths, includeDatesBeforeBirth } from '@minnebo/domain/age.js';
import { addDays, addMonths } from '@minnebo/domain/calendarDate.js';
import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { chunk } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import { selectByIds } from '../database/common/table.js';
import { memoryTable } from '../database/memories/memories.js';
import { countMemoriesByRange, selectCoverMemoryIds } from '../database/memories/memoryRanges.js';
import { indexById } from '../utils/collections.js';
import { getChild } from './common/access.js';

/**
 * Returns `{ years, memoryCount, milestoneCount }`. A year of life is `{ ageInYears, start, end,
 * status, elapsedMonthCount, months, memoryCount, milestoneCount, cover }`, where `status` is past,
 * current or future, `months` holds 12 pairs of counts, and `cover` is a media item or null. An
 * adult year is included only if it is current or has memories.
 */
export async function getLifetimeMap(context, { childId, today }) {
  const { database } = context;
  const { birthDate } = await getChild(context, childId);
  // In an earlier time zone, today can be the day before birthDate.
  const ageInMonths = Math.max(0, getAgeInMonths(birthDate, today));
  const currentAgeInYears = Math.floor(ageInMonths / 12);
  const yearCount = Math.max(ADULT_AGE_YEARS, currentAgeInYears + 1);

  const monthRanges = listMonthRanges(birthDate, yearCount * 12);
  const yearRanges = chunk(monthRanges, 12).map((ranges) => ({
    start: ranges[0].start,
    end: ranges[11].end,
  }));
  const getQueryRange = (range) => includeDatesBeforeBirth(range, birthDate);
  const monthsByYear = chunk(
    await countMemoriesByRange(database, childId, monthRanges.map(getQueryRange)),
    12,
  );
  const covers = await listCovers(database, childId, yearRanges.map(getQueryRange));

  const years = yearRanges.map(({ start, end }, ageInYears) => ({
    ageInYears,
    start,
    end,
    status: getYearStatus(ageInYears, currentAgeInYears),
    elapsedMonthCount: clamp(ageInMonths - ageInYears * 12, 0, 12),
    months: monthsByYear[ageInYears],
    ...sumCounts(monthsByYear[ageInYears]),
    cover: covers[ageInYears],
  }));
  return { years: years.filter(isYearIncluded), ...sumCounts(years) };
}

/** Each range starts on the day that the age in months changes. */
function listMonthRanges(birthDate, monthCount) {
  const dates = Array.from({ length: monthCount + 1 }, (_, index) => addMonths(birthDate, index));
  return dates.slice(1).map((next, index) => ({ start: dates[index], end: addDays(next, -1) }));
}

async function listCovers(database, childId, ranges) {
  const memoryIds = await selectCoverMemoryIds(database, childId, ranges);
  const memoriesById = indexById(await selectByIds(database, memoryTable, memoryIds));
  return memoryIds.map((id) => filterVisualMedia(memoriesById.get(id)?.media ?? [])[0] ?? null);
}

function getYearStatus(ageInYears, currentAgeInYears) {
  if (ageInYears === currentAgeInYears) return 'current';
  return ageInYears < currentAgeInYears ? 'past' : 'future';
}

function sumCounts(periods) {
  return {
    memoryCount: sumBy(periods, (period) => period.memoryCount),
    milestoneCount: sumBy(periods, (period) => period.milestoneCount),
  };
}

function isYearIncluded({ ageInYears, status, memoryCount }) {
  return ageInYears < ADULT_AGE_YEARS || status === 'current' || memoryCount > 0;
}
