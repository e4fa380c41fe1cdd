import { getLifetimeMap } from '../services/lifetimeMap.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useToday } from './common/useToday.js';

export function useLifetimeMap(childId) {
  const today = useToday();
  return useLocalQuery(['lifetimeMap', { childId, today }], getLifetimeMap, {
    tables: ['memories', 'children'],
  });
}
