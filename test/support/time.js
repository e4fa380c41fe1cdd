// A Wednesday. It has no offset, so the local date is the same in every time zone.
export const DEFAULT_NOW = '2026-06-17T12:00:00';
