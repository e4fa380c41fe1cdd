import { ADULT_AGE_YEARS, getAgeInYears, getBirthday } from '@minnebo/domain/age.js';
import { addDays } from '@minnebo/domain/calendarDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/common/useToday.js';
import { formatAge } from '../../utils/formatters.js';
import { SPACING } from '../../utils/theme.js';
import ChipGroup from '../common/controls/ChipGroup.js';
import DateField from '../common/forms/DateField.js';

export default function UnlockDateField({ child: { name, birthDate }, value, error, onChange }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <View style={styles.field}>
      <DateField
        label={t('letters.unlockDate')}
        hint={value && t('letters.unlockDateHint', { name, age: formatAge(t, birthDate, value) })}
        error={error}
        value={value}
        minimumDate={addDays(today, 1)}
        onChange={onChange}
      />
      <ChipGroup
        label={t('letters.shortcuts')}
        options={listShortcuts(t, birthDate, today)}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

/** Returns the next birthday, and the 18th unless it has passed. */
function listShortcuts(t, birthDate, today) {
  const nextAge = getAgeInYears(birthDate, today) + 1;
  const ages = nextAge < ADULT_AGE_YEARS ? [nextAge, ADULT_AGE_YEARS] : [nextAge];
  return ages.map((age) => ({
    value: getBirthday(birthDate, age),
    label: t(age === ADULT_AGE_YEARS ? 'letters.adultBirthday' : 'letters.nextBirthday'),
  }));
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
