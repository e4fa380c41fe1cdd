import { useMemo } from 'react';
import { SearchWordsContext } from '../../hooks/useSearchWords.js';
import { useTimelineQueryStore } from '../../store/timelineQuery.js';
import { listSearchWords } from '../../utils/searchTerms.js';

export default function SearchWordsProvider({ children }) {
  const searchText = useTimelineQueryStore((query) => query.searchText ?? '');
  const words = useMemo(() => listSearchWords(searchText), [searchText]);

  return <SearchWordsContext value={words}>{children}</SearchWordsContext>;
}
