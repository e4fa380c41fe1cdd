import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, getTint } from '../../utils/theme.js';
import AppText from './AppText.js';

/** Shows the photo at `uri`, or the initial of `name`. */
export default function Avatar({ name, uri, size = 40 }) {
  const palette = usePalette();
  const [initial = ''] = name.trim().toUpperCase();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getTint(palette.accent) },
      ]}
    >
      {uri ? (
        <Image alt="" source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <AppText variant="heading" weight="bold" color="accent" allowFontScaling={false}>
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
    overflow: 'hidden',
  },
});
