import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getAgeInMonths, getAgeInYears, getBirthday } from '@minnebo/domain/age.js';
import { addDays } from '@minnebo/domain/calendarDate.js';
import fc from 'fast-check';
import { assertProperty, calendarDateArbitrary } from './properties.js';
import { setTimeZone, TIME_ZONES } from './timeZones.js';

describe('getAgeInMonths', () => {
  for (const [birthDate, date, expected] of [
    ['2025-03-10', '2025-03-10', 0],
    ['2025-03-10', '2025-04-09', 0],
    ['2025-03-10', '2025-04-10', 1],
    ['2024-02-29', '2024-05-28', 2],
    ['2025-01-31', '2025-02-27', 0],
    ['2025-01-31', '2025-02-28', 1],
    ['2025-01-31', '2025-03-30', 1],
    ['2024-01-31', '2024-02-28', 0],
    ['2024-12-31', '2025-01-01', 0],
    ['2023-06-15', '2025-06-14', 23],
    ['2023-06-15', '2025-06-15', 24],
  ]) {
    test(`returns ${expected} from ${birthDate} to ${date}`, () => {
      assert.equal(getAgeInMonths(birthDate, date), expected);
    });
  }

  for (const timeZone of TIME_ZONES) {
    test(`returns 3 from 2024-02-29 to 2024-05-29 in ${timeZone}`, (testContext) => {
      setTimeZone(testContext, timeZone);

      assert.equal(getAgeInMonths('2024-02-29', '2024-05-29'), 3);
    });
  }

  test('increases by 0 or 1 from one day to the next', () => {
    assertProperty(calendarDateArbitrary, fc.nat(7000), (birthDate, dayCount) => {
      const age = getAgeInMonths(birthDate, addDays(birthDate, dayCount));
      const nextAge = getAgeInMonths(birthDate, addDays(birthDate, dayCount + 1));

      assert.ok([0, 1].includes(nextAge - age));
    });
  });
});

describe('getAgeInYears', () => {
  for (const [birthDate, date, expected] of [
    ['2023-06-15', '2025-06-14', 1],
    ['2023-06-15', '2025-06-15', 2],
    ['2024-02-29', '2025-02-27', 0],
    ['2024-02-29', '2025-02-28', 1],
    ['2024-02-29', '2028-02-28', 3],
  ]) {
    test(`returns ${expected} from ${birthDate} to ${date}`, () => {
      assert.equal(getAgeInYears(birthDate, date), expected);
    });
  }

  test('increases exactly on the birthday', () => {
    assertProperty(calendarDateArbitrary, fc.integer({ min: 1, max: 18 }), (birthDate, age) => {
      const birthday = getBirthday(birthDate, age);

      assert.equal(getAgeInYears(birthDate, addDays(birthday, -1)), age - 1);
      assert.equal(getAgeInYears(birthDate, birthday), age);
    });
  });
});

describe('getBirthday of a child born on 29 February', () => {
  test('is 28 February in a common year', () => {
    assert.equal(getBirthday('2024-02-29', 18), '2042-02-28');
  });

  test('is 29 February in a leap year', () => {
    assert.equal(getBirthday('2024-02-29', 4), '2028-02-29');
  });
});
