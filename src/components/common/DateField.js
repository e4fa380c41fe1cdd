import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useJournal } from '../../hooks/useJournal.js';
import { useActiveColorScheme, usePalette } from '../../hooks/usePalette.js';
import { SPACING } from '../../utils/theme.js';
import AppPressable from './AppPressable.js';
import AppText from './AppText.js';
import Field from './Field.js';
import Icon from './Icon.js';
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
  const { t, i18n } = useTranslation();
  const { DatePicker } = useJournal();
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const [isOpen, setIsOpen] = useState(false);
  const isValueProposedRef = useRef(false);
  const valueText = value ? t('format.date', { date: value }) : t('common.chooseDate');

  function togglePicker() {
    Keyboard.dismiss();
    // The iOS calendar reports no change for the day that it opens on, so the field takes that day.
    isValueProposedRef.current = !value;
    if (!value) onChange(maximumDate ?? minimumDate);
    setIsOpen(!isOpen);
  }

  function pickDate(date) {
    isValueProposedRef.current = false;
    onChange(date);
  }

  // Cancelling Android's dialog leaves an empty field empty.
  function closePicker() {
    if (isValueProposedRef.current) onChange(null);
    setIsOpen(false);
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
      {isOpen && value && (
        <DatePicker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          label={label}
          language={i18n.language}
          colorScheme={colorScheme}
          accentColor={palette.accent}
          onChange={pickDate}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1 },
});
