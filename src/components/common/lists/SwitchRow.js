import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII } from '../../../utils/theme.js';
import AppPressable from '../controls/AppPressable.js';
import RowContent from './RowContent.js';

/** The whole row is the switch. Takes the props of `RowContent`. */
export default function SwitchRow({ value, disabled, onChange, ...content }) {
  const palette = usePalette();

  return (
    <AppPressable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            { backgroundColor: value ? palette.accent : palette.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.onStrong }]} />
        </View>
      </RowContent>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: CORNER_RADII.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: CORNER_RADII.pill },
});
