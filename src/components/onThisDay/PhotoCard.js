import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import MediaThumbnail from '../media/MediaThumbnail.js';

const CARD_HEIGHT = 220;
// CARD_HEIGHT would push the list off the screen of a small phone.
const MAX_WINDOW_HEIGHT_FRACTION = 0.32;

/** Takes the props of `GradientCard`, and has the thumbnail of `item` as its background. */
export default function PhotoCard({ item, overline, title, subtitle, onPress }) {
  const palette = usePalette();
  const minHeight = Math.min(
    CARD_HEIGHT,
    useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  return (
    <AppPressable
      label={[overline, title, subtitle].join(', ')}
      onPress={() => onPress()}
      style={[styles.card, { minHeight }]}
    >
      <MediaThumbnail item={item} hasPlayBadge={false} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={['rgba(0,0,0,0)', palette.scrim]}
        locations={[0, 0.4]}
        style={styles.caption}
      >
        <AppText variant="overline" color="onStrong">
          {overline}
        </AppText>
        <AppText variant="title" color="onStrong">
          {title}
        </AppText>
      </LinearGradient>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    borderRadius: CORNER_RADII.sheet,
    overflow: 'hidden',
  },
  caption: { paddingTop: SPACING.xxl, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
});
