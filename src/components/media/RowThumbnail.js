import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { CORNER_RADII } from '../../utils/theme.js';
import IconBadge from '../common/IconBadge.js';
import MediaThumbnail from './MediaThumbnail.js';

/** The square beside a row's text: the media `item`, or else `icon`. Large text takes its width. */
export default function RowThumbnail({ item, icon, size = 48 }) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return null;
  if (!item) return <IconBadge icon={icon} size={size} isSquare />;

  const style = { width: size, height: size, borderRadius: CORNER_RADII.icon };
  return <MediaThumbnail item={item} hasPlayBadge={false} style={style} />;
}
