import { useState } from 'react';
import { useToday } from '../../hooks/common/useToday.js';
import Button from '../common/controls/Button.js';
import DateField from '../common/forms/DateField.js';

/** Asks for a date from `birthDate` to today. */
export default function MemoryDateForm({ label, submitLabel, birthDate, initialDate, onSubmit }) {
  const today = useToday();
  const [date, setDate] = useState(initialDate ?? null);

  return (
    <>
      <DateField
        label={label}
        value={date}
        minimumDate={birthDate}
        maximumDate={today}
        onChange={setDate}
      />
      <Button label={submitLabel} disabled={date === null} onPress={() => onSubmit(date)} />
    </>
  );
}
