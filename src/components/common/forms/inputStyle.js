import { CONTROL_SIZES, CORNER_RADII, SPACING } from '../../../utils/theme.js';

/** Returns the box of a text input, or of a control that looks like one. */
export function getInputStyle(palette, { hasError, isFocused }) {
  const validBorderColor = isFocused ? palette.accent : palette.outline;
  return {
    minHeight: CONTROL_SIZES.regular,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: CORNER_RADII.input,
    borderColor: hasError ? palette.danger : validBorderColor,
    backgroundColor: palette.surface,
  };
}
