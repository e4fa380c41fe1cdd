import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII } from '../../utils/theme.js';
import Icon from '../common/Icon.js';

export default function Seal({ icon, color, size }) {
  const palette = usePalette();

  return (
    <View style={[styles.seal, { width: size, height: size, backgroundColor: palette.highlight }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADII.pill },
});
