import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import IconBadge from '../common/IconBadge.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import { KIND_ICONS } from './kindIcons.js';

const THUMBNAIL_SIZE = 56;

/** Identifies `memory` by its thumbnail, label and date. `childName` is optional. */
export default function MemorySummary({ memory, childName }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [item] = filterVisualMedia(memory.media);

  return (
    <View style={[styles.summary, !hasLargeText && styles.row]}>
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
          {[childName, t('format.shortDate', { date: memory.date })].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: CORNER_RADII.icon },
  text: { flexShrink: 1 },
});
