import { create } from 'zustand';

// ageInYears 0 is the first year of life, and null is every year. searchText is null while the
// search box is closed. targetMemory is the memory to scroll to, and endDate hides the later ones
// if it is too far down.
const NO_TARGET = { targetMemory: null, endDate: null };
const DEFAULT_QUERY = { filter: 'all', ageInYears: null, searchText: null, ...NO_TARGET };

export const useTimelineQueryStore = create(() => DEFAULT_QUERY);

export function updateTimelineQuery(changes) {
  useTimelineQueryStore.setState({ ...NO_TARGET, ...changes });
}

export function resetTimelineQuery() {
  useTimelineQueryStore.setState(DEFAULT_QUERY);
}

/** Also clears the filters, because a hidden new memory would look like a failed save. */
export function revealInTimeline({ id, childId, date }) {
  useTimelineQueryStore.setState({ ...DEFAULT_QUERY, targetMemory: { id, childId, date } });
}

export function clearTargetMemory() {
  if (!useTimelineQueryStore.getState().targetMemory) return;
  useTimelineQueryStore.setState({ targetMemory: null });
}
