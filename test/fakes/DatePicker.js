import { TextInput } from 'react-native';

/** Changing its text picks that date. Like the system pickers, it offers none outside the bounds. */
export default function DatePicker({ value, minimumDate, maximumDate, onChange, onClose }) {
  function pickDate(date) {
    if (date < (minimumDate ?? date) || date > (maximumDate ?? date)) {
      throw new Error(`date ${date} is outside the range ${minimumDate} to ${maximumDate}`);
    }
    onChange(date);
    onClose();
  }

  return <TextInput testID="date-picker" value={value} onChangeText={pickDate} />;
}
