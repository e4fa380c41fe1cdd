import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMemoryLabel } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import IconBadge from '../common/IconBadge.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import { KIND_ICONS } from '../memories/kindIcons.js';

const THUMBNAIL_SIZE = 56;

/** Shows which memory a comment belongs to. */
export default function MemorySummary({ memory }) {
  const { t } = useTranslation();
  const [item] = filterVisualMedia(memory.media);

  return (
    <View style={styles.row}>
      {item ? (
        <MediaThumbnail item={item} hasPlayBadge={false} style={styles.thumbnail} />
      ) : (
        <IconBadge icon={KIND_ICONS[memory.kind]} size={THUMBNAIL_SIZE} isSquare />
      )}
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={2}>
          {getMemoryLabel(t, memory)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('format.shortDate', { date: memory.date })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: CORNER_RADII.icon },
  text: { flex: 1 },
});
