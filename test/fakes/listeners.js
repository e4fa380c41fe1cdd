/** Returns the function that removes `listener` from the Set `listeners`. */
export function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
