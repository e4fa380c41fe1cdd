// A range is `{ start, end }` in file offsets, where `end` is exclusive.

const MAX_BLOCK_BYTES = 1024 ** 2;
// Reading this many bytes between two ranges costs about as much as another native call.
const MAX_GAP_BYTES = 128 * 1024;

/** Returns the union of `ranges` as sorted, disjoint ranges. */
export function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const { start, end } of sortRanges(ranges)) {
    const last = mergedRanges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Returns the parts of `ranges` outside `removedRanges`. Both lists are sorted and disjoint. */
export function subtractRanges(ranges, removedRanges) {
  const remainingRanges = [];
  let removedIndex = 0;
  for (const range of ranges) {
    let { start } = range;
    while (start < range.end) {
      while (removedRanges[removedIndex]?.end <= start) removedIndex += 1;
      const removed = removedRanges[removedIndex] ?? { start: range.end, end: range.end };
      const end = Math.min(removed.start, range.end);
      if (start < end) remainingRanges.push({ start, end });
      start = removed.end;
    }
  }
  return remainingRanges;
}

/**
 * Groups disjoint ranges into blocks `{ start, end, ranges }` of one read or write each. Nearby
 * ranges share a block, and a range that is longer than a block is split.
 */
export function groupIntoBlocks(ranges) {
  const blocks = [];
  for (const range of sortRanges(ranges).flatMap(splitRange)) {
    const block = blocks.at(-1);
    const isNearby = block && range.start - block.end <= MAX_GAP_BYTES;
    if (isNearby && range.end - block.start <= MAX_BLOCK_BYTES) {
      block.end = range.end;
      block.ranges.push(range);
    } else {
      blocks.push({ start: range.start, end: range.end, ranges: [range] });
    }
  }
  return blocks;
}

function splitRange(range) {
  const parts = [];
  for (let { start } = range; start < range.end; start += MAX_BLOCK_BYTES) {
    parts.push({ ...range, start, end: Math.min(start + MAX_BLOCK_BYTES, range.end) });
  }
  return parts;
}

function sortRanges(ranges) {
  return [...ranges].sort((left, right) => left.start - right.start);
}
