import { useTranslation } from 'react-i18next';
import { useMergeableChildren } from '../../hooks/siblings/useChildMerge.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function ChildActions({ child }) {
  const { t } = useTranslation();
  const canMerge = useMergeableChildren(child).length > 0;
  if (!canMerge && !child.canDelete) return null;

  return (
    <ListSection>
      {canMerge && (
        <ListRow
          icon="git-merge-outline"
          title={t('merge.row')}
          href={`/child/merge?childId=${child.id}`}
        />
      )}
      {child.canDelete && (
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('child.deleteJournal', { name: child.name })}
          href={`/child/delete?childId=${child.id}`}
        />
      )}
    </ListSection>
  );
}
