import { lacksRequiredMedia } from '@minnebo/domain/memory.js';
import { useTranslation } from 'react-i18next';
import { formatAuthor, getPrivateBadge } from '../../utils/formatters.js';
import { getHidingBadge } from '../../utils/syncFormatters.js';
import { useHidingState } from '../family/useHidings.js';
import { useSetting } from '../settings/useSettings.js';

/** Returns the `StatusPill` props that apply to `memory`. */
export function useMemoryBadges(memory) {
  const { t } = useTranslation();
  const userId = useSetting('journalAccountId');
  const hidingState = useHidingState(memory);
  const { kind, authorId, isPrivate, isConflictCopy, copyReason, syncState } = memory;
  const authorLabel = userId && authorId !== userId && formatAuthor(t, memory);

  return [
    kind === 'milestone' && { icon: 'star', label: t('memory.kinds.milestone') },
    authorLabel && { icon: 'person', label: authorLabel },
    hidingState ? getHidingBadge(t, hidingState) : isPrivate && getPrivateBadge(t),
    isConflictCopy && {
      icon: 'copy',
      color: 'warning',
      label: t('memory.conflictCopy', { context: copyReason }),
    },
    lacksRequiredMedia(memory) && { icon: 'videocam', label: t('metered.videoOnItsWay') },
    syncState === 'pending' && { color: 'warning', label: t('memory.pending') },
    syncState === 'error' &&
      hidingState !== 'refused' && { color: 'danger', label: t('memory.notSynced') },
  ].filter(Boolean);
}
