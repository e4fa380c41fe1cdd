import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';

export default function PageIndicator({ pageIndex, pageCount, style }) {
  const palette = usePalette();
  if (pageCount < 2) return null;

  return (
    <View style={[styles.indicator, { backgroundColor: palette.scrim }, style]}>
      <AppText
        variant="caption"
        weight="semiBold"
        color="onStrong"
      >{`${pageIndex + 1} / ${pageCount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: CORNER_RADII.pill },
});
