import { useTranslation } from 'react-i18next';
import { formatChildNames } from '../../utils/formatters.js';
import FooterWarning from '../common/status/FooterWarning.js';

/** Names the `linkedChildren` that saving `draft` changes, and warns if a private memory is shared there. */
export default function LinkedEditWarning({ draft: { memory, initialMemory }, linkedChildren }) {
  const { t } = useTranslation();
  if (linkedChildren.length === 0) return null;
  const sharedChildren = linkedChildren.filter((child) => child.isMemoryShared);
  const isSeenElsewhere = memory.isPrivate && initialMemory.isPrivate && sharedChildren.length > 0;
  const sentences = [
    t('siblings.editChanges', { names: formatChildNames(t, linkedChildren) }),
    isSeenElsewhere && t('siblings.editIsShared', { names: formatChildNames(t, sharedChildren) }),
  ];

  return (
    <FooterWarning
      icon={isSeenElsewhere ? 'warning-outline' : 'link-outline'}
      color={isSeenElsewhere ? 'warning' : 'accent'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
