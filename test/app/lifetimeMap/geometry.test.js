import {
  calculateDotCount,
  listScrollOffsets,
} from '../../../src/components/lifetimeMap/geometry.js';

test.each([
  [0, 0, 0],
  [1, 1, 1],
  [3, 5, 3],
  [1, 2000, 1],
  [500, 2000, 3],
  [2000, 2000, 5],
])('count %i with maxCount %i gives %i dots', (count, maxCount, expected) => {
  expect(calculateDotCount(count, maxCount)).toBe(expected);
});

test('spaces scroll offsets by the heights of the years', () => {
  const arcs = [{ radiusY: 90 }, { radiusY: 90 }, { radiusY: 30 }, { radiusY: 70 }];

  expect(listScrollOffsets(arcs, 200)).toEqual([0, 90, 150, 200]);
});
