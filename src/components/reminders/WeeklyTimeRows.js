import { addDays, parseLocalDateTime } from '@minnebo/domain/calendarDate.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import SelectRow from '../common/lists/SelectRow.js';

const REFERENCE_MONDAY = '2024-01-01';
const FIRST_HOUR = 6;

export default function WeeklyTimeRows({ settings, onChange }) {
  const { t } = useTranslation();
  const hourOptions = useMemo(() => listHourOptions(t), [t]);

  return (
    <>
      <SelectRow
        icon="calendar-outline"
        title={t('reminders.weekday')}
        options={listWeekdayOptions(t)}
        value={settings.weekdayIndex}
        onChange={(weekdayIndex) => onChange({ weekdayIndex })}
      />
      <SelectRow
        icon="time-outline"
        title={t('reminders.time')}
        options={hourOptions}
        value={settings.hour}
        onChange={(hour) => onChange({ hour })}
      />
    </>
  );
}

function listWeekdayOptions(t) {
  return Array.from({ length: 7 }, (_, weekdayIndex) => ({
    value: weekdayIndex,
    label: t('format.weekday', { date: addDays(REFERENCE_MONDAY, weekdayIndex) }),
  }));
}

function listHourOptions(t) {
  return Array.from({ length: 24 - FIRST_HOUR }, (_, index) => {
    const hour = FIRST_HOUR + index;
    const dateTime = `${REFERENCE_MONDAY}T${String(hour).padStart(2, '0')}:00:00`;
    return { value: hour, label: t('format.time', { timestamp: parseLocalDateTime(dateTime) }) };
  });
}
