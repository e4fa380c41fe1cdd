import { getLocalDate, parseLocalDateTime } from '@minnebo/domain/calendarDate.js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export default function DatePicker(props) {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <InlineCalendar {...props} />;
}

function InlineCalendar({ label, language, colorScheme, accentColor, onChange, ...dates }) {
  return (
    <DateTimePicker
      {...convertDates(dates)}
      mode="date"
      display="inline"
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
      accessibilityLabel={label}
      onValueChange={(_event, instant) => onChange(getLocalDate(instant))}
    />
  );
}

// The library's Android component resets the dialog's selection whenever a callback prop changes,
// so the dialog is opened once, through the imperative API.
function DateDialog({ onChange, onClose, ...dates }) {
  const confirmDate = useEffectEvent((instant) => {
    onChange(getLocalDate(instant));
    onClose();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...convertDates(dates),
      mode: 'date',
      onValueChange: (_event, instant) => confirmDate(instant),
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/** The native pickers compare instants, so the bounds cover their whole local day. */
function convertDates({ value, minimumDate, maximumDate }) {
  return {
    value: parseLocalDateTime(`${value}T12:00:00`),
    minimumDate: minimumDate ? parseLocalDateTime(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? parseLocalDateTime(`${maximumDate}T23:59:59`) : undefined,
  };
}
