import { create } from 'zustand';

// ageInYears 0 is the first year of life, and null is every year. searchText is null while the
// search box is closed. targetMemory is the memory to scroll to. anchor is where the list starts
// after a jump. selectedIds is a Set while the user selects memories.
const DEFAULT_LIST_STATE = { targetMemory: null, anchor: null, selectedIds: null };
const DEFAULT_QUERY = { filter: 'all', ageInYears: null, searchText: null, ...DEFAULT_LIST_STATE };

export const useTimelineQueryStore = create(() => DEFAULT_QUERY);

/** Also ends the selection, so that no action reaches a memory that a filter hides. */
export function updateTimelineQuery(changes) {
  useTimelineQueryStore.setState({ ...DEFAULT_LIST_STATE, ...changes });
}

export function resetTimelineQuery() {
  useTimelineQueryStore.setState(DEFAULT_QUERY);
}

/** `jumpCount` makes a second jump to the same date start the list again. */
export function jumpToDate(date) {
  useTimelineQueryStore.setState(({ anchor }) => ({
    anchor: { date, jumpCount: (anchor?.jumpCount ?? 0) + 1 },
  }));
}

export function jumpToNewest() {
  useTimelineQueryStore.setState({ anchor: null });
}

/** Also clears the filters, because a hidden new memory would look like a failed save. */
export function revealInTimeline({ id, childId, date }) {
  useTimelineQueryStore.setState({ ...DEFAULT_QUERY, targetMemory: { id, childId, date } });
}

export function clearTargetMemory() {
  if (!useTimelineQueryStore.getState().targetMemory) return;
  useTimelineQueryStore.setState({ targetMemory: null });
}

/** Deselects `memoryIds` if all of them are selected, and otherwise selects them. */
export function toggleSelection(memoryIds) {
  const selectedIds = new Set(useTimelineQueryStore.getState().selectedIds);
  if (memoryIds.every((id) => selectedIds.has(id))) {
    memoryIds.forEach((id) => selectedIds.delete(id));
  } else {
    memoryIds.forEach((id) => selectedIds.add(id));
  }
  useTimelineQueryStore.setState({ selectedIds: selectedIds.size > 0 ? selectedIds : null });
}

export function clearSelection() {
  useTimelineQueryStore.setState({ selectedIds: null });
}
