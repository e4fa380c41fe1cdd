import { useTranslation } from 'react-i18next';
import { useRecordedMilestoneCount } from '../../hooks/useMilestones.js';
import CollectionTile from '../common/cards/CollectionTile.js';

export default function MilestonesTile({ child }) {
  const { t } = useTranslation();
  const { data: count, isSuccess } = useRecordedMilestoneCount(child.id);

  return (
    <CollectionTile
      icon="star-outline"
      title={t('milestones.title')}
      countText={isSuccess ? t('milestones.recordedCount', { count }) : undefined}
      href="/milestone"
    />
  );
}
