import { useTranslation } from 'react-i18next';
import { useYearbookCount } from '../../hooks/useYearbooks.js';
import CollectionTile from '../common/cards/CollectionTile.js';

export default function YearbooksTile({ child }) {
  const { t } = useTranslation();
  const { data: count } = useYearbookCount(child.id);

  return (
    <CollectionTile
      icon="book-outline"
      title={t('yearbook.listTitle')}
      countText={count === undefined ? undefined : t('yearbook.count', { count })}
      needsPremium={child.plan !== 'premium' && count === 0}
      href="/yearbook"
    />
  );
}
