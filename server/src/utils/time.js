export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The database stores Unix milliseconds, and the API returns ISO 8601. */
export function formatTimestamp(timestampMs) {
  return new Date(timestampMs).toISOString();
}
