import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getLocalDate,
  getLocalDateTime,
  getWeekdayIndex,
  isCalendarDate,
  parseLocalDateTime,
  splitDate,
} from '@minnebo/domain/calendarDate.js';
import fc from 'fast-check';
import { assertProperty, calendarDateArbitrary } from './properties.js';
import { setTimeZone, TIME_ZONES } from './timeZones.js';

describe('isCalendarDate', () => {
  for (const value of ['2025-12-31', '2024-02-29', '2000-02-29']) {
    test(`accepts ${value}`, () => {
      assert.equal(isCalendarDate(value), true);
    });
  }

  for (const value of [
    '2025-02-29',
    '2100-02-29',
    '2025-04-31',
    '2025-13-01',
    '2025-1-8',
    '2025-01-08T00:00:00Z',
    '',
    null,
    20250108,
  ]) {
    test(`rejects ${JSON.stringify(value)}`, () => {
      assert.equal(isCalendarDate(value), false);
    });
  }
});

describe('getLocalDate', () => {
  for (const [timeZone, expected] of [
    ['Pacific/Pago_Pago', '2025-12-30'],
    ['Europe/Stockholm', '2025-12-31'],
    ['Pacific/Kiritimati', '2026-01-01'],
  ]) {
    test(`returns ${expected} for 2025-12-31T10:30Z in ${timeZone}`, (testContext) => {
      setTimeZone(testContext, timeZone);

      assert.equal(getLocalDate(new Date('2025-12-31T10:30:00Z')), expected);
    });
  }
});

test('getLocalDateTime returns hour 00 after midnight', (testContext) => {
  setTimeZone(testContext, 'Asia/Kathmandu');

  assert.equal(getLocalDateTime('2025-12-31T18:20:09.999Z'), '2026-01-01T00:05:09');
});

describe('parseLocalDateTime', () => {
  for (const [name, timeZone, dateTime, expected] of [
    ['a time at UTC+14', 'Pacific/Kiritimati', '2026-01-01T00:00:00', '2025-12-31T10:00Z'],
    ['noon after a transition', 'Europe/Stockholm', '2026-03-29T12:00:00', '2026-03-29T10:00Z'],
    ['a repeated time', 'Europe/Stockholm', '2026-10-25T02:30:00', '2026-10-25T00:30Z'],
    ['a skipped midnight', 'America/Sao_Paulo', '2018-11-04T00:00:00', '2018-11-04T03:00Z'],
  ]) {
    test(`converts ${name}`, (testContext) => {
      setTimeZone(testContext, timeZone);

      assert.deepEqual(parseLocalDateTime(dateTime), new Date(expected));
    });
  }
});

describe('addDays', () => {
  for (const [timeZone, date, dayCount, expected] of [
    ['UTC', '2024-02-28', 1, '2024-02-29'],
    ['Pacific/Pago_Pago', '2025-01-01', -1, '2024-12-31'],
    ['Europe/Stockholm', '2025-10-26', 1, '2025-10-27'],
    ['America/Sao_Paulo', '2018-11-03', 1, '2018-11-04'],
    ['Pacific/Apia', '2011-12-29', 1, '2011-12-30'],
  ]) {
    test(`adds ${dayCount} to ${date} in ${timeZone}`, (testContext) => {
      setTimeZone(testContext, timeZone);

      assert.equal(addDays(date, dayCount), expected);
    });
  }
});

describe('addMonths', () => {
  for (const [date, monthCount, expected] of [
    ['2025-11-15', 2, '2026-01-15'],
    ['2025-01-31', 1, '2025-02-28'],
    ['2024-01-31', 1, '2024-02-29'],
    ['2025-01-31', 2, '2025-03-31'],
    ['2025-03-31', -1, '2025-02-28'],
  ]) {
    test(`returns ${expected} for ${date} plus ${monthCount}`, () => {
      assert.equal(addMonths(date, monthCount), expected);
    });
  }
});

describe('countDaysBetween', () => {
  test('counts a 23-hour day as a whole day', (testContext) => {
    setTimeZone(testContext, 'Europe/Stockholm');

    assert.equal(countDaysBetween('2025-03-30', '2025-03-31'), 1);
  });

  test('is the inverse of addDays', () => {
    assertProperty(
      calendarDateArbitrary,
      fc.integer({ min: -7000, max: 7000 }),
      (date, dayCount) => {
        assert.equal(countDaysBetween(date, addDays(date, dayCount)), dayCount);
      },
    );
  });
});

for (const timeZone of TIME_ZONES) {
  test(`getWeekdayIndex returns 0 for Monday and 6 for Sunday in ${timeZone}`, (testContext) => {
    setTimeZone(testContext, timeZone);

    assert.deepEqual(['2025-09-01', '2025-09-07'].map(getWeekdayIndex), [0, 6]);
  });
}

test('splitDate returns the year, month and day as numbers', () => {
  assert.deepEqual(splitDate('2025-09-08'), { year: 2025, month: 9, day: 8 });
});
