import { filterVisualMedia } from '@minnebo/domain/media.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnThisDayMemories } from '../../hooks/useOnThisDay.js';
import { useToday } from '../../hooks/useToday.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import { CORNER_RADII } from '../../utils/theme.js';
import GradientCard from '../common/GradientCard.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import { formatElapsedTime } from './formatElapsedTime.js';

/** Features the newest memory with a picture. Renders nothing on a day without memories. */
export default function OnThisDayCard({ child }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: memories = [] } = useOnThisDayMemories(child, today);
  if (memories.length === 0) return null;

  const memory = memories.find(findPicture) ?? memories[0];
  const picture = findPicture(memory);
  return (
    <GradientCard
      icon="time-outline"
      accessory={
        picture && <MediaThumbnail item={picture} hasPlayBadge={false} style={styles.picture} />
      }
      overline={t('onThisDay.title')}
      title={formatElapsedTime(t, memory.date, today)}
      subtitle={t('onThisDay.summary', {
        label: getMemoryLabel(t, memory),
        count: memories.length - 1,
      })}
      onPress={() => router.navigate('/on-this-day')}
    />
  );
}

function findPicture({ media }) {
  return filterVisualMedia(media).find((item) => item.thumbnailPath);
}

const styles = StyleSheet.create({
  picture: { width: '33%', maxWidth: 120, aspectRatio: 1, borderRadius: CORNER_RADII.tile },
});
