import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent } from 'react';
import { getUserId, isAuthoredBy } from '../services/access.js';
import {
  getTimelinePage,
  listTimelineMemoriesByIds,
  patchTimelinePages,
} from '../services/timeline.js';
import { listIds } from '../utils/collections.js';
import { useJournal } from './useJournal.js';
import { refreshQueries } from './useLocalQuery.js';

// Above this, as in a first sync, reading the loaded pages again is cheaper than patching them. It is
// less than a page, because a patch that removed a whole page would show the empty state.
const MAX_PATCHED_MEMORY_COUNT = 20;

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
