import { useEffect, useRef } from 'react';
import { countNews, listNews, markNewsSeen } from '../services/news.js';
import { listIds } from '../utils/collections.js';
import { runInBackground } from '../utils/errors.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceContext } from './common/useServiceContext.js';
import { MEMORY_TABLES } from './memories/useMemories.js';

const NEWS_TABLES = ['news', 'memories', 'recaps', 'comments'];

/** Returns an object from the ID of each child with unseen news to their count. */
export function useNewsCounts() {
  return useLocalQuery(['newsCounts'], countNews, { tables: NEWS_TABLES }).data ?? {};
}

/** Marks each listed item as seen, and keeps listing it until the caller unmounts. */
export function useNews(childId) {
  const context = useServiceContext();
  const seenIdsRef = useRef([]);
  const newsQuery = useLocalQuery(
    ['news', childId],
    () => listNews(context, { childId, seenIds: seenIdsRef.current }),
    { tables: [...NEWS_TABLES, ...MEMORY_TABLES] },
  );

  const items = newsQuery.data;
  useEffect(() => {
    if (!items) return;
    seenIdsRef.current = listIds(items);
    runInBackground(context, () => markNewsSeen(context, seenIdsRef.current));
  }, [context, items]);

  return newsQuery;
}
