import { formatChildNames } from './formatters.js';

export const BULK_ACTION_ICONS = {
  share: 'people-outline',
  hide: 'lock-closed-outline',
  changeDate: 'calendar-outline',
  move: 'swap-horizontal',
  delete: 'trash-outline',
};

/** Returns the dialog for a `previewBulkChange` result that affects other people or children, or null. */
export function getBulkConfirmation(t, action, { changedCount, authorLossCount, linkedChildren }) {
  const warnings = [
    action === 'share' && changedCount > 0 && t('selection.share.warning', { count: changedCount }),
    authorLossCount > 0 && t('selection.authorLoss', { count: authorLossCount }),
    linkedChildren.length > 0 &&
      t('selection.linked', { names: formatChildNames(t, linkedChildren) }),
  ].filter(Boolean);
  if (warnings.length === 0) return null;

  return {
    icon: BULK_ACTION_ICONS[action],
    title: t(`selection.${action}.question`, { count: changedCount }),
    message: warnings.join(' '),
    confirmLabel: t(`selection.${action}.confirm`),
    isDestructive: action === 'delete' || authorLossCount > 0,
  };
}

export function describeBulkResult(t, { action, memoryIds, child }, result) {
  const { changedCount: count, isStillShared } = result;
  const unchangedCount = memoryIds.length - count;
  const sentences = [
    count > 0 && t(`selection.${action}.done`, { count, name: child?.name }),
    isStillShared && t('selection.stillShared', { count }),
    unchangedCount > 0 && t(`selection.${action}.unchanged`, { count: unchangedCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}
