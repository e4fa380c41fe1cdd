import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLinkedChildren } from '../../hooks/siblings/useLinkedMemories.js';
import { useSiblingOptions } from '../../hooks/siblings/useSiblings.js';
import { formatChildNames } from '../../utils/formatters.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

/** Offers the author to add or move `memory` to another child, and names those that have it. */
export default function SiblingRow({ memory }) {
  const { t } = useTranslation();
  const linkedChildren = useLinkedChildren(memory);
  const hasSibling = useSiblingOptions(memory.childId).length > 0;
  if (!memory.isTransferable || !hasSibling) return null;

  return (
    <ListSection>
      <ListRow
        icon="swap-horizontal"
        title={t('siblings.transferRow')}
        subtitle={
          linkedChildren.length > 0 &&
          t('siblings.alsoSavedFor', { names: formatChildNames(t, linkedChildren) })
        }
        onPress={() => router.navigate(`/memory/transfer?memoryId=${memory.id}`)}
      />
    </ListSection>
  );
}
