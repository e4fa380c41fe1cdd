import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/controls/IconButton.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import BottomSheet from '../common/overlays/BottomSheet.js';

/** The rarely used actions of Memory Detail. `variant` is that of an `IconButton`. */
export default function MemoryMenu({ memory, variant }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);

  async function openReport() {
    await sheetRef.current.closeSheet();
    router.navigate(`/report?memoryId=${memory.id}`);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t('browsing.moreActions')}
        onPress={() => sheetRef.current.openSheet()}
      />
      <BottomSheet ref={sheetRef} title={t('browsing.moreActions')}>
        <ListSection>
          <ListRow icon="flag-outline" title={t('memory.report')} onPress={openReport} />
        </ListSection>
      </BottomSheet>
    </>
  );
}
