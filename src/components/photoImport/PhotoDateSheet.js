import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import Button from '../common/controls/Button.js';
import DateField from '../common/forms/DateField.js';
import BottomSheet from '../common/overlays/BottomSheet.js';

/** Asks for one date for all of `photos`. It opens when it mounts. */
export default function PhotoDateSheet({ photos, birthDate, onSubmit, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const sheetRef = useRef(null);
  const [date, setDate] = useState(photos[0].date);
  useEffect(() => {
    sheetRef.current.openSheet();
  }, []);

  function submitDate() {
    onSubmit(date);
    sheetRef.current.closeSheet();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={t('photoImport.dateSheetTitle', { count: photos.length })}
      onClose={onClose}
    >
      <DateField
        label={t('memory.date')}
        value={date}
        minimumDate={birthDate}
        maximumDate={today}
        onChange={setDate}
      />
      <Button label={t('common.done')} disabled={date === null} onPress={submitDate} />
    </BottomSheet>
  );
}
