import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@minnebo/domain/calendarDate.js';
import { keepOmittedFields } from '@minnebo/domain/records/fields.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import {
  createClearedYearbook,
  decodeChapter,
  encodeChapter,
  getYearbookId,
  getYearbookRange,
  isYearbookCleared,
  listChapterRanges,
  listYears,
} from '@minnebo/domain/yearbook.js';
import fc from 'fast-check';
import { NIL as NIL_UUID } from 'uuid';
import { assertProperty, calendarDateArbitrary } from './properties.js';

const KEY = { childId: '01977d5e-6a00-7000-8000-000000000001', yearType: 'age', year: 1 };
const PHOTO_IDS = Array.from({ length: 20 }, (_, index) => `photo-${index}`);

describe('listYears', () => {
  for (const [yearType, today, expected] of [
    ['age', '2026-03-13', [1]],
    ['age', '2026-03-14', [1, 2]],
    ['calendar', '2026-01-01', [2025, 2026]],
  ]) {
    test(`lists ${yearType} years ${expected} on ${today}`, () => {
      assert.deepEqual(listYears({ yearType, birthDate: '2025-03-14', today }), expected);
    });
  }

  test('ends with the 18th year of life', () => {
    assert.equal(
      listYears({ yearType: 'age', birthDate: '2000-01-01', today: '2026-01-01' }).at(-1),
      18,
    );
  });
});

describe('chapter ranges', () => {
  test('returns to the birth day after a short month', () => {
    assert.deepEqual(listChapterRanges(KEY, '2025-01-31').slice(0, 3), [
      { month: 1, start: '2025-01-31', end: '2025-02-27' },
      { month: 2, start: '2025-02-28', end: '2025-03-30' },
      { month: 3, start: '2025-03-31', end: '2025-04-29' },
    ]);
  });

  test('starts each year of life on the day after the previous one ends', () => {
    assertProperty(calendarDateArbitrary, fc.integer({ min: 1, max: 17 }), (birthDate, year) => {
      const { end } = getYearbookRange({ yearType: 'age', year }, birthDate);
      const { start } = getYearbookRange({ yearType: 'age', year: year + 1 }, birthDate);
      assert.equal(start, addDays(end, 1));
    });
  });
});

describe('yearbook record', () => {
  test('has an ID that depends only on the child and year', () => {
    assert.equal(getYearbookId(KEY), '1b269aca-adef-565d-8c60-684a49d99167');
  });

  test('is not cleared once a chapter has an edit', () => {
    const record = createClearedYearbook(KEY);
    record.chapters[0] = encodeChapter(1, { text: 'Hello', photoIds: null });

    assert.equal(isYearbookCleared(record), false);
  });

  test('stores 20 photos with the 6 photoIds that version 1.0.0 accepts', () => {
    const chapter = encodeChapter(1, { text: null, photoIds: PHOTO_IDS });

    assert.deepEqual(chapter.photoIds, PHOTO_IDS.slice(0, 6));
  });

  for (const [action, photoIds, expected] of [
    ['edits only the text', PHOTO_IDS.slice(0, 6), PHOTO_IDS],
    ['removes a photo', PHOTO_IDS.slice(1, 6), PHOTO_IDS.slice(1)],
    ['chooses an additional photo', PHOTO_IDS.slice(1, 7), PHOTO_IDS.slice(1)],
    ['chooses no photos', [NIL_UUID], []],
    ['returns to the suggestion', [], null],
  ]) {
    test(`decodes a chapter of 20 photos after version 1.0.0 ${action}`, () => {
      const storedChapter = encodeChapter(1, { text: null, photoIds: PHOTO_IDS });

      const chapter = keepOmittedFields({ month: 1, text: 'Hello', photoIds }, storedChapter);

      assert.deepEqual(decodeChapter(chapter).photoIds, expected);
    });
  }

  for (const edits of [
    { text: null, photoIds: null },
    { text: '', photoIds: [] },
    { text: 'Hello', photoIds: [KEY.childId] },
  ]) {
    test(`keeps the edits ${JSON.stringify(edits)} through the record schema`, () => {
      const record = createClearedYearbook(KEY);
      record.chapters[0] = encodeChapter(1, edits);

      assert.deepEqual(
        decodeChapter(RECORD_TYPES.yearbook.schema.parse(record).chapters[0]),
        edits,
      );
    });
  }
});
