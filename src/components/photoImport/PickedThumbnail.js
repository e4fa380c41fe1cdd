import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { formatDuration } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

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
        <View style={[styles.duration, { backgroundColor: palette.scrim }]}>
          <Icon name="play" size={12} color="onStrong" />
          <AppText variant="small" weight="semiBold" color="onStrong" maxFontSizeMultiplier={1.3}>
            {formatDuration(asset.durationSec)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADII.input,
    overflow: 'hidden',
  },
  duration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs / 2,
  },
});
