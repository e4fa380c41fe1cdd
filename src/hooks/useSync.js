export function useAutomaticSync() {}

/** Returns the `refreshing` and `onRefresh` props of a list. */
export function usePullToRefresh() {
  return {};
}
