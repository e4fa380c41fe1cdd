import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useChildren } from '../../hooks/useChildren.js';
import ChildOptions from '../children/ChildOptions.js';
import BottomSheet from '../common/BottomSheet.js';
import SummaryCell from './SummaryCell.js';

// With a fixed basis, a long name is truncated instead of pushing the other cells to a second row.
const CELL_FLEX_BASIS = 64;

/** Names the memory's `child`, and opens a sheet of the children that the user can add to. */
export default function ChildControl({ child, isLocked, onChange }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sheetRef = useRef(null);
  const options = useChildren().filter(({ canAddMemory }) => canAddMemory);
  const canChange = !isLocked && options.some(({ id }) => id !== child.id);

  function selectChild(option) {
    onChange(option);
    sheetRef.current.closeSheet();
  }

  return (
    <>
      <SummaryCell
        icon="happy-outline"
        caption={t('composer.child')}
        value={child.name}
        style={{ flexBasis: CELL_FLEX_BASIS * fontScale }}
        onPress={canChange ? () => sheetRef.current.openSheet() : undefined}
      />
      <BottomSheet ref={sheetRef} title={t('composer.chooseChild')}>
        <ChildOptions options={options} selectedId={child.id} onSelect={selectChild} />
      </BottomSheet>
    </>
  );
}
