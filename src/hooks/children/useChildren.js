import { router } from 'expo-router';
import {
  assertCanAddChild,
  listChildren,
  pickAvatarAsset,
  saveChild,
} from '../../services/children/children.js';
import { updateSettings } from '../../services/settings.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

export function useChildrenQuery() {
  return useLocalQuery(['children'], listChildren, {
    tables: ['children', 'pending_merges', 'settings'],
  });
}

/** The routes mount only after the children have loaded, so this never returns undefined. */
export function useChildren() {
  return useChildrenQuery().data;
}

/** Returns undefined while the journal has no child. */
export function useSelectedChild() {
  return useChildren().find((child) => child.isSelected);
}

export function useSelectChild() {
  return useServiceMutation(
    (context, selectedChildId) => updateSettings(context, { selectedChildId }),
    { onSuccess: resetTimelineQuery },
  );
}

/** Opens the form for a new child, or the Premium sheet at the plan's limit. */
export function useStartAddChild() {
  return useServiceMutation(assertCanAddChild, { onSuccess: () => router.navigate('/child/form') });
}

export function usePickAvatar() {
  return useCancellableMutation((context, variables, task) => pickAvatarAsset(context, task));
}

export function useSaveChild() {
  return useServiceMutation(saveChild, { onSuccess: resetTimelineQuery });
}
