import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  filterMediaForKind,
  listAddableMediaTypes,
  validateMemory,
} from '@minnebo/domain/memory.js';
import { buildMediaItem, buildMediaItems } from './mediaItems.js';

const MEMORY = { kind: 'text', date: '2025-01-01', title: '', body: 'First snow', media: [] };
const BOUNDS = { birthDate: '2024-02-29', today: '2025-09-03' };

describe('validateMemory', () => {
  for (const [description, overrides] of [
    ['a date equal to birthDate', { date: '2024-02-29' }],
    ['a date of today', { date: '2025-09-03' }],
    ['a title of 80 characters', { title: 'a'.repeat(80) }],
    ['a body of 5000 characters', { body: 'a'.repeat(5000) }],
    ['a milestone without body or media', { kind: 'milestone', body: '' }],
    ['a photo without a body', { kind: 'photo', body: '', media: buildMediaItems('photo', 1) }],
    ['an occasion of 30 items', { kind: 'occasion', media: buildMediaItems('video', 30) }],
  ]) {
    test(`accepts ${description}`, () => {
      assert.doesNotThrow(() => validateMemory({ ...MEMORY, ...overrides }, BOUNDS));
    });
  }

  for (const [description, overrides, code] of [
    ['a date before birthDate', { date: '2024-02-28' }, 'date_before_birth'],
    ['a date of tomorrow', { date: '2025-09-04' }, 'date_in_future'],
    ['a nonexistent date', { date: '2025-02-31' }, 'date_invalid'],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'text_too_long'],
    ['a body of 5001 characters', { body: 'a'.repeat(5001) }, 'text_too_long'],
    ['kind text without a body', { body: '' }, 'body_required'],
    ['kind quote without a body', { kind: 'quote', body: '' }, 'body_required'],
    ['kind photo without media', { kind: 'photo' }, 'media_required'],
    ['kind video without media', { kind: 'video' }, 'media_required'],
    ['kind voice without media', { kind: 'voice' }, 'media_required'],
    ['kind occasion without media', { kind: 'occasion' }, 'media_required'],
    ['31 items', { kind: 'occasion', media: buildMediaItems('video', 31) }, 'limit_exceeded'],
  ]) {
    test(`rejects ${description}`, () => {
      assert.throws(() => validateMemory({ ...MEMORY, ...overrides }, BOUNDS), { code });
    });
  }
});

describe('listAddableMediaTypes', () => {
  for (const [kind, types, expected] of [
    ['quote', [], []],
    ['photo', ['photo'], ['photo']],
    ['video', [], ['video']],
    ['video', ['video'], []],
    ['voice', ['audio'], []],
    ['milestone', ['photo', 'video'], ['photo', 'audio']],
    ['occasion', ['video', 'audio'], ['photo', 'video', 'audio']],
  ]) {
    test(`returns [${expected}] for kind ${kind} with [${types}]`, () => {
      const media = types.map((type) => buildMediaItem(type));

      assert.deepEqual(listAddableMediaTypes({ kind, media }), expected);
    });
  }
});

describe('filterMediaForKind', () => {
  const media = ['video', 'photo', 'audio', 'video', 'photo'].map((type, id) => ({ id, type }));

  for (const [kind, expectedIds] of [
    ['text', []],
    ['photo', [1, 4]],
    ['video', [0]],
    ['milestone', [0, 1, 2, 4]],
    ['occasion', [0, 1, 2, 3, 4]],
  ]) {
    test(`keeps items [${expectedIds}] for kind ${kind}`, () => {
      const ids = filterMediaForKind(media, kind).map(({ id }) => id);

      assert.deepEqual(ids, expectedIds);
    });
  }
});
