import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useThumbnailUri } from '../../hooks/media/useMediaFiles.js';
import { formatDuration } from '../../utils/formatters.js';
import Icon from '../common/Icon.js';
import MediaBadge from './MediaBadge.js';

/** The thumbnail of a photo or video, sized by `style`. It is an icon until the file is downloaded. */
export default function MediaThumbnail({
  item,
  contentFit = 'cover',
  hasPlayBadge = true,
  isDecodedAtViewSize = false,
  style,
}) {
  const palette = usePalette();
  const uri = useThumbnailUri(item);

  return (
    <View style={[styles.frame, { backgroundColor: palette.surfaceMuted }, style]}>
      {uri ? (
        // A disk cache would keep a copy after the file is deleted.
        <Image
          alt=""
          source={{ uri }}
          cachePolicy="memory"
          contentFit={contentFit}
          // Android always decodes at the view's size. By default, iOS decodes the whole file.
          enforceEarlyResizing={isDecodedAtViewSize}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="cloud-download-outline" size={24} color="textMuted" />
      )}
      {item.type === 'video' && hasPlayBadge && (
        <MediaBadge icon="play" text={formatDuration(item.durationSec)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
