import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { buildMediaItem, buildMediaItems } from '../mediaItems.js';

const childId = '0198f3a2-7c1e-7abc-8def-0123456789ab';
const TIMESTAMP = '2025-09-03T10:11:12.000Z';

function buildChapters(chapterCount) {
  return Array.from({ length: chapterCount }, (_, index) => ({
    month: index + 1,
    text: '',
    photoIds: [],
  }));
}

const VALID_RECORDS = {
  child: { name: 'Mira', birthDate: '2024-02-29', createdAt: TIMESTAMP, media: [] },
  memory: {
    childId,
    kind: 'photo',
    date: '2025-09-03',
    title: 'First snow',
    titleSuggested: false,
    body: '',
    isPrivate: false,
    milestoneId: null,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    media: [buildMediaItem('photo')],
  },
  milestone: {
    childId,
    title: 'First swim',
    infoText: '',
    typicalAgeMonthsFrom: 0,
    typicalAgeMonthsTo: 12,
  },
  recap: {
    childId,
    period: 'week',
    start: '2025-09-01',
    end: '2025-09-07',
    story: '',
    memoryIds: [],
    sentAt: null,
  },
  yearbook: {
    childId,
    yearType: 'calendar',
    year: 2025,
    coverTitle: 'Mira',
    coverPhotoId: null,
    chapters: buildChapters(12),
  },
  letter: { childId, unlockDate: '2042-02-28', createdAt: TIMESTAMP, ciphertext: 'AAAA' },
};

function listInvalidPaths(type, overrides) {
  const { error } = RECORD_TYPES[type].schema.safeParse({ ...VALID_RECORDS[type], ...overrides });
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('records', () => {
  for (const [type, record] of Object.entries(VALID_RECORDS)) {
    test(`parsing a ${type} keeps only its synced fields`, () => {
      assert.deepEqual(
        RECORD_TYPES[type].schema.parse({ ...record, syncState: 'pending' }),
        record,
      );
    });
  }

  test('parsing a letter drops a plaintext title and body', () => {
    const letter = { ...VALID_RECORDS.letter, title: 'To Mira', body: 'Happy birthday' };

    assert.deepEqual(RECORD_TYPES.letter.schema.parse(letter), VALID_RECORDS.letter);
  });

  test('a yearbook covers a calendar year by default', () => {
    const yearbook = { ...VALID_RECORDS.yearbook, yearType: undefined };

    assert.equal(RECORD_TYPES.yearbook.schema.parse(yearbook).yearType, 'calendar');
  });

  for (const [type, field, description, value] of [
    ['child', 'name', 'is empty', ''],
    ['child', 'name', 'has 41 characters', 'a'.repeat(41)],
    ['child', 'birthDate', 'does not exist', '2025-02-29'],
    ['child', 'media', 'has 2 photos', buildMediaItems('photo', 2)],
    ['memory', 'childId', 'is upper case', childId.toUpperCase()],
    ['memory', 'kind', 'is unknown', 'drawing'],
    ['memory', 'title', 'has 81 characters', 'a'.repeat(81)],
    ['memory', 'body', 'has 5001 characters', 'a'.repeat(5001)],
    ['memory', 'isPrivate', 'is missing', undefined],
    ['memory', 'updatedAt', 'is not in UTC', '2025-09-03T10:11:12+02:00'],
    ['memory', 'media', 'has 21 photos', buildMediaItems('photo', 21)],
    ['memory', 'media', 'has 31 items', buildMediaItems('video', 31)],
    ['milestone', 'title', 'is empty', ''],
    ['milestone', 'typicalAgeMonthsFrom', 'is negative', -1],
    ['recap', 'period', 'is unknown', 'day'],
    ['yearbook', 'chapters', 'has 11 items', buildChapters(11)],
    ['letter', 'ciphertext', 'is empty', ''],
  ]) {
    test(`rejects a ${type} whose ${field} ${description}`, () => {
      assert.deepEqual(listInvalidPaths(type, { [field]: value }), [field]);
    });
  }
});

describe('media items', () => {
  test('accepts a memory at every Premium limit', () => {
    const media = [
      ...buildMediaItems('photo', 20),
      ...buildMediaItems('video', 8),
      buildMediaItem('video', { durationSec: 181, bytes: 2 * 1024 ** 3 }),
      buildMediaItem('audio', { durationSec: 601 }),
    ];

    assert.deepEqual(listInvalidPaths('memory', { kind: 'occasion', media }), []);
  });

  for (const [type, field, value] of [
    ['video', 'durationSec', 181.5],
    ['audio', 'durationSec', 601.5],
    ['photo', 'bytes', 0],
    ['video', 'bytes', 2 * 1024 ** 3 + 1],
    ['photo', 'contentType', 'image/svg+xml'],
    ['video', 'contentType', 'text/html'],
    ['photo', 'remoteKey', '../photo.jpg'],
  ]) {
    test(`rejects ${field} ${value} for type ${type}`, () => {
      const media = [buildMediaItem(type, { [field]: value })];

      assert.deepEqual(listInvalidPaths('memory', { media }), [`media.0.${field}`]);
    });
  }

  test("rejects a video as a child's avatar", () => {
    assert.deepEqual(listInvalidPaths('child', { media: [buildMediaItem('video')] }), ['media.0']);
  });
});
