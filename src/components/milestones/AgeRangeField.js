import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import ChipField from '../common/forms/ChipField.js';
import TextField from '../common/forms/TextField.js';

const AGE_UNITS = ['years', 'months'];
const AGE_FIELDS = ['ageFrom', 'ageTo'];

/** `getInputProps(field)` returns the value, error and change handler of a text field. */
export default function AgeRangeField({ ageUnit, onUnitChange, getInputProps }) {
  const { t } = useTranslation();

  return (
    <ChipField
      label={t('milestones.ageLabel')}
      hint={t('milestones.ageHint')}
      options={AGE_UNITS.map((value) => ({ value, label: t(`milestones.units.${value}`) }))}
      value={ageUnit}
      onChange={onUnitChange}
    >
      <View style={styles.row}>
        {AGE_FIELDS.map((field) => (
          <View key={field} style={styles.column}>
            <TextField
              label={t(`milestones.${field}`)}
              inputMode="decimal"
              {...getInputProps(field)}
            />
          </View>
        ))}
      </View>
    </ChipField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
  column: { flex: 1 },
});
