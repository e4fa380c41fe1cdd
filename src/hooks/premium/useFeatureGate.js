import { assertChildHasFeature } from '../../services/premium/plans.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/**
 * Returns `requireFeature(feature, onAllowed)`. It calls `onAllowed` if the plan of `child` has the
 * Premium feature, and otherwise opens the Premium sheet, or tells a family member why not.
 */
export function useFeatureGate(child) {
  const mutation = useServiceMutation((context, feature) =>
    assertChildHasFeature(context, child, feature),
  );
  return (feature, onAllowed) => mutation.mutate(feature, { onSuccess: () => onAllowed() });
}
