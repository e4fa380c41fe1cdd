import { getAgeInYears } from '@minnebo/domain/age.js';
import { splitDate } from '@minnebo/domain/calendarDate.js';
import { getRecapKind } from '@minnebo/domain/recap.js';
import { formatList } from './formatters.js';
import { getHidingBadge } from './syncFormatters.js';

export function formatRecapTitle(t, { name, birthDate }, recap) {
  const { start, end } = recap;
  const kind = getRecapKind(recap, birthDate);
  if (kind === 'ageYear') {
    return t('recaps.titles.ageYear', { name, count: getAgeInYears(birthDate, start) });
  }
  const first = splitDate(start);
  const last = splitDate(end);
  if (first.year !== last.year) return t('recaps.titles.dateRange', { start, end });
  const key = kind === 'week' && first.month === last.month ? 'weekInOneMonth' : kind;
  return t(`recaps.titles.${key}`, {
    start,
    end,
    firstDay: first.day,
    lastDay: last.day,
    year: last.year,
  });
}

/** Returns for example "Week · 5 memories". */
export function formatRecapFacts(t, { period, memoryCount }) {
  return `${t(`recaps.periods.${period}`)} · ${t('format.memories', { count: memoryCount })}`;
}

/** Family members see only sent recaps, so only the owner gets a badge. */
export function listRecapBadges(t, { canManage, sharedCloud }, { sentAt, isQueued, hidingState }) {
  if (sharedCloud && hidingState) return [getHidingBadge(t, hidingState)];
  if (!canManage || !sentAt) return [];
  return [
    isQueued
      ? { label: t('recaps.queued'), color: 'warning' }
      : { label: t('recaps.sent'), color: 'success' },
  ];
}

/** Names the missed members, if `error` lists them. */
export function formatEmailFailure(t, error) {
  const { recipientCount, missedNames } = error?.details ?? {};
  if (!missedNames) return t('recaps.emailFailed');
  return t('recaps.emailMissed', { count: recipientCount, names: formatList(t, missedNames) });
}
