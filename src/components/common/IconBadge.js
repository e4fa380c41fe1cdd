import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, getTint } from '../../utils/theme.js';
import Icon from './Icon.js';

/** An icon on a tinted circle, or on a rounded square. */
export default function IconBadge({ icon, color = 'accent', size = 40, isSquare = false }) {
  const palette = usePalette();
  const borderRadius = isSquare ? CORNER_RADII.icon : CORNER_RADII.pill;

  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: getTint(palette[color]) },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
