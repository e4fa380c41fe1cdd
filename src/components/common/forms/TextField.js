import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useActiveColorScheme, usePalette } from '../../../hooks/common/usePalette.js';
import { MAX_FONT_SIZES, SPACING, TEXT_VARIANTS } from '../../../utils/theme.js';
import Field from './Field.js';
import { getInputStyle } from './inputStyle.js';

/** Takes the props of `TextInput`. Avoid `maxLength`, which silently cuts pasted text. */
export default function TextField({ label, hint, error, multiline = false, style, ...inputProps }) {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SIZES.content / TEXT_VARIANTS.body.fontSize}
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          getInputStyle(palette, { hasError: Boolean(error), isFocused }),
          styles.input,
          { color: palette.text },
          multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TEXT_VARIANTS.body.fontSize, fontFamily: TEXT_VARIANTS.body.fontFamily },
  multiline: { minHeight: 120, paddingTop: SPACING.lg, textAlignVertical: 'top' },
});
