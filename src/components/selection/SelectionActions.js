import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useSiblingOptions } from '../../hooks/siblings/useSiblings.js';
import { BULK_ACTION_ICONS } from '../../utils/bulkFormatters.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import BottomSheet from '../common/overlays/BottomSheet.js';
import MemoryDateForm from '../memories/MemoryDateForm.js';
import MoveForm from './MoveForm.js';

export default function SelectionActions({ child, selectedCount, onChange, onMove }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const siblings = useSiblingOptions(child.id);
  const dateSheetRef = useRef(null);
  const moveSheetRef = useRef(null);

  async function changeDate(date) {
    await dateSheetRef.current.closeSheet();
    onChange({ action: 'changeDate', date });
  }

  async function moveToSibling(transfer) {
    await moveSheetRef.current.closeSheet();
    onMove(transfer);
  }

  return (
    <Card style={[styles.actions, { borderColor: palette.outlineSubtle }]}>
      {child.sharedCloud && (
        <>
          <ActionButton action="share" onPress={() => onChange({ action: 'share' })} />
          <ActionButton action="hide" onPress={() => onChange({ action: 'hide' })} />
        </>
      )}
      <ActionButton action="changeDate" onPress={() => dateSheetRef.current.openSheet()} />
      <BottomSheet ref={dateSheetRef} title={t('selection.changeDate.label')}>
        <MemoryDateForm
          label={t('selection.changeDate.field')}
          submitLabel={t('selection.changeDate.submit', { count: selectedCount })}
          birthDate={child.birthDate}
          onSubmit={changeDate}
        />
      </BottomSheet>
      {siblings.length > 0 && (
        <>
          <ActionButton action="move" onPress={() => moveSheetRef.current.openSheet()} />
          <BottomSheet ref={moveSheetRef} title={t('selection.move.label')}>
            <MoveForm siblings={siblings} selectedCount={selectedCount} onSubmit={moveToSibling} />
          </BottomSheet>
        </>
      )}
      <ActionButton action="delete" color="danger" onPress={() => onChange({ action: 'delete' })} />
    </Card>
  );
}

function ActionButton({ action, color = 'text', onPress }) {
  const { t } = useTranslation();

  return (
    <AppPressable label={t(`selection.${action}.label`)} onPress={onPress} style={styles.button}>
      <Icon name={BULK_ACTION_ICONS[action]} size={22} color={color} />
      <AppText variant="caption" weight="semiBold" color={color} maxSize="compact">
        {t(`selection.${action}.button`)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.md },
});
