import { StyleSheet } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import AppPressable from './AppPressable.js';

/** With `isSegment`, the icon is above the label, so that six fit in a row of 288 points. */
export default function Chip({ label, icon, isSelected, isSegment = false, style, onPress }) {
  const palette = usePalette();
  const contentColor = isSelected ? 'background' : 'text';
  const shapeStyle = isSegment ? styles.segment : [styles.chip, icon && styles.chipWithIcon];
  const colors = {
    backgroundColor: isSelected ? palette.text : palette.surface,
    borderColor: palette.divider,
  };

  return (
    <AppPressable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[shapeStyle, colors, style]}
    >
      {icon && <Icon name={icon} size={isSegment ? 18 : 16} color={contentColor} />}
      <AppText
        variant={isSegment ? 'caption' : 'small'}
        weight="semiBold"
        color={contentColor}
        maxSize="control"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.pill,
    borderWidth: 1,
  },
  chipWithIcon: { paddingHorizontal: SPACING.md },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 7,
    borderRadius: CORNER_RADII.input,
  },
});
