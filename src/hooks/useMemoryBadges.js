import { useTranslation } from 'react-i18next';
import { getPrivateBadge } from '../utils/formatters.js';
import { useSetting } from './useSettings.js';

/** Returns the `StatusPill` props that apply to `memory`. */
export function useMemoryBadges({
  kind,
  authorId,
  authorName,
  isPrivate,
  isConflictCopy,
  syncState,
}) {
  const { t } = useTranslation();
  const userId = useSetting('journalAccountId');
  const hasOtherAuthor = authorName && userId && authorId !== userId;

  return [
    kind === 'milestone' && { icon: 'star', label: t('memory.kinds.milestone') },
    hasOtherAuthor && { icon: 'person', label: t('memory.author', { name: authorName }) },
    isPrivate && getPrivateBadge(t),
    isConflictCopy && { icon: 'copy', color: 'warning', label: t('memory.conflictCopy') },
    syncState === 'pending' && { color: 'warning', label: t('memory.pending') },
    syncState === 'error' && { color: 'danger', label: t('memory.notSynced') },
  ].filter(Boolean);
}
