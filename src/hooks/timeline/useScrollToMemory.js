import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { isBeyondPages } from '../../services/timeline.js';
import { clearTargetMemory, jumpToDate, useTimelineQueryStore } from '../../store/timelineQuery.js';

// A list only estimates the offset of an unmeasured row. Each attempt measures rows nearer to it.
const SCROLL_ATTEMPT_COUNT = 15;
const SCROLL_INTERVAL_MS = 100;

/**
 * Scrolls the Timeline to the memory of `revealInTimeline`, and returns props for the list. `pages`
 * is undefined while they load.
 */
export function useScrollToMemory(listRef, { childId, pages, findRowIndex }) {
  const isFocused = useIsFocused();
  const targetMemory = useTimelineQueryStore((state) => state.targetMemory);
  const isActive = isFocused && pages !== undefined && targetMemory?.childId === childId;
  const rowIndex = isActive ? findRowIndex(targetMemory.id) : -1;
  const isDistant = isActive && isBeyondPages(pages, targetMemory);

  // Scrolling to an unloaded targetMemory would load every newer one, so the list starts at its
  // date.
  useEffect(() => {
    if (isDistant) jumpToDate(targetMemory.date);
  }, [isDistant, targetMemory]);

  // A layout effect stops the timer before it can use the index of a row that has been removed.
  useLayoutEffect(() => {
    if (rowIndex === -1) return;
    let attemptCount = 0;
    const timerId = setInterval(() => {
      listRef.current.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
      attemptCount += 1;
      if (attemptCount === SCROLL_ATTEMPT_COUNT) clearTargetMemory();
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [listRef, rowIndex]);

  return {
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  };
}
