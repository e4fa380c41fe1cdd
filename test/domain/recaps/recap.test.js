import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRecapId, getRecapKind, listEndedPeriods } from '@minnebo/domain/recaps/recap.js';

const CHILD_ID = '01900000-0000-7000-8000-000000000001';

function listRanges(period, options) {
  return listEndedPeriods({ birthDate: '2025-03-14', ...options })
    .filter((range) => range.period === period)
    .map(({ start, end }) => `${start}/${end}`);
}

test('getRecapId is the UUIDv5 of period and start in the namespace childId', () => {
  const id = getRecapId({ childId: CHILD_ID, period: 'week', start: '2026-06-08' });

  assert.equal(id, 'f490afe5-3890-527c-8e87-fad66b2e50f5');
});

for (const [period, firstDate, lastDay, dueDay, expectedRange] of [
  ['week', '2026-06-10', '2026-06-14', '2026-06-15', '2026-06-08/2026-06-14'],
  ['month', '2026-02-10', '2026-02-28', '2026-03-01', '2026-02-01/2026-02-28'],
  ['year', '2026-02-10', '2026-03-13', '2026-03-14', '2025-03-14/2026-03-13'],
  ['year', '2025-06-10', '2025-12-31', '2026-01-01', '2025-01-01/2025-12-31'],
]) {
  test(`listEndedPeriods includes ${expectedRange} from ${dueDay} on`, () => {
    assert.deepEqual(listRanges(period, { firstDate, today: lastDay }), []);
    assert.deepEqual(listRanges(period, { firstDate, today: dueDay }), [expectedRange]);
  });
}

test('listEndedPeriods lists a year once for a birthDate of 1 January', () => {
  const options = { birthDate: '2025-01-01', firstDate: '2025-01-01', today: '2026-01-01' };

  assert.deepEqual(listRanges('year', options), ['2025-01-01/2025-12-31']);
});

for (const [period, start, birthDate, expectedKind] of [
  ['month', '2026-01-01', '2025-01-01', 'month'],
  ['year', '2026-01-01', '2025-01-01', 'ageYear'],
  ['year', '2025-02-28', '2024-02-29', 'ageYear'],
  ['year', '2025-01-01', '2025-03-14', 'calendarYear'],
  ['year', '2025-03-15', '2025-03-14', 'otherYear'],
]) {
  test(`getRecapKind is ${expectedKind} for a ${period} from ${start} and birthDate ${birthDate}`, () => {
    assert.equal(getRecapKind({ period, start }, birthDate), expectedKind);
  });
}
