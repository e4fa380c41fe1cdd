import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import { THEMES } from '../../utils/yearbookThemes.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import { getAspectRatio } from '../media/aspectRatio.js';
import MediaThumbnail from '../media/MediaThumbnail.js';

const PAPER_ASPECT_RATIO = 0.74;
const MAX_SMALL_COVER_WIDTH = 160;

/** A preview of the printed cover, `width` points wide. `titleProps` go to the title's text. */
export default function BookCover({ title, photo, theme, width, ...titleProps }) {
  const palette = usePalette();
  const size = { width, minHeight: width / PAPER_ASPECT_RATIO };

  return (
    <View style={[styles.cover, size, { backgroundColor: THEMES[theme].cover }]}>
      <View style={[styles.spine, { backgroundColor: palette.onStrongFaint }]} />
      {photo ? (
        <MediaThumbnail
          item={photo}
          style={[styles.photo, fitPhoto(photo, 0.76 * width), { borderColor: palette.onStrong }]}
        />
      ) : (
        <Icon name="leaf-outline" size={width / 3} color="highlight" />
      )}
      <AppText
        variant={width > MAX_SMALL_COVER_WIDTH ? 'body' : 'small'}
        weight="semiBold"
        color="onStrong"
        align="center"
        allowFontScaling={false}
        {...titleProps}
      >
        {title}
      </AppText>
    </View>
  );
}

function fitPhoto(photo, maxDimension) {
  const aspectRatio = getAspectRatio(photo);
  return { aspectRatio, width: maxDimension * Math.min(1, aspectRatio) };
}

const styles = StyleSheet.create({
  cover: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: SPACING.xs,
    borderTopRightRadius: CORNER_RADII.icon,
    borderBottomRightRadius: CORNER_RADII.icon,
  },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 6, width: 2 },
  photo: { borderWidth: 3 },
});
