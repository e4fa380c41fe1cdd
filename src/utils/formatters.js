import { splitDate } from '@minnebo/domain/calendarDate.js';

export { formatAge, formatQuote, getMemoryLabel } from '@minnebo/domain/i18n/formatters.js';

/** Formats 83 seconds as `1:23`. */
export function formatDuration(durationSec) {
  const secondCount = Math.round(durationSec);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Returns `2025` or `2025–2026`. */
export function formatYearRange({ start, end }) {
  const [startYear, endYear] = [splitDate(start).year, splitDate(end).year];
  return startYear === endYear ? String(startYear) : `${startYear}–${endYear}`;
}

export function getFallbackTitle(t, date) {
  return t('memory.fallbackTitle', { date });
}

/** Returns null if the author has no name. */
export function formatAuthor(t, { authorName, isByFormerMember }) {
  if (isByFormerMember) return t('memory.formerAuthor');
  return authorName && t('memory.author', { name: authorName });
}

/** Returns the `StatusPill` props that mark private content. */
export function getPrivateBadge(t) {
  return { icon: 'lock-closed', color: 'textMuted', label: t('memory.private') };
}

export function formatList(t, items) {
  if (items.length === 1) return items[0];
  return t('recapStory.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

export function formatChildNames(t, children) {
  return formatList(
    t,
    children.map((child) => child.name),
  );
}
