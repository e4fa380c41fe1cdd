import { StyleSheet } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SIZES, SPACING, TEXT_VARIANTS } from '../../utils/theme.js';
import TextField from '../common/forms/TextField.js';

/** The input for an emailed code. Takes the props of `TextField`. */
export default function CodeField(props) {
  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={MAX_FONT_SIZES.content / TEXT_VARIANTS.title.fontSize}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontFamily: FONT_FAMILIES.semiBold,
    letterSpacing: SPACING.xs,
    textAlign: 'center',
  },
});
