import { StyleSheet, View } from 'react-native';
import { getAspectRatio } from './aspectRatio.js';
import MediaThumbnail from './MediaThumbnail.js';

/**
 * The centre of a thumbnail, decoded at the size of the square. iOS fits the decoded image inside
 * its view, so the view has the item's proportions and the square crops it.
 */
export default function SquareThumbnail({ item, style }) {
  const aspectRatio = getAspectRatio(item);
  const [width, height] = [Math.max(aspectRatio, 1), Math.max(1 / aspectRatio, 1)];
  const imageFrame = {
    position: 'absolute',
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    left: `${(1 - width) * 50}%`,
    top: `${(1 - height) * 50}%`,
  };

  return (
    <View style={[styles.square, style]}>
      <MediaThumbnail item={item} hasPlayBadge={false} isDecodedAtViewSize style={imageFrame} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { aspectRatio: 1, overflow: 'hidden' } });
