import { View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { getTint } from '../../utils/theme.js';
import Icon from '../common/Icon.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import { COVER_RADIUS, getCircleStyle } from './geometry.js';
import { getYearIcon } from './yearIcons.js';

/** The round picture inside a year's arc. A year without photos gets an icon for its age. */
export default function YearCover({ year, arc, scale }) {
  const palette = usePalette();
  const circleStyle = getCircleStyle({ x: arc.centerX, y: arc.radiusY }, COVER_RADIUS, scale);
  if (year.cover) {
    return <MediaThumbnail item={year.cover} hasPlayBadge={false} style={circleStyle} />;
  }

  return (
    <View style={[circleStyle, { backgroundColor: getTint(palette.accent) }]}>
      <Icon name={getYearIcon(year.ageInYears)} size={44 * scale} color="accent" />
    </View>
  );
}
