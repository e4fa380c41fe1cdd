import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent } from 'react';
import {
  getTimelinePage,
  listTimelineMemoriesByIds,
  patchTimelinePages,
} from '../services/timeline.js';
import { useJournal } from './useJournal.js';
import { refreshQueries } from './useLocalQuery.js';

// Above this, as in a first sync, reading the loaded pages again is cheaper than patching them.
const MAX_PATCHED_MEMORY_COUNT = 50;

/** The pages of `query`. A commit patches only the memories that it changed. */
export function useTimeline(query) {
  const context = useJournal();
  const queryClient = useQueryClient();
  const queryKey = ['timeline', query];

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

  useEffect(() => {
    const enqueuePatch = pLimit(1);
    return context.database.addChangeListener((changes) => {
      const changedIds = new Set([
        ...(changes.get('memories') ?? []),
        ...(changes.get('outbox') ?? []),
      ]);
      const affectsEveryCard =
        changes.has('members') || changes.get('settings')?.has('isSyncEnabled');
      if (affectsEveryCard || changedIds.size > MAX_PATCHED_MEMORY_COUNT) refreshPages();
      else if (changedIds.size > 0)
        enqueuePatch(() => patchPages(changedIds)).catch(() => refreshPages());
    });
  }, [context]);

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getTimelinePage(context, query, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Structural sharing compares by index, so an insertion would copy every later memory.
    structuralSharing: false,
  });
}
