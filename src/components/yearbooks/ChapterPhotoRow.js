import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/controls/IconButton.js';
import StatusPill from '../common/status/StatusPill.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import PrivatePill from './PrivatePill.js';

export default function ChapterPhotoRow({ photo, index, isLast, isOutOfRange, onMove, onRemove }) {
  const { t } = useTranslation();
  const position = index + 1;

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <MediaThumbnail item={photo} style={styles.thumbnail} />
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted">
            {t('yearbook.book.day', { date: photo.memory.date })}
          </AppText>
          {photo.memory.isPrivate && <PrivatePill />}
          {isOutOfRange && <StatusPill color="warning" label={t('yearbook.otherMonth')} />}
        </View>
      </View>
      <IconButton
        icon="arrow-up"
        variant="plain"
        label={t('yearbook.moveUp', { position })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="plain"
        label={t('yearbook.moveDown', { position })}
        disabled={isLast}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon="close"
        variant="plain"
        label={t('yearbook.removePhoto', { position })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  thumbnail: { width: 56, height: 56, borderRadius: CORNER_RADII.icon },
  details: { gap: SPACING.xs },
});
