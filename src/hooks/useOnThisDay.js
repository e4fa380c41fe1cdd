import {
  dismissOnThisDayOffer,
  getOnThisDayOffer,
  listOnThisDayMemories,
} from '../services/onThisDay.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { MEMORY_TABLES } from './memories/useMemories.js';

export function useOnThisDayMemories({ id: childId, plan }, today) {
  return useLocalQuery({
    // The plan is in the key, so that a purchase replaces the `premium_required` error.
    queryKey: ['onThisDay', childId, today, plan],
    tables: MEMORY_TABLES,
    queryFn: (context) => listOnThisDayMemories(context, { childId, today }),
  });
}

export function useOnThisDayOffer(childId, today) {
  return useLocalQuery({
    queryKey: ['onThisDayOffer', childId, today],
    tables: ['memories', 'settings'],
    queryFn: (context) => getOnThisDayOffer(context, { childId, today }),
  });
}

export function useDismissOnThisDayOffer() {
  return useServiceMutation(dismissOnThisDayOffer);
}
