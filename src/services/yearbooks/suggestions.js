import { getAgeInMonths } from '@minnebo/domain/age.js';
import { filterMediaByType } from '@minnebo/domain/media.js';
import { MAX_BODY_LENGTH, MAX_CHAPTER_PHOTO_COUNT } from '@minnebo/domain/records/fields.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { countCodePoints } from '@minnebo/domain/text.js';
import { groupByKey } from '../../utils/collections.js';
import { formatExcerpt, hasExcerpt } from './excerpts.js';

// Leaves room for a large photo on the chapter's first page.
const TARGET_EXCERPT_COUNT = 4;
const MAX_QUOTE_COUNT = 3;
const EMPTY_MONTH_TEXT_COUNT = 4;

/** Returns the photo items of `memories`, each with its `memory`. */
export function listPhotos(memories) {
  return memories.flatMap((memory) =>
    filterMediaByType(memory.media, 'photo').map((item) => ({ ...item, memory })),
  );
}

/**
 * Returns up to 6 of `photos`, none private: one of each milestone, then others spread over the
 * days. A day gives a second photo only when every day has given one.
 */
export function suggestPhotos(photos) {
  const sharedPhotos = photos.filter(({ memory }) => !memory.isPrivate);
  const photosByMilestone = groupByKey(
    sharedPhotos.filter(({ memory }) => memory.kind === 'milestone'),
    ({ memory }) => memory.id,
  );
  const milestonePhotos = [...photosByMilestone.values()]
    .map(([firstPhoto]) => firstPhoto)
    .slice(0, MAX_CHAPTER_PHOTO_COUNT);
  const otherPhotos = sharedPhotos.filter((photo) => !milestonePhotos.includes(photo));
  const days = [
    ...groupByKey([...milestonePhotos, ...otherPhotos], ({ memory }) => memory.date).values(),
  ];

  const selectedPhotos = new Set(milestonePhotos);
  for (let roundIndex = 0; roundIndex < MAX_CHAPTER_PHOTO_COUNT; roundIndex += 1) {
    const candidates = days
      .map((dayPhotos) => dayPhotos[roundIndex])
      .filter((photo) => photo && !selectedPhotos.has(photo));
    const remainingCount = MAX_CHAPTER_PHOTO_COUNT - selectedPhotos.size;
    for (const photo of sampleEvenly(candidates, remainingCount)) selectedPhotos.add(photo);
  }
  return [...milestonePhotos, ...otherPhotos.filter((photo) => selectedPhotos.has(photo))];
}

/** Returns the month's milestones, quotes and a few other memories, none private, by date. */
export function suggestText(t, { child, range, memories, today }) {
  const sharedMemories = memories.filter((memory) => !memory.isPrivate);
  let text = '';
  for (const memory of selectHighlights(sharedMemories.filter(hasExcerpt))) {
    const longerText = `${text}\n\n${formatExcerpt(t, memory)}`.trim();
    if (countCodePoints(longerText) <= MAX_BODY_LENGTH) text = longerText;
  }
  if (text !== '') return text;

  const { name, birthDate } = child;
  const count = sharedMemories.length;
  if (count > 0) return t('yearbook.book.moments', { name, count });
  if (range.end < birthDate) {
    return t('yearbook.book.beforeBirth', { name, count: getAgeInMonths(range.start, birthDate) });
  }
  if (range.end >= today) return t('yearbook.book.upcoming', { name });
  return t(`yearbook.book.emptyMonth.${range.month % EMPTY_MONTH_TEXT_COUNT}`, { name });
}

function selectHighlights(memories) {
  const milestones = memories.filter(({ kind }) => kind === 'milestone');
  const quotes = sampleEvenly(
    memories.filter(({ kind }) => kind === 'quote'),
    MAX_QUOTE_COUNT,
  );
  const others = sampleEvenly(
    memories.filter(({ kind }) => kind !== 'milestone' && kind !== 'quote'),
    Math.max(0, TARGET_EXCERPT_COUNT - milestones.length - quotes.length),
  );
  const highlights = new Set([...milestones, ...quotes, ...others]);
  return memories.filter((memory) => highlights.has(memory));
}
