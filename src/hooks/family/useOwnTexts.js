import { listOwnTexts } from '../../services/family/ownTexts.js';
import { useLocalQuery } from '../common/useLocalQuery.js';

export function useOwnTexts(childId) {
  return useLocalQuery({
    queryKey: ['ownTexts', childId],
    tables: ['yearbooks', 'recaps', 'children', 'settings'],
    queryFn: (context) => listOwnTexts(context, childId),
  });
}
