import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDuplicatedChild } from '../../hooks/siblings/useChildMerge.js';
import Notice from '../common/status/Notice.js';

/** Appears when a sign-in or a restore has brought a second journal with one name and birth date. */
export default function MergeOffer() {
  const { t } = useTranslation();
  const child = useDuplicatedChild();
  if (!child) return null;

  return (
    <Notice
      icon="git-merge-outline"
      message={t('merge.offer', { name: child.name })}
      action={{
        label: t('merge.offerAction'),
        onPress: () => router.navigate(`/child/merge?childId=${child.id}`),
      }}
    />
  );
}
