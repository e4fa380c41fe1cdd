import { create } from 'zustand';

// ageInYears 0 is the first year of life, and null is every year. searchText is null while the
// search box is closed.
const DEFAULT_QUERY = { filter: 'all', ageInYears: null, searchText: null };

export const useTimelineQueryStore = create(() => DEFAULT_QUERY);

export function updateTimelineQuery(changes) {
  useTimelineQueryStore.setState(changes);
}

export function resetTimelineQuery() {
  useTimelineQueryStore.setState(DEFAULT_QUERY);
}
