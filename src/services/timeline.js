import { addDays } from '@minnebo/domain/calendarDate.js';
import { getMonthRange } from '@minnebo/domain/recaps/recapPeriod.js';
import {
  countTimelineMemoriesByMonth,
  selectNewerDate,
  selectTimelineIds,
  selectTimelineInterval,
  selectTimelineMemoriesByIds,
  selectTimelinePage,
} from '../database/timeline.js';

const PAGE_SIZE = 30;

// A query is `{ childId, filter, searchText, range, hasVisualMedia }`. Only `childId` is required.
// A cursor is `{ date, id }`. A page is `{ memories, previousCursor, nextCursor }`, and holds the
// memories below `previousCursor` down to `nextCursor` inclusive. A null cursor is the list's end.

/** Returns the page below `cursor`. */
export async function getTimelinePage({ database }, query, cursor = null) {
  const memories = await selectTimelinePage(database, query, { cursor, limit: PAGE_SIZE });
  const lastMemory = memories[PAGE_SIZE - 1];
  const nextCursor = lastMemory ? { date: lastMemory.date, id: lastMemory.id } : null;
  return { memories, previousCursor: cursor, nextCursor };
}

/**
 * Returns the page from `cursor` up to `upperCursor`. By default it extends to the end of a month,
 * because loading the rest of that month later would move every tile of its grid.
 */
export async function getNewerTimelinePage({ database }, query, cursor, upperCursor) {
  const previousCursor = upperCursor ?? (await findMonthEndCursor(database, query, cursor));
  const memories = await selectTimelineInterval(database, query, {
    lowerCursor: cursor,
    upperCursor: previousCursor,
  });
  return { memories, previousCursor, nextCursor: cursor };
}

/** Returns the cursor of the page that starts with the newest memory of `date`. */
export function getCursorAbove(date) {
  return { date: addDays(date, 1), id: '' };
}

/** Returns `{ start, memoryCount }` for each month that has a match, oldest first. */
export function listTimelineMonths({ database }, query) {
  return countTimelineMemoriesByMonth(database, query);
}

/** Returns the IDs of all matches in the month of `date`, whether or not their pages are loaded. */
export function listMonthMemoryIds({ database }, query, date) {
  return selectTimelineIds(database, query, getMonthRange(date));
}

/** Returns the memories among `ids` that match `query`. */
export function listTimelineMemoriesByIds({ database }, query, ids) {
  return selectTimelineMemoriesByIds(database, query, ids);
}

/**
 * Returns `pages` without the memories in `changedIds`, and with `currentMemories` in their sorted
 * positions. Every other memory keeps its object identity, so its card does not render again.
 */
export function patchTimelinePages(pages, changedIds, currentMemories) {
  return pages.map((page) => ({
    ...page,
    memories: [
      ...page.memories.filter((memory) => !changedIds.has(memory.id)),
      ...currentMemories.filter((memory) => isWithinPage(page, memory)),
    ].sort(compareNewestFirst),
  }));
}

export function isBeyondPages(pages, memory) {
  return !pages.some((page) => isWithinPage(page, memory));
}

async function findMonthEndCursor(database, query, cursor) {
  const date = await selectNewerDate(database, query, { cursor, offset: PAGE_SIZE });
  return date && getCursorAbove(getMonthRange(date).end);
}

function isWithinPage({ previousCursor, nextCursor }, memory) {
  return (
    (!previousCursor || compareNewestFirst(memory, previousCursor) > 0) &&
    (!nextCursor || compareNewestFirst(memory, nextCursor) <= 0)
  );
}

function compareNewestFirst(first, second) {
  if (first.date !== second.date) return first.date > second.date ? -1 : 1;
  if (first.id !== second.id) return first.id > second.id ? -1 : 1;
  return 0;
}
