import { filterMediaByType, filterVisualMedia } from '@minnebo/domain/media/media.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showDialog } from '../../store/dialog.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import IconButton from '../common/controls/IconButton.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import MediaViewer from '../media/MediaViewer.js';
import VoicePlayer from '../media/VoicePlayer.js';

export default function DraftMediaList({ media, onRemove }) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState(null);
  const visualMedia = filterVisualMedia(media);
  const isSingle = visualMedia.length === 1;

  // A file that the app captured is not in the photo library, so the draft has the only copy.
  async function confirmRemoval({ id, type }) {
    const isConfirmed = await showDialog({
      icon: 'trash-outline',
      title: t('composer.removeTitle', { context: type }),
      message: t('composer.removeMessage'),
      confirmLabel: t('composer.removeConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove(id);
  }

  function renderRemoveButton(item, props) {
    return (
      <IconButton
        icon="close"
        label={t('composer.remove', { context: item.type })}
        onPress={() => confirmRemoval(item)}
        {...props}
      />
    );
  }

  return (
    <>
      {visualMedia.length > 0 && (
        <View style={styles.grid}>
          {visualMedia.map((item, index) => (
            <View key={item.id} style={[styles.tile, isSingle && styles.singleTile]}>
              <AppPressable
                label={t('media.open', {
                  context: item.type,
                  number: index + 1,
                  total: visualMedia.length,
                })}
                onPress={() => setViewerIndex(index)}
              >
                <MediaThumbnail
                  item={item}
                  style={[styles.thumbnail, isSingle && styles.singleThumbnail]}
                />
              </AppPressable>
              {renderRemoveButton(item, { variant: 'overlay', style: styles.removeButton })}
            </View>
          ))}
        </View>
      )}
      {filterMediaByType(media, 'audio').map((item) => (
        <VoicePlayer key={item.id} item={item}>
          {renderRemoveButton(item)}
        </VoicePlayer>
      ))}
      {viewerIndex !== null && (
        <MediaViewer
          items={visualMedia}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  tile: { width: '50%', padding: SPACING.xs },
  singleTile: { width: '100%' },
  thumbnail: { aspectRatio: 4 / 3, borderRadius: CORNER_RADII.tile },
  // Leaves room for the title and the story on the first screen.
  singleThumbnail: { aspectRatio: 16 / 9 },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
