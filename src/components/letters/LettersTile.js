import { useTranslation } from 'react-i18next';
import { useLetters, useUnreadLetters } from '../../hooks/letters/useLetters.js';
import CollectionTile from '../common/cards/CollectionTile.js';

export default function LettersTile({ child }) {
  const { t } = useTranslation();
  const letters = useLetters(child.id).data;
  const unreadCount = useUnreadLetters(child.id).length;
  // A former owner keeps their letters.
  if (!child.canManage && !letters?.length) return null;

  return (
    <CollectionTile
      icon={unreadCount > 0 ? 'mail-unread-outline' : 'mail-outline'}
      badge={unreadCount > 0 && t('letters.unreadCount', { count: unreadCount })}
      title={t('letters.title')}
      countText={letters && getCountText(t, letters)}
      needsPremium={child.plan !== 'premium' && letters?.length === 0}
      href="/letter"
    />
  );
}

function getCountText(t, letters) {
  // Shown before any unlockDate, while the old device with the recovery code may still exist.
  if (letters.some(({ hasKey }) => !hasKey)) return t('letters.codeNeeded');
  return t('letters.count', { count: letters.length });
}
