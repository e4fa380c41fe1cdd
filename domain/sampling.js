/** Returns the middle item of each of `count` equal parts of `items`, or all items if they are fewer. */
export function sampleEvenly(items, count) {
  if (items.length <= count) return items;
  const partLength = items.length / count;
  return Array.from({ length: count }, (_, index) => items[Math.floor((index + 0.5) * partLength)]);
}
