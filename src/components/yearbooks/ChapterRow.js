import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import IconBadge from '../common/IconBadge.js';
import StatusPill from '../common/status/StatusPill.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import PrivatePill from './PrivatePill.js';

const PICTURE_SIZE = 72;

export default function ChapterRow({ yearbookId, chapter }) {
  const { t } = useTranslation();
  const { month, title, text, photos, isPrivate, outOfRangePhotoCount } = chapter;
  const chapterLabel = t('yearbook.book.chapter', { month });
  const photoCountText = photos.length > 0 && t('yearbook.photoCount', { count: photos.length });
  const outOfRangeText =
    outOfRangePhotoCount > 0 && t('yearbook.otherMonthCount', { count: outOfRangePhotoCount });

  return (
    <AppPressable
      label={[chapterLabel, title, photoCountText, outOfRangeText, isPrivate && t('memory.private')]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        router.navigate({ pathname: '/yearbook/chapter', params: { id: yearbookId, month } })
      }
      style={styles.row}
    >
      {photos.length > 0 ? (
        <MediaThumbnail item={photos[0]} style={styles.picture} />
      ) : (
        <IconBadge icon="leaf-outline" size={PICTURE_SIZE} isSquare />
      )}
      <View style={styles.text}>
        <AppText variant="caption" weight="semiBold" color="accent">
          {[chapterLabel, photoCountText].filter(Boolean).join(' · ')}
        </AppText>
        <AppText weight="semiBold">{title}</AppText>
        <AppText variant="small" color="textMuted" numberOfLines={2}>
          {text.replace(/\n+/g, '\n')}
        </AppText>
        {outOfRangeText && <StatusPill color="warning" label={outOfRangeText} />}
        {isPrivate && <PrivatePill />}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: CORNER_RADII.icon },
  text: { flex: 1, gap: 2 },
});
