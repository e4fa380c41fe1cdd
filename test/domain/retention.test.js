import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countRemainingDays, getExpiryCutoff } from '@minnebo/domain/retention.js';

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
