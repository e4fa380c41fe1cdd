import { useEffect, useRef } from 'react';
import { countNews, listNews, markNewsSeen } from '../services/news.js';
import { listIds } from '../utils/collections.js';
import { logUnexpectedError } from '../utils/errors.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceContext } from './common/useServiceContext.js';
import { MEMORY_TABLES } from './memories/useMemories.js';

const NEWS_TABLES = ['news', 'memories', 'recaps', 'comments'];

/** Returns an object from the ID of each child with unseen news to their count. */
export function useNewsCounts() {
  return (
    useLocalQuery({ queryKey: ['newsCounts'], tables: NEWS_TABLES, queryFn: countNews }).data ?? {}
  );
}

/** Marks each listed item as seen, and keeps listing it until the caller unmounts. */
export function useNews(childId) {
  const context = useServiceContext();
  const seenIdsRef = useRef([]);
  const newsQuery = useLocalQuery({
    queryKey: ['news', childId],
    tables: [...NEWS_TABLES, ...MEMORY_TABLES],
    queryFn: () => listNews(context, { childId, seenIds: seenIdsRef.current }),
  });

  const items = newsQuery.data;
  useEffect(() => {
    if (!items) return;
    seenIdsRef.current = listIds(items);
    markNewsSeen(context, seenIdsRef.current).catch((error) => logUnexpectedError(context, error));
  }, [context, items]);

  return newsQuery;
}
