import { createContext, useContext } from 'react';

export const JournalContext = createContext(null);

/** Returns the services' `context`: the adapters and the open database. */
export function useJournal() {
  return useContext(JournalContext);
}
