import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAnniversaryDates } from '@minnebo/domain/onThisDay.js';

const CASES = [
  ['the same date of each earlier year', '2024-01-01', '2026-03-03', ['2025-03-03', '2024-03-03']],
  ['earliestDate on its first anniversary', '2025-03-03', '2026-03-03', ['2025-03-03']],
  [
    '29 February on 28 February of a common year',
    '2024-01-01',
    '2025-02-28',
    ['2024-02-28', '2024-02-29'],
  ],
  ['only 29 February on 29 February', '2024-01-01', '2028-02-29', ['2024-02-29']],
  ['no 29 February on 1 March', '2024-01-01', '2025-03-01', ['2024-03-01']],
  [
    'earlier months within the first year',
    '2026-04-01',
    '2026-06-17',
    ['2026-05-17', '2026-04-17'],
  ],
  [
    'the 31st on the last day of a shorter month',
    '2026-03-01',
    '2026-04-30',
    ['2026-03-30', '2026-03-31'],
  ],
  ['nothing from a month that lacks the day', '2026-02-01', '2026-03-31', []],
  ['nothing within the first month', '2026-06-01', '2026-06-17', []],
  ['nothing if earliestDate is after today', '2026-06-18', '2026-06-17', []],
];

for (const [description, earliestDate, today, expectedDates] of CASES) {
  test(`listAnniversaryDates returns ${description}`, () => {
    assert.deepEqual(listAnniversaryDates({ earliestDate, today }), expectedDates);
  });
}
