import { DAY_MS } from './calendarDate.js';

/** How long a deleted memory or child can be undeleted. */
export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * DAY_MS;

/** A memory whose `deletedAt` is at or before the returned timestamp has expired. */
export function getExpiryCutoff(now) {
  return new Date(now.getTime() - RETENTION_MS).toISOString();
}

/** Rounds up, so a memory has 1 day left until it expires. */
export function countRemainingDays(deletedAt, now) {
  // A wrong device clock can put `deletedAt` after `now`.
  return subtractFromRetention(Math.max(0, now.getTime() - Date.parse(deletedAt)));
}

/**
 * Returns the timer `{ checkedAt, elapsedMs, longestIntervalMs }` advanced to the timestamp `now`. A
 * clock that has gone back adds nothing.
 */
export function advanceDeletionTimer({ checkedAt, elapsedMs, longestIntervalMs }, now) {
  const intervalMs = Math.max(0, Date.parse(now) - Date.parse(checkedAt));
  return {
    checkedAt: now,
    elapsedMs: elapsedMs + intervalMs,
    longestIntervalMs: Math.max(longestIntervalMs, intervalMs),
  };
}

export function isDeletionTimerExpired(timer) {
  return getCountedMs(timer) >= RETENTION_MS;
}

/** `countRemainingDays` for a memory that is purged when its `timer` expires. */
export function countRemainingTimerDays(timer) {
  return subtractFromRetention(getCountedMs(timer));
}

/** Excludes `longestIntervalMs`, which can be a forward change of the device clock. */
function getCountedMs({ elapsedMs, longestIntervalMs }) {
  return elapsedMs - longestIntervalMs;
}

function subtractFromRetention(elapsedMs) {
  return Math.max(1, RETENTION_DAY_COUNT - Math.floor(elapsedMs / DAY_MS));
}
