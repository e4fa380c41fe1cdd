import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { CORNER_RADII } from '../../utils/theme.js';

export const THUMBNAIL_SIZE = 76;

/** `asset` is a full-size original, so it is decoded at the size of the view. */
export default function PickedThumbnail({ asset: { uri }, style }) {
  const palette = usePalette();
  return (
    <Image
      alt=""
      source={{ uri }}
      cachePolicy="memory"
      enforceEarlyResizing
      style={[styles.image, { backgroundColor: palette.surfaceMuted }, style]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: CORNER_RADII.input },
});
