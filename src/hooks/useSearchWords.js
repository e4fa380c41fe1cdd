import { createContext, use } from 'react';

export const SearchWordsContext = createContext([]);

/** Returns the words to mark. It is empty outside the tabs, where screens reuse the Timeline's cards. */
export function useSearchWords() {
  return use(SearchWordsContext);
}
