import MediaBadge from './MediaBadge.js';

export default function PageIndicator({ pageIndex, pageCount, style }) {
  if (pageCount < 2) return null;
  return <MediaBadge text={`${pageIndex + 1} / ${pageCount}`} style={style} />;
}
