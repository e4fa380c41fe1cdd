import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII } from '../../utils/theme.js';
import Icon from '../common/Icon.js';

/** The round check mark at `inset` points from the top right corner of a photo or a card. */
export default function SelectionMark({ isSelected, inset }) {
  const palette = usePalette();
  const colors = {
    backgroundColor: isSelected ? palette.accent : palette.scrim,
    borderColor: palette.onStrong,
  };

  return (
    <View style={[styles.mark, colors, { top: inset, right: inset }]}>
      {isSelected && <Icon name="checkmark" size={14} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CORNER_RADII.pill,
  },
});
