import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import StatusPill from '../common/status/StatusPill.js';
import RowThumbnail from '../media/RowThumbnail.js';
import PrivatePill from './PrivatePill.js';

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
      onPress={() => router.navigate(`/yearbook/chapter?id=${yearbookId}&month=${month}`)}
      style={styles.row}
    >
      <RowThumbnail item={photos[0]} icon="leaf-outline" size={72} />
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
