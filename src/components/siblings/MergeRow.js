import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMergeableChildren } from '../../hooks/useChildMerge.js';
import ListRow from '../common/ListRow.js';

export default function MergeRow({ child }) {
  const { t } = useTranslation();
  if (useMergeableChildren(child).length === 0) return null;

  return (
    <ListRow
      icon="git-merge-outline"
      title={t('merge.row')}
      onPress={() => router.navigate(`/child/merge?childId=${child.id}`)}
    />
  );
}
