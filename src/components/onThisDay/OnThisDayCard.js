import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import GradientCard from '../common/cards/GradientCard.js';
import { formatElapsedTime } from './formatElapsedTime.js';
import PhotoCard from './PhotoCard.js';

/** Shows the newest of `memories` that has a thumbnail. */
export default function OnThisDayCard({ memories }) {
  const { t } = useTranslation();
  const today = useToday();
  const memory = memories.find(findThumbnailItem) ?? memories[0];
  const item = findThumbnailItem(memory);
  const cardProps = {
    overline: t('onThisDay.title'),
    title: formatElapsedTime(t, memory.date, today),
    subtitle: t('onThisDay.summary', {
      label: getMemoryLabel(t, memory),
      count: memories.length - 1,
    }),
    onPress: () => router.navigate('/on-this-day'),
  };

  if (item) return <PhotoCard item={item} {...cardProps} />;
  return <GradientCard icon="time-outline" {...cardProps} />;
}

function findThumbnailItem({ media }) {
  return filterVisualMedia(media).find((item) => item.thumbnailKey);
}
