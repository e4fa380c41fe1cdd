// A Wednesday. It has no offset, so the local date is the same in every time zone.
export const DEFAULT_NOW = '2026-06-17T12:00:00';

export const DAY_MS = 24 * 60 * 60 * 1000;
