import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import Button from '../common/controls/Button.js';
import DateField from '../common/forms/DateField.js';

export default function DateChangeForm({ child, selectedCount, onSubmit }) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(null);

  return (
    <>
      <DateField
        label={t('selection.changeDate.field')}
        value={date}
        minimumDate={child.birthDate}
        maximumDate={today}
        onChange={setDate}
      />
      <Button
        label={t('selection.changeDate.submit', { count: selectedCount })}
        disabled={date === null}
        onPress={() => onSubmit(date)}
      />
    </>
  );
}
