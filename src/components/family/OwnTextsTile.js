import { useTranslation } from 'react-i18next';
import { useOwnTexts } from '../../hooks/family/useOwnTexts.js';
import CollectionTile from '../common/cards/CollectionTile.js';

export default function OwnTextsTile({ child }) {
  const { t } = useTranslation();
  const count = useOwnTexts(child.id).data?.length;
  if (!count) return null;

  return (
    <CollectionTile
      icon="book-outline"
      title={t('ownTexts.title')}
      countText={t('ownTexts.count', { count })}
      href={`/own-texts?childId=${child.id}`}
    />
  );
}
