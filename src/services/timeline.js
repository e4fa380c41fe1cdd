import { selectTimelineMemoriesByIds, selectTimelinePage } from '../database/timeline.js';

const PAGE_SIZE = 30;

// A query is `{ childId, filter, searchText, range }`. Only `childId` is required.

/** Returns `{ memories, nextCursor }`. `nextCursor` is null on the last page. */
export async function getTimelinePage({ database }, query, cursor = null) {
  const memories = await selectTimelinePage(database, query, { cursor, limit: PAGE_SIZE });
  const lastMemory = memories[PAGE_SIZE - 1];
  return { memories, nextCursor: lastMemory ? { date: lastMemory.date, id: lastMemory.id } : null };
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
  const findPageIndex = (memory) =>
    pages.findIndex(({ nextCursor }) => !nextCursor || compareNewestFirst(memory, nextCursor) <= 0);

  return pages.map((page, pageIndex) => ({
    ...page,
    memories: [
      ...page.memories.filter((memory) => !changedIds.has(memory.id)),
      ...currentMemories.filter((memory) => findPageIndex(memory) === pageIndex),
    ].sort(compareNewestFirst),
  }));
}

export function isBeyondPages(pages, memory) {
  const { nextCursor } = pages.at(-1);
  return nextCursor !== null && compareNewestFirst(memory, nextCursor) > 0;
}

function compareNewestFirst(first, second) {
  if (first.date !== second.date) return first.date > second.date ? -1 : 1;
  if (first.id !== second.id) return first.id > second.id ? -1 : 1;
  return 0;
}
