import { useMediaUri } from '../../hooks/useMediaFiles.js';
import Avatar from '../common/Avatar.js';

export default function ChildAvatar({ child, size }) {
  const uri = useMediaUri(child.media[0]?.thumbnailPath);
  return <Avatar name={child.name} uri={uri} size={size} />;
}
