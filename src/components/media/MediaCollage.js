import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import AppText from '../common/AppText.js';
import { getFrameAspectRatio } from './aspectRatio.js';
import MediaThumbnail from './MediaThumbnail.js';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 2;

/** Up to three of `items` (photos and videos) at full width, with "+n" for the rest. */
export default function MediaCollage({ items }) {
  const palette = usePalette();
  const [firstItem, ...sideItems] = items.slice(0, MAX_TILE_COUNT);
  const hiddenCount = items.length - MAX_TILE_COUNT;

  if (sideItems.length === 0) {
    return (
      <MediaThumbnail item={firstItem} style={{ aspectRatio: getFrameAspectRatio(firstItem) }} />
    );
  }
  return (
    <View style={styles.collage}>
      <MediaThumbnail item={firstItem} style={{ flex: sideItems.length }} />
      <View style={styles.column}>
        {sideItems.map((item) => (
          <MediaThumbnail
            key={item.id}
            item={item}
            hasPlayBadge={hiddenCount <= 0}
            style={styles.tile}
          />
        ))}
        {hiddenCount > 0 && (
          <View style={[styles.overflow, { backgroundColor: palette.scrim }]}>
            <AppText variant="title" color="onStrong">{`+${hiddenCount}`}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { aspectRatio: 3 / 2, flexDirection: 'row', gap: TILE_GAP },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1 },
  overflow: {
    position: 'absolute',
    top: '50%',
    right: 0,
    bottom: 0,
    left: 0,
    marginTop: TILE_GAP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
