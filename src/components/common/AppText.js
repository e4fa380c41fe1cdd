import { Text } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { FONT_FAMILIES, MAX_FONT_SIZES, TEXT_VARIANTS } from '../../utils/theme.js';

/** `variant`, `weight`, `color` and `maxSize` name tokens of the theme. */
export default function AppText({
  variant = 'body',
  weight,
  color = 'text',
  maxSize = 'content',
  align,
  style,
  ...props
}) {
  const palette = usePalette();
  const variantStyle = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZES[maxSize] / variantStyle.fontSize}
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
