import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findDuplicateChild,
  listMergeableChildren,
  selectMergeDirection,
} from '../../services/siblings/duplicates.js';
import { countMemories, mergeChildren } from '../../services/siblings/merge.js';
import { requestSync } from '../../services/sync/index.js';
import { showSnackbar } from '../../store/snackbar.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { resetToTimeline } from '../../utils/navigation.js';
import { useChildren } from '../children/useChildren.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';

/** Returns a child that has a second journal, or undefined. */
export function useDuplicatedChild() {
  const children = useChildren();
  return children.find((child) => findDuplicateChild(children, child));
}

export function useMergeableChildren(child) {
  return listMergeableChildren(useChildren(), child);
}

export function useMemoryCount(childId) {
  return useLocalQuery(['memoryCount', childId], countMemories, { tables: ['memories'] }).data;
}

/** Holds the choices for merging `child` with `otherChild`, which starts as its duplicate if any. */
export function useMergeForm(child) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const options = useMergeableChildren(child);
  const [otherId, setOtherId] = useState(findDuplicateChild(options, child)?.id);
  const [visibility, setVisibility] = useState(null);
  const otherChild = options.find(({ id }) => id === otherId);
  const { source, destination } = otherChild ? selectMergeDirection(child, otherChild) : {};
  const mutation = useCancellableMutation(mergeChildren, {
    onSuccess() {
      // Merging an empty journal queues no record, which would start the run that deletes it.
      requestSync(context);
      resetTimelineQuery();
      resetToTimeline();
      showSnackbar(t('merge.done'));
    },
  });

  function selectVisibility(value) {
    mutation.clearError();
    setVisibility(value);
  }

  function selectOtherChild({ id }) {
    setOtherId(id);
    selectVisibility(null);
  }

  return {
    options,
    otherChild,
    source,
    destination,
    visibility,
    mutation,
    selectOtherChild,
    selectVisibility,
    startMerge: () =>
      mutation.mutate({ sourceId: source.id, destinationId: destination.id, visibility }),
  };
}
