import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getThumbnailDimension,
  limitImageSize,
  PHOTO_SIZE_LIMITS,
} from '@minnebo/domain/media/imageSize.js';

for (const [width, height, expectedSize] of [
  [4032, 3024, { width: 4032, height: 3024 }],
  [16_000, 4000, { width: 8192, height: 2048 }],
  [40_000, 1, { width: 16_384, height: 1 }],
]) {
  test(`limits a photo of ${width} by ${height} to ${expectedSize.width} by ${expectedSize.height}`, () => {
    assert.deepEqual(limitImageSize({ width, height }, PHOTO_SIZE_LIMITS), expectedSize);
  });
}

for (const [width, height, expectedDimension] of [
  [4032, 3024, 1280],
  [1920, 1080, 1280],
  [8192, 2048, 2880],
  [500, 16_000, 8192],
]) {
  test(`the thumbnail of ${width} by ${height} has a long side of ${expectedDimension}`, () => {
    assert.equal(getThumbnailDimension({ width, height }), expectedDimension);
  });
}
