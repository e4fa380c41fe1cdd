import { useThumbnailUri } from '../../hooks/media/useMediaFiles.js';
import Avatar from '../common/Avatar.js';

export default function ChildAvatar({ child, size }) {
  const uri = useThumbnailUri(child.media[0]);
  return <Avatar name={child.name} uri={uri} size={size} />;
}
