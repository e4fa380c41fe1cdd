import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import {
  advanceDeletionTimer,
  countRemainingDays,
  getExpiryCutoff,
  isDeletionTimerExpired,
} from '@minnebo/domain/retention.js';

const NOW = new Date('2026-06-17T12:00:00.000Z');

test('getExpiryCutoff returns the timestamp of 30 days ago', () => {
  assert.equal(getExpiryCutoff(NOW), '2026-05-18T12:00:00.000Z');
});

for (const [deletedAt, expectedDayCount] of [
  ['2026-06-17T11:59:00.000Z', 30],
  ['2026-06-16T12:00:00.000Z', 29],
  ['2026-05-18T12:00:01.000Z', 1],
  ['2026-06-17T12:05:00.000Z', 30],
]) {
  test(`countRemainingDays returns ${expectedDayCount} for deletedAt ${deletedAt}`, () => {
    assert.equal(countRemainingDays(deletedAt, NOW), expectedDayCount);
  });
}

for (const [description, dayOffsets, isExpiryExpected] of [
  ['one jump of a year', [365, 366], false],
  ['a jump ahead and its correction', [365, 1, 2], false],
  ['a jump back and its correction', [-365, 1, 2], false],
  ['29 days beside the longest interval', [10, 110, 129], false],
  ['30 days beside the longest interval', [10, 110, 130], true],
]) {
  test(`isDeletionTimerExpired returns ${isExpiryExpected} after ${description}`, () => {
    let timer = { checkedAt: NOW.toISOString(), elapsedMs: 0, longestIntervalMs: 0 };

    for (const dayOffset of dayOffsets) {
      const now = new Date(NOW.getTime() + dayOffset * DAY_MS);
      timer = advanceDeletionTimer(timer, now.toISOString());
    }

    assert.equal(isDeletionTimerExpired(timer), isExpiryExpected);
  });
}
