import { DAY_MS } from './calendarDate.js';

/** How long a deleted memory stays in Recently deleted. */
export const RETENTION_DAY_COUNT = 30;

/** A memory whose `deletedAt` is at or before the returned timestamp has expired. */
export function getExpiryCutoff(now) {
  return new Date(now.getTime() - RETENTION_DAY_COUNT * DAY_MS).toISOString();
}

/** Rounds up, so a memory has 1 day left until it expires. */
export function countRemainingDays(deletedAt, now) {
  const elapsedDayCount = Math.floor((now.getTime() - Date.parse(deletedAt)) / DAY_MS);
  // `deletedAt` can come from a device whose clock is ahead.
  return RETENTION_DAY_COUNT - Math.max(0, elapsedDayCount);
}
