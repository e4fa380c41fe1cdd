import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from './AppPressable.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function Chip({ label, icon, isSelected, onPress }) {
  const palette = usePalette();
  const contentColor = isSelected ? 'background' : 'text';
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
      style={[styles.chip, icon && styles.chipWithIcon, colors]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant="small" weight="semiBold" color={contentColor}>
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
});
