import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../hooks/common/usePalette.js';

/** Decorative: the control or text beside an icon carries its meaning. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
