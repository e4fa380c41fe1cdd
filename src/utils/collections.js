/** The sizes in a batch add up to at most `maxSize`, unless it holds a single larger item. */
export function splitBySize(items, maxSize, getSize) {
  const batches = [];
  let batchSize = Infinity;
  for (const item of items) {
    const size = getSize(item);
    if (batchSize + size > maxSize) {
      batches.push([]);
      batchSize = 0;
    }
    batches[batches.length - 1].push(item);
    batchSize += size;
  }
  return batches;
}

/**
 * Returns a Map from key to items, in the order of `items`. es-toolkit's `groupBy` returns an
 * object, which converts keys to strings and reorders integer keys, and Hermes lacks `Map.groupBy`.
 */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

export function listIds(items) {
  return items.map((item) => item.id);
}
