import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  filterMediaByType,
  filterVisualMedia,
  getFileExtension,
} from '@minnebo/domain/media/media.js';

const MEDIA = [{ type: 'video' }, { type: 'audio' }, { type: 'photo' }];

for (const [contentType, expected] of [
  ['image/jpeg', 'jpg'],
  ['video/quicktime', 'mov'],
  ['audio/mp4', 'm4a'],
  ['video/x-m4v', 'mp4'],
]) {
  test(`getFileExtension returns ${expected} for ${contentType}`, () => {
    assert.equal(getFileExtension(contentType), expected);
  });
}

test('filterMediaByType returns the items of one type', () => {
  assert.deepEqual(filterMediaByType(MEDIA, 'audio'), [{ type: 'audio' }]);
});

test('filterVisualMedia returns photos and videos in their order', () => {
  assert.deepEqual(filterVisualMedia(MEDIA), [{ type: 'video' }, { type: 'photo' }]);
});
