import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';
import { getUserId, isAuthoredBy } from '../../services/common/access.js';
import {
  getCursorAbove,
  getNewerTimelinePage,
  getTimelinePage,
  listTimelineMemoriesByIds,
  listTimelineMonths,
  patchTimelinePages,
} from '../../services/timeline.js';
import { listIds } from '../../utils/collections.js';
import { refreshQueries, useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';

// Above this, as in a first sync, reading the loaded pages again is cheaper than patching them. It is
// less than a page, because a patch that removed a whole page would show the empty state.
const MAX_PATCHED_MEMORY_COUNT = 20;

/**
 * The pages of `query`, starting at the newest memory or at `anchor`, which is a `{ date }` or a
 * memory's `{ date, id }`. A commit patches only the memories that it changed.
 */
export function useTimeline(query, anchor) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const queryKey = ['timeline', query, anchor];

  const refreshPages = useEffectEvent(() => {
    refreshQueries(queryClient, { queryKey });
  });

  const patchPages = useEffectEvent(async (changedIds) => {
    const memories = await listTimelineMemoriesByIds(context, query, [...changedIds]);
    // A running fetch would overwrite the patch with the pages that it started from.
    if (queryClient.isFetching({ queryKey })) return refreshPages();
    queryClient.setQueryData(
      queryKey,
      (data) => data && { ...data, pages: patchTimelinePages(data.pages, changedIds, memories) },
    );
  });

  // The member list supplies author names, which only other people's memories show.
  const patchAuthorNames = useEffectEvent(async () => {
    const userId = await getUserId(context);
    const pages = queryClient.getQueryData(queryKey)?.pages ?? [];
    const memories = pages.flatMap((page) => page.memories);
    await patchPages(new Set(listIds(memories.filter((memory) => !isAuthoredBy(memory, userId)))));
  });

  useEffect(() => {
    const enqueueTask = pLimit(1);
    const enqueuePatch = (applyPatch) => enqueueTask(applyPatch).catch(() => refreshPages());
    return context.database.addChangeListener((changes) => {
      const changedIds = new Set([
        ...(changes.get('memories') ?? []),
        ...(changes.get('outbox') ?? []),
      ]);
      const affectsEveryCard = changes.get('settings')?.has('isSyncEnabled');
      if (affectsEveryCard || changedIds.size > MAX_PATCHED_MEMORY_COUNT) return refreshPages();
      if (changedIds.size > 0) enqueuePatch(() => patchPages(changedIds));
      if (changes.has('members')) enqueuePatch(() => patchAuthorNames());
    });
  }, [context]);

  const pagesQuery = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: { cursor, isNewer, upperCursor } }) =>
      isNewer
        ? getNewerTimelinePage(context, query, cursor, upperCursor)
        : getTimelinePage(context, query, cursor),
    initialPageParam: getInitialPageParam(anchor),
    getNextPageParam,
    getPreviousPageParam,
    placeholderData: anchor ? undefined : keepPreviousData,
    // Structural sharing compares by index, so an insertion would copy every later memory.
    structuralSharing: false,
  });

  const loadPage = usePageLoader(queryKey);
  const { hasPreviousPage, hasNextPage, fetchPreviousPage, fetchNextPage } = pagesQuery;
  return {
    pagesQuery,
    loadNewerPage: () => hasPreviousPage && loadPage(fetchPreviousPage),
    loadOlderPage: () => hasNextPage && loadPage(fetchNextPage),
  };
}

export function useTimelineMonths(query) {
  return useLocalQuery(['timelineMonths', query], listTimelineMonths, { tables: ['memories'] });
}

/**
 * A list calls `onEndReached` once per content height, and react-query ignores `fetchPage` during
 * another fetch. `loadPage` therefore queues it, unless it is in `pendingFetches` already.
 */
function usePageLoader(queryKey) {
  const queryClient = useQueryClient();
  const [enqueueTask] = useState(() => pLimit(1));
  const [pendingFetches] = useState(() => new Set());

  return async function loadPage(fetchPage) {
    if (pendingFetches.has(fetchPage)) return;
    pendingFetches.add(fetchPage);
    const options = { cancelRefetch: false };
    await enqueueTask(async () => {
      await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
      await fetchPage(options);
    });
    pendingFetches.delete(fetchPage);
  };
}

function getInitialPageParam(anchor) {
  if (anchor?.id) return { cursor: anchor, isNewer: true };
  return { cursor: anchor && getCursorAbove(anchor.date) };
}

// A refetch derives each page from the previous one. A page with `isNewer` can exceed the page
// size, so `nextPageParam` keeps its bounds. Otherwise the refetch would omit the last rows.
function getPreviousPageParam({ previousCursor: cursor }, pages, pageParam) {
  return cursor && { cursor, isNewer: true, nextPageParam: { ...pageParam, upperCursor: cursor } };
}

function getNextPageParam({ nextCursor: cursor }, pages, pageParam) {
  return pageParam.nextPageParam ?? (cursor && { cursor });
}
