export function useRecapGeneration() {}
