import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChildren } from '../../hooks/children/useChildren.js';
import { formatChildNames } from '../../utils/formatters.js';
import ChildOptions from '../children/ChildOptions.js';
import Button from '../common/controls/Button.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import SiblingSwitches from '../siblings/SiblingSwitches.js';
import SummaryCell from './SummaryCell.js';

/** Names the memory's `child` and `siblings`, and opens a sheet in which the user chooses them. */
export default function ChildControl({ child, siblings, editor, isLocked }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const options = useChildren().filter(({ canAddMemory }) => canAddMemory);
  const canChange = !isLocked && options.some(({ id }) => id !== child.id);

  function selectChild(option) {
    editor.changeChild(option);
    sheetRef.current.closeSheet();
  }

  return (
    <>
      <SummaryCell
        icon="happy-outline"
        caption={t('composer.child')}
        value={siblings.length > 0 ? `${child.name} +${siblings.length}` : child.name}
        label={`${t('composer.child')}, ${formatChildNames(t, [child, ...siblings])}`}
        style={styles.cell}
        onPress={canChange ? () => sheetRef.current.openSheet() : undefined}
      />
      <BottomSheet ref={sheetRef} title={t('composer.chooseChild')}>
        <ChildOptions options={options} selectedId={child.id} onSelect={selectChild} />
        <SiblingSwitches
          child={child}
          siblings={siblings}
          onChange={(selection) => editor.changeSiblings(child, selection)}
        />
        <Button label={t('common.done')} onPress={() => sheetRef.current.closeSheet()} />
      </BottomSheet>
    </>
  );
}

// With a fixed flexBasis, a long name is truncated and the other cells stay on the first row.
const styles = StyleSheet.create({ cell: { flexBasis: 64 } });
