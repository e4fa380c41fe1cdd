/** Background downloads leave this much of the device free. */
export const MIN_FREE_BYTES = 2e9;
/** The size of the device's cache of opened originals. */
export const MAX_CACHE_BYTES = 1e9;
