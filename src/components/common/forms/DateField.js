import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import AppPressable from '../controls/AppPressable.js';
import Button from '../controls/Button.js';
import Icon from '../Icon.js';
import AppDatePicker from './AppDatePicker.js';
import Field from './Field.js';
import { getInputStyle } from './inputStyle.js';

/** `value` is a calendar date or null. At least one of the bounds is required. */
export default function DateField({
  label,
  hint,
  error,
  value,
  minimumDate,
  maximumDate,
  onChange,
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? t('format.date', { date: value }) : t('common.chooseDate');
  const pickerDate = value ?? maximumDate ?? minimumDate;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error} isExpanded={isOpen}>
      <AppPressable
        label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[
          getInputStyle(palette, { hasError: Boolean(error), isFocused: isOpen }),
          styles.button,
        ]}
      >
        <Icon name="calendar-outline" color="accent" />
        <AppText color={value ? 'text' : 'textMuted'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </AppPressable>
      {isOpen && (
        <AppDatePicker
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          label={label}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {/* The iOS calendar reports no change for the day that it opens on. */}
      {isOpen && !value && (
        <Button
          variant="secondary"
          isCompact
          label={t('common.useDate', { date: pickerDate })}
          onPress={() => onChange(pickerDate)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1 },
});
