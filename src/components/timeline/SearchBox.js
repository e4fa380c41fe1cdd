import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useActiveColorScheme, usePalette } from '../../hooks/common/usePalette.js';
import {
  CONTROL_SIZES,
  CORNER_RADII,
  MAX_FONT_SIZES,
  SPACING,
  TEXT_VARIANTS,
} from '../../utils/theme.js';
import IconButton from '../common/controls/IconButton.js';
import Icon from '../common/Icon.js';

export default function SearchBox({ value, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();

  return (
    <View style={[styles.box, { backgroundColor: palette.surface, borderColor: palette.outline }]}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        // The end of a selection remounts the box with its value, which must not open the keyboard.
        autoFocus={value === ''}
        role="searchbox"
        aria-label={t('timeline.search')}
        placeholder={t('timeline.search')}
        maxFontSizeMultiplier={MAX_FONT_SIZES.control / TEXT_VARIANTS.body.fontSize}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accent}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('timeline.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: CORNER_RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZES.minimum,
    paddingHorizontal: SPACING.sm,
    fontSize: TEXT_VARIANTS.body.fontSize,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
