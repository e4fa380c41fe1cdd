import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatDuration } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import MediaBadge from '../media/MediaBadge.js';

export const THUMBNAIL_SIZE = 76;

/** A photo's `uri` is a full-size original, so it is decoded at the size of the view. */
export default function PickedThumbnail({ asset, style }) {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.surfaceMuted }, style]}>
      <Image
        alt=""
        source={{ uri: (asset.thumbnail ?? asset).uri }}
        cachePolicy="memory"
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
      />
      {asset.type === 'video' && (
        <MediaBadge isCompact icon="play" text={formatDuration(asset.durationSec)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
    borderRadius: CORNER_RADII.input,
    overflow: 'hidden',
  },
});
