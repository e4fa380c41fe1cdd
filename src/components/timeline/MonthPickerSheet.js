import { getMonthRange } from '@minnebo/domain/recaps/recapPeriod.js';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clearTargetMemory, jumpToDate } from '../../store/timelineQuery.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import MonthPicker from './MonthPicker.js';

/** `ref` has `openSheet(date)`. The months are counted only while the sheet is open. */
export default function MonthPickerSheet({ ref, query }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const [initialDate, setInitialDate] = useState(null);

  useImperativeHandle(ref, () => ({
    openSheet(date) {
      setInitialDate(date);
      sheetRef.current.openSheet();
    },
  }));

  function jumpToMonth(monthStart) {
    clearTargetMemory();
    jumpToDate(getMonthRange(monthStart).end);
    sheetRef.current.closeSheet();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      title={t('browsing.monthPickerTitle')}
      onClose={() => setInitialDate(null)}
    >
      {initialDate && (
        <MonthPicker query={query} initialDate={initialDate} onSelect={jumpToMonth} />
      )}
    </BottomSheet>
  );
}
