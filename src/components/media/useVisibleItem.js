import { useState } from 'react';
import { getMediaKey } from './mediaKey.js';

/**
 * Tracks a pager's visible item while `items` changes. When the item's index changes, so does
 * `pagerKey`, which remounts the pager at `pageIndex`. If the item is removed, `pageIndex` is kept.
 */
export function useVisibleItem(items, initialIndex) {
  function getPosition(index, pagerKey) {
    const pageIndex = Math.min(Math.max(index, 0), items.length - 1);
    return { pageIndex, itemKey: getMediaKey(items[pageIndex]), pagerKey };
  }

  const [storedPosition, setPosition] = useState(() => getPosition(initialIndex, 0));
  let position = storedPosition;
  const itemIndex = items.findIndex((item) => getMediaKey(item) === storedPosition.itemKey);
  if (itemIndex !== position.pageIndex) {
    position = getPosition(
      itemIndex === -1 ? position.pageIndex : itemIndex,
      position.pagerKey + 1,
    );
    setPosition(position);
  }

  const { pageIndex, pagerKey } = position;
  return {
    pageIndex,
    pagerKey,
    setPageIndex: (index) => index !== pageIndex && setPosition(getPosition(index, pagerKey)),
  };
}
