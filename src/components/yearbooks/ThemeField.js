import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { CONTROL_SIZES, CORNER_RADII, SPACING } from '../../utils/theme.js';
import { THEMES } from '../../utils/yearbookThemes.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Field from '../common/forms/Field.js';
import Icon from '../common/Icon.js';

export default function ThemeField({ value, onChange }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Field label={t('yearbook.theme')}>
      <View role="radiogroup" aria-label={t('yearbook.theme')} style={styles.options}>
        {Object.entries(THEMES).map(([name, { cover }]) => (
          <AppPressable
            key={name}
            role="radio"
            label={t(`yearbook.themes.${name}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[styles.option, hasLargeText && styles.halfWidth]}
          >
            <View style={[styles.swatch, { backgroundColor: cover }]}>
              {name === value && <Icon name="checkmark" color="onStrong" />}
            </View>
            <AppText variant="caption">{t(`yearbook.themes.${name}`)}</AppText>
          </AppPressable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, minWidth: 64, alignItems: 'center', gap: SPACING.xs },
  halfWidth: { flexBasis: '45%' },
  swatch: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: CONTROL_SIZES.minimum,
    borderRadius: CORNER_RADII.input,
  },
});
