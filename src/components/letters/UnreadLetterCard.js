import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import GradientCard from '../common/cards/GradientCard.js';
import { formatWritingAge } from './formatWritingAge.js';

/** Announces the child's unread `letters` on the Timeline, without showing their text. */
export default function UnreadLetterCard({ child, letters }) {
  const { t } = useTranslation();
  const onlyLetter = letters.length === 1 ? letters[0] : null;

  return (
    <GradientCard
      icon="mail-unread-outline"
      overline={t('letters.announcementOverline')}
      title={t('letters.announcement', { name: child.name, count: letters.length })}
      subtitle={onlyLetter && formatWritingAge(t, child, getLocalDate(onlyLetter.createdAt))}
      onPress={() => router.navigate(onlyLetter ? `/letter/${onlyLetter.id}` : '/letter')}
    />
  );
}
