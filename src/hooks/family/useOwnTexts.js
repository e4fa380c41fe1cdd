import { listOwnTexts } from '../../services/family/ownTexts.js';
import { useLocalQuery } from '../common/useLocalQuery.js';

export function useOwnTexts(childId) {
  return useLocalQuery(['ownTexts', childId], listOwnTexts, {
    tables: ['yearbooks', 'recaps', 'children', 'settings'],
  });
}
