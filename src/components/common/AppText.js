import { Text } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../utils/theme.js';

// Large system text grows until it reaches this size, so that a long word still fits on one line.
const MAX_SCALED_FONT_SIZE = 40;

/** `variant`, `weight` and `color` name tokens of the theme. */
export default function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...props
}) {
  const palette = usePalette();
  const variantStyle = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      style={[
        variantStyle,
        { color: palette[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  );
}
