const INPUT_STYLE = { padding: 12, fontSize: 16, border: '1px solid gray', borderRadius: 12 };

export default function DatePicker(props) {
  const { value, minimumDate, maximumDate, label, colorScheme, onChange } = props;

  function handleChange({ target }) {
    if (target.validity.valid) onChange(target.value);
  }

  // Uncontrolled, because a date is invalid while it is being typed.
  return (
    <input
      type="date"
      required
      data-testid="date-picker"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ ...INPUT_STYLE, colorScheme }}
      onChange={handleChange}
    />
  );
}
