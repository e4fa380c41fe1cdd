import { create } from 'zustand';

const DEFAULT_QUERY = { filter: 'all' };

export const useTimelineQueryStore = create(() => DEFAULT_QUERY);

export function updateTimelineQuery(changes) {
  useTimelineQueryStore.setState(changes);
}

export function resetTimelineQuery() {
  useTimelineQueryStore.setState(DEFAULT_QUERY);
}
