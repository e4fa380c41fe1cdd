import { StyleSheet } from 'react-native';
import MediaCollage from '../media/MediaCollage.js';
import MediaThumbnail from '../media/MediaThumbnail.js';

/** Crops a single photo to a collage's shape, so that a portrait does not push the story away. */
export default function RecapCollage({ items }) {
  if (items.length > 1) return <MediaCollage items={items} />;
  return <MediaThumbnail item={items[0]} style={styles.singleItem} />;
}

const styles = StyleSheet.create({ singleItem: { aspectRatio: 3 / 2 } });
