export function useExpiredMemoryPurge() {}
