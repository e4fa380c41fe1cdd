import { isLetterUnread } from '@minnebo/domain/letters/letter.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Card from '../common/cards/Card.js';
import ListRow from '../common/lists/ListRow.js';
import { formatTimeRemaining } from './formatTimeRemaining.js';

export default function LetterRow({ letter, childName, today }) {
  const { t } = useTranslation();
  const { id, status, title, unlockDate } = letter;

  function getContent() {
    if (status === 'locked') {
      return {
        icon: 'lock-closed-outline',
        title: t('letters.opensOn', { date: unlockDate }),
        subtitle: `${t('letters.locked')} · ${formatTimeRemaining(t, today, unlockDate)}`,
      };
    }
    const subtitle = t('letters.openedOn', { date: unlockDate });
    if (status === 'open') {
      const rowTitle = title || t('letters.untitled', { name: childName });
      if (isLetterUnread(letter)) {
        return { icon: 'mail-unread-outline', title: rowTitle, subtitle: t('letters.unread') };
      }
      return { icon: 'mail-open-outline', color: 'success', title: rowTitle, subtitle };
    }
    return { icon: 'alert-outline', color: 'warning', title: t(`letters.${status}`), subtitle };
  }

  return (
    <Card>
      <ListRow {...getContent()} onPress={() => router.navigate(`/letter/${id}`)} />
    </Card>
  );
}
