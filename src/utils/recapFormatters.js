import { formatList } from './formatters.js';
import { getHidingBadge } from './syncFormatters.js';

export { formatRecapTitle } from '@minnebo/domain/i18n/formatters.js';

/** Returns for example "Week · 5 memories". */
export function formatPeriodAndCount(t, { period, memoryCount }) {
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
