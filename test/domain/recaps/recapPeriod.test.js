import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@minnebo/domain/calendarDate.js';
import {
  getAgeYearRange,
  getCalendarYearRange,
  getMonthRange,
  getWeekRange,
} from '@minnebo/domain/recaps/recapPeriod.js';
import { assertProperty, calendarDateArbitrary } from '../properties.js';
import { setTimeZone, TIME_ZONES } from '../timeZones.js';

const PERIODS = [
  {
    name: 'getWeekRange',
    getRange: getWeekRange,
    cases: [
      ['2025-09-01', '2025-09-01', '2025-09-07'],
      ['2025-09-07', '2025-09-01', '2025-09-07'],
      ['2026-01-01', '2025-12-29', '2026-01-04'],
    ],
  },
  {
    name: 'getMonthRange',
    getRange: getMonthRange,
    cases: [
      ['2024-02-10', '2024-02-01', '2024-02-29'],
      ['2025-02-01', '2025-02-01', '2025-02-28'],
      ['2025-12-31', '2025-12-01', '2025-12-31'],
    ],
  },
  {
    name: 'getCalendarYearRange',
    getRange: getCalendarYearRange,
    cases: [['2025-06-15', '2025-01-01', '2025-12-31']],
  },
  {
    name: 'getAgeYearRange for birthDate 1996-02-29',
    getRange: (date) => getAgeYearRange('1996-02-29', date),
    cases: [
      ['1996-02-29', '1996-02-29', '1997-02-27'],
      ['1997-02-28', '1997-02-28', '1998-02-27'],
      ['2000-02-28', '1999-02-28', '2000-02-28'],
    ],
  },
];

for (const { name, getRange, cases } of PERIODS) {
  describe(name, () => {
    for (const [date, start, end] of cases) {
      test(`returns ${start} to ${end} for ${date}`, () => {
        assert.deepEqual(getRange(date), { start, end });
      });
    }

    test('contains the date', () => {
      assertProperty(calendarDateArbitrary, (date) => {
        const { start, end } = getRange(date);

        assert.ok(start <= date && date <= end);
      });
    });

    test('ends the day before the next range starts', () => {
      assertProperty(calendarDateArbitrary, (date) => {
        const nextDate = addDays(getRange(date).end, 1);

        assert.equal(getRange(nextDate).start, nextDate);
      });
    });
  });
}

for (const timeZone of TIME_ZONES) {
  test(`a week ends on Sunday in ${timeZone}`, (testContext) => {
    setTimeZone(testContext, timeZone);

    assert.deepEqual(getWeekRange('2018-11-04'), { start: '2018-10-29', end: '2018-11-04' });
  });
}
