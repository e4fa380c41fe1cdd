import { StyleSheet, View } from 'react-native';
import { CORNER_RADII } from '../../utils/theme.js';
import MediaCollage from '../media/MediaCollage.js';
import MediaThumbnail from '../media/MediaThumbnail.js';

/** Crops a single photo to a collage's shape, so that a portrait leaves room for the story. */
export default function RecapCollage({ items, isRounded = false }) {
  if (items.length === 0) return null;

  return (
    <View aria-hidden style={isRounded && styles.rounded}>
      {items.length > 1 ? (
        <MediaCollage items={items} />
      ) : (
        <MediaThumbnail item={items[0]} style={styles.singleItem} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: CORNER_RADII.card, overflow: 'hidden' },
  singleItem: { aspectRatio: 3 / 2 },
});
