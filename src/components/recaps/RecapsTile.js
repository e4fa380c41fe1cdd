import { useTranslation } from 'react-i18next';
import { useRecapCount } from '../../hooks/recaps/useRecaps.js';
import CollectionTile from '../common/cards/CollectionTile.js';

export default function RecapsTile({ child }) {
  const { t } = useTranslation();
  const count = useRecapCount(child.id);

  return (
    <CollectionTile
      icon="sparkles-outline"
      title={t('recaps.title')}
      countText={count === undefined ? undefined : t('recaps.count', { count })}
      needsPremium={child.canManage && child.plan !== 'premium' && count === 0}
      href="/recap"
    />
  );
}
