import { countDaysBetween, getWeekdayIndex, splitDate } from '@minnebo/domain/calendarDate.js';
import { normalizeLine, stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { countBy, groupBy } from 'es-toolkit/array';
import { formatList } from '../../../utils/formatters.js';
import { shortenText } from '../../../utils/shortenText.js';

// The inputs of a story are `{ child, recap, memories, authorNames }`, from `loadStoryInputs`.

export const MAX_EXCERPT_LENGTH = 280;
export const MAX_MILESTONE_COUNT = 6;
const ITEM_TYPES = ['photo', 'video', 'audio', 'quote', 'note'];
const GROUP_NAMES = { milestone: 'milestones', quote: 'quotes' };
const FIRST_MONDAY = '1900-01-01';

export function hasWords({ title, body }) {
  return title !== '' || body !== '';
}

export function hasVisualMedia({ mediaTypes }) {
  return mediaTypes.some((type) => type !== 'audio');
}

/** Leaves out memories without words. `moments` are those that are neither milestones nor quotes. */
export function groupMemories(memories) {
  const groups = groupBy(memories.filter(hasWords), ({ kind }) => GROUP_NAMES[kind] ?? 'moments');
  return { milestones: [], quotes: [], moments: [], ...groups };
}

/** Returns null unless one memory has more hearts than every other. */
export function findMostLovedMemory(memories) {
  const [first, second] = memories
    .filter((memory) => memory.heartCount > 0)
    .sort((left, right) => right.heartCount - left.heartCount);
  return first && first.heartCount !== second?.heartCount ? first : null;
}

/** An ellipsis marks every cut, also one after a whole sentence. */
export function getExcerpt(text, maxLength = MAX_EXCERPT_LENGTH) {
  const line = normalizeLine(stripEnclosingQuotes(text));
  const excerpt = shortenText(line, maxLength);
  return excerpt === line || excerpt.endsWith('…') ? excerpt : `${excerpt} …`;
}

/** Returns for example "3 photos and a video" for `form` amounts, and "photos and a video" for kinds. */
export function formatContents(t, memories, form) {
  const types = memories.flatMap(({ kind, mediaTypes }) => {
    if (mediaTypes.length > 0) return mediaTypes;
    return kind === 'quote' ? 'quote' : 'note';
  });
  const counts = countBy(types, (type) => type);
  const labels = ITEM_TYPES.filter((type) => counts[type]).map((type) =>
    t(`recapStory.${form}.${type}`, { count: counts[type] }),
  );
  return formatList(t, labels);
}

export function formatWeekday(t, date) {
  return t(`recapStory.weekdays.${getWeekdayIndex(date)}`);
}

/** Consecutive periods get consecutive variants, and a period always gets the same one. */
export function pickVariant({ period, start }, variants) {
  const { year, month } = splitDate(start);
  const indexes = {
    week: Math.floor(countDaysBetween(FIRST_MONDAY, start) / 7),
    month: year * 12 + month,
    year,
  };
  return variants[indexes[period] % variants.length];
}
