import {
  dismissOnThisDayOffer,
  getOnThisDayOffer,
  listOnThisDayMemories,
} from '../services/onThisDay.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';
import { MEMORY_TABLES } from './memories/useMemories.js';

export function useOnThisDayMemories({ id: childId, plan }, today) {
  // The plan is in the key, so that a purchase replaces the `premium_required` error.
  return useLocalQuery(['onThisDay', { childId, today }, plan], listOnThisDayMemories, {
    tables: MEMORY_TABLES,
  });
}

export function useOnThisDayOffer(childId, today) {
  return useLocalQuery(['onThisDayOffer', { childId, today }], getOnThisDayOffer, {
    tables: ['memories', 'settings'],
  });
}

export function useDismissOnThisDayOffer() {
  return useServiceMutation(dismissOnThisDayOffer);
}
