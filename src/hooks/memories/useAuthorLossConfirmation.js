import { isMemoryShared } from '@minnebo/domain/records/memory.js';
import { useTranslation } from 'react-i18next';
import { getChild, getUserId, isAuthoredBy } from '../../services/common/access.js';
import { requireConfirmation } from '../../store/dialog.js';
import { useServiceContext } from '../common/useServiceContext.js';

const ICONS = { delete: 'trash-outline', hide: 'lock-closed-outline' };

/**
 * Returns `confirmAuthorLoss(memory)`, which asks before the `action` `delete` or `hide` takes a shared
 * memory from another author. It rejects with code `cancelled` if the user declines.
 */
export function useAuthorLossConfirmation(action) {
  const { t } = useTranslation();
  const context = useServiceContext();

  return async function confirmAuthorLoss(memory) {
    if (!isMemoryShared(memory) || isAuthoredBy(memory, await getUserId(context))) return;
    if (!(await getChild(context, memory.childId)).sharedCloud) return;
    const name = memory.authorName || t('authorLoss.unknownAuthor');
    await requireConfirmation({
      icon: ICONS[action],
      title: t(`authorLoss.${action}.title`),
      message: t(`authorLoss.${action}.message`, { name }),
      confirmLabel: t(`authorLoss.${action}.confirm`),
      isDestructive: true,
    });
  };
}
