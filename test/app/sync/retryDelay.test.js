import { calculateRetryDelay } from '../../../src/services/sync/failures.js';

test.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [4, 0.5, 12_000],
  [20, 1, 300_000],
])('failure %i with jitter %d waits %i ms', (failureCount, jitter, expectedDelayMs) => {
  expect(calculateRetryDelay(failureCount, jitter)).toBe(expectedDelayMs);
});
