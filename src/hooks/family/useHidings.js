import { listSharedChildHidings, discardRefusedHidings } from '../../services/sync/hidings.js';
import { useChildren } from '../children/useChildren.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Returns the record's `hidingState`, or null if its child has no family that could see it. */
export function useHidingState({ childId, hidingState }) {
  const child = useChildren().find(({ id }) => id === childId);
  return child?.sharedCloud ? hidingState : null;
}

/** Returns the child's part of `listSharedChildHidings`, which is empty while it loads. */
export function useUnconfirmedHidings(childId) {
  const { data: hidings = [] } = useLocalQuery(['unconfirmedHidings'], listSharedChildHidings, {
    tables: ['outbox', 'children'],
  });
  return hidings.filter((hiding) => hiding.childId === childId);
}

export function useDiscardRefusedHidings() {
  return useServiceMutation(discardRefusedHidings);
}
