import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../common/overlays/BottomSheet.js';
import MemoryDateForm from '../memories/MemoryDateForm.js';

/** Asks for one date for all of `photos`. It opens when it mounts. */
export default function PhotoDateSheet({ photos, birthDate, onSubmit, onClose }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  useEffect(() => {
    sheetRef.current.openSheet();
  }, []);

  function submitDate(date) {
    onSubmit(date);
    sheetRef.current.closeSheet();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={t('photoImport.dateSheetTitle', { count: photos.length })}
      onClose={onClose}
    >
      <MemoryDateForm
        label={t('memory.date')}
        submitLabel={t('common.done')}
        birthDate={birthDate}
        initialDate={photos[0].date}
        onSubmit={submitDate}
      />
    </BottomSheet>
  );
}
