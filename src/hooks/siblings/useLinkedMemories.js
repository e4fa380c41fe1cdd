import { useTranslation } from 'react-i18next';
import { getChild } from '../../services/common/access.js';
import { listLinkedChildren } from '../../services/siblings/links.js';
import { requireDeletionConfirmation } from '../../store/dialog.js';
import { formatChildNames } from '../../utils/formatters.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';

/** Returns the other children that an edit of `memory` changes, each with its `isMemoryShared`. */
export function useLinkedChildren(memory) {
  const { data: children = [] } = useLocalQuery(
    ['linkedChildren', memory.id, memory.linkId],
    (context) => listLinkedChildren(context, memory),
    { tables: ['memories', 'children'], enabled: Boolean(memory.linkId) },
  );
  return children;
}

/** Returns `confirmLinkedDeletion(memory)`, which rejects with code `cancelled` if the user declines. */
export function useLinkedDeletionConfirmation() {
  const { t } = useTranslation();
  const context = useServiceContext();

  return async function confirmLinkedDeletion(memory) {
    const linkedChildren = await listLinkedChildren(context, memory);
    if (linkedChildren.length === 0) return;
    const children = [await getChild(context, memory.childId), ...linkedChildren];
    await requireDeletionConfirmation({
      title: t('siblings.deleteTitle', { names: formatChildNames(t, children) }),
      message: t('siblings.deleteMessage'),
      confirmLabel: t('siblings.deleteConfirm'),
    });
  };
}
