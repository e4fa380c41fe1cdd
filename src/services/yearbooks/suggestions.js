import { addMonths, isDateInRange } from '@minnebo/domain/calendarDate.js';
import { filterMediaByType } from '@minnebo/domain/media/media.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { countCodePoints } from '@minnebo/domain/text.js';
import { MAX_CHAPTER_TEXT_LENGTH } from '@minnebo/domain/yearbook.js';
import { intersection, uniqBy } from 'es-toolkit/array';
import { groupByKey } from '../../utils/collections.js';
import { formatExcerpt, hasExcerpt } from './excerpts.js';

// Leaves the owner room to add photos without removing any.
const SUGGESTED_PHOTO_COUNT = 12;
const TARGET_EXCERPT_COUNT = 4;
const MAX_QUOTE_COUNT = 3;
const MILESTONE_SCORE = 2;

/** Returns the photo items of `memories`, each with its `memory`. Only a first photo has a `score`. */
export function listPhotos(memories) {
  return memories.flatMap((memory) =>
    filterMediaByType(memory.media, 'photo').map((item, index) => ({
      ...item,
      memory,
      score: index === 0 ? scoreMemory(memory) : 0,
    })),
  );
}

/**
 * Returns the photos with a score, and others spread over the days: a day gives a second photo only
 * when every day has given one. The best photo is first, and the rest are in order of date.
 */
export function suggestPhotos(photos) {
  const candidates = omitRepeatedShots(sortByScore(photos));
  const photosByDate = groupByKey(candidates, ({ memory }) => memory.date);
  const getRank = (photo) => photo.score || -photosByDate.get(photo.memory.date).indexOf(photo);
  const [bestPhoto, ...otherPhotos] = selectByRank(candidates, SUGGESTED_PHOTO_COUNT, getRank);
  return bestPhoto ? [bestPhoto, ...intersection(photos, otherPhotos)] : [];
}

export function sortByScore(photos) {
  return [...photos].sort((first, second) => second.score - first.score);
}

/** Returns the month's milestones, quotes and a few other memories, each whole, by date. */
export function suggestText(t, { child, range, memories, today }) {
  let text = '';
  for (const memory of selectHighlights(memories.filter(hasExcerpt), child)) {
    const longerText = `${text}\n\n${formatExcerpt(t, memory)}`.trim();
    if (countCodePoints(longerText) <= MAX_CHAPTER_TEXT_LENGTH) text = longerText;
  }
  if (text !== '' || listPhotos(memories).length > 0) return text;
  return getEmptyMonthText(t, { child, range, today });
}

/** Returns '' where the sentence would repeat that of another chapter. */
function getEmptyMonthText(t, { child: { name, birthDate }, range, today }) {
  if (range.end < birthDate) {
    return addMonths(range.start, 2) > birthDate ? t('yearbook.book.beforeBirth', { name }) : '';
  }
  if (isDateInRange(today, range)) return t('yearbook.book.upcoming', { name });
  return range.end < today ? t(`yearbook.book.emptyMonth.${range.month - 1}`, { name }) : '';
}

function scoreMemory({ reactionCount, kind }) {
  return reactionCount + (kind === 'milestone' ? MILESTONE_SCORE : 0);
}

/** Keeps the first photo of each minute. */
function omitRepeatedShots(photos) {
  const getShotKey = ({ id, memory, captureMinuteKey }) =>
    `${memory.date} ${captureMinuteKey ?? id}`;
  return uniqBy(photos, getShotKey);
}

/** Returns `count` items, highest `getRank` first. Items of the last rank are sampled evenly. */
function selectByRank(items, count, getRank) {
  const groups = [...groupByKey(items, getRank)].sort(([first], [second]) => second - first);
  const selectedItems = [];
  for (const [, group] of groups) {
    selectedItems.push(...sampleEvenly(group, count - selectedItems.length));
  }
  return selectedItems;
}

function selectHighlights(memories, { birthDate }) {
  const highlights = new Set(
    memories.filter(({ kind, date }) => kind === 'milestone' || date === birthDate),
  );
  const quotes = memories.filter(({ kind }) => kind === 'quote');
  for (const quote of selectByRank(quotes, MAX_QUOTE_COUNT, scoreMemory)) highlights.add(quote);

  const others = memories.filter((memory) => memory.kind !== 'quote' && !highlights.has(memory));
  const otherCount = Math.max(1, TARGET_EXCERPT_COUNT - highlights.size);
  for (const memory of selectByRank(others, otherCount, scoreMemory)) highlights.add(memory);
  return memories.filter((memory) => highlights.has(memory));
}
