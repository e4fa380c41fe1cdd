import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { regenerateRecap, saveRecapStory, suggestRecapStory } from '../services/recaps/editing.js';
import { generateDueRecaps } from '../services/recaps/generation.js';
import {
  countRecaps,
  getRecap,
  getRecapMemoryPage,
  getRecapPage,
} from '../services/recaps/recaps.js';
import { emailRecap, sendRecap, withdrawRecap } from '../services/recaps/sending.js';
import { PARTIAL_PULL_SETTING } from '../services/sync/partialPull.js';
import { useJournal } from './useJournal.js';
import { refreshQueries, useLocalQuery } from './useLocalQuery.js';
import { MEMORY_TABLES } from './useMemories.js';
import { useServiceMutation } from './useServiceMutation.js';
import { useToday } from './useToday.js';

const RECAP_TABLES = ['recaps', 'media_items', ...MEMORY_TABLES];
const GENERATION_KEY = 'recapGeneration';
// An import or a pull commits many times, and generation should follow only the last commit.
const GENERATION_DELAY_MS = 2000;
const TRIGGER_SETTINGS = ['entitlement', PARTIAL_PULL_SETTING];

/** Generates the due recaps on mount and on each new day. All callers share one run. */
export function useRecapGenerationQuery() {
  return useLocalQuery({
    queryKey: [GENERATION_KEY, useToday()],
    tables: [],
    queryFn: generateDueRecaps,
    refetchOnMount: 'always',
  });
}

/** Also generates after a change of memories, children or the plan, and after a partial pull ends. */
export function useRecapGeneration() {
  const { database } = useJournal();
  const queryClient = useQueryClient();
  useRecapGenerationQuery();

  useEffect(() => {
    let timerId;
    const runGeneration = () => refreshQueries(queryClient, { queryKey: [GENERATION_KEY] });
    const removeListener = database.addChangeListener((changes) => {
      const hasSettingChanged = TRIGGER_SETTINGS.some((key) => changes.get('settings')?.has(key));
      if (!changes.has('memories') && !changes.has('children') && !hasSettingChanged) return;
      clearTimeout(timerId);
      timerId = setTimeout(runGeneration, GENERATION_DELAY_MS);
    });
    return () => {
      clearTimeout(timerId);
      removeListener();
    };
  }, [database, queryClient]);
}

export function useRecapCount(childId) {
  return useLocalQuery({
    queryKey: ['recapCount', childId],
    tables: ['recaps', 'memories', 'children'],
    queryFn: (context) => countRecaps(context, childId),
  }).data;
}

/** `query` is `{ childId, period }`. */
export function useRecaps(query) {
  return usePagedItems(['recaps', query], (context, offset) =>
    getRecapPage(context, query, offset),
  );
}

export function useRecap(id) {
  return useLocalQuery({
    queryKey: ['recap', id],
    tables: RECAP_TABLES,
    queryFn: (context) => getRecap(context, id),
  });
}

export function useRecapMemories(id) {
  return usePagedItems(['recapMemories', id], (context, offset) =>
    getRecapMemoryPage(context, id, offset),
  );
}

export function useSaveRecapStory() {
  return useServiceMutation(saveRecapStory);
}

export function useSuggestRecapStory() {
  return useServiceMutation(suggestRecapStory);
}

export function useRegenerateRecap(options) {
  return useServiceMutation(regenerateRecap, options);
}

export function useSendRecap(options) {
  return useServiceMutation(sendRecap, options);
}

export function useEmailRecap(options) {
  return useServiceMutation(emailRecap, options);
}

export function useWithdrawRecap() {
  return useServiceMutation(withdrawRecap);
}

/** The data is the items of all loaded pages. `loadNextPage` suits a list's `onEndReached`. */
function usePagedItems(queryKey, getPage) {
  const context = useJournal();
  const query = useInfiniteQuery({
    queryKey,
    meta: { tables: RECAP_TABLES },
    queryFn: ({ pageParam }) => getPage(context, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: listPageItems,
  });
  const loadNextPage = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { ...query, loadNextPage };
}

function listPageItems({ pages }) {
  return pages.flatMap((page) => page.items);
}
