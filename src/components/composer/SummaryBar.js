import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useUnconfirmedHidings } from '../../hooks/useHidings.js';
import { usePalette } from '../../hooks/usePalette.js';
import { useToday } from '../../hooks/useToday.js';
import { CORNER_RADII } from '../../utils/theme.js';
import AppDatePicker from '../common/AppDatePicker.js';
import ChildControl from './ChildControl.js';
import DateWarning from './DateWarning.js';
import FooterWarning from './FooterWarning.js';
import SummaryCell from './SummaryCell.js';
import VisibilityControl from './VisibilityControl.js';

/** The child, the date and who can see the memory. The calendar and warnings are above them. */
export default function SummaryBar({ child, editor, isChildLocked }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hidings = useUnconfirmedHidings(child.id);
  const { isNew, memory, initialMemory } = editor.draft;
  const { date } = memory;
  const wasShared = child.sharedCloud && !isNew && !initialMemory.isPrivate;
  const isStillShared = wasShared || hidings.some(({ id }) => id === memory.id);

  // The iOS calendar and the keyboard do not fit on the screen together.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardWillShow', () => setIsPickerOpen(false));
    return () => subscription.remove();
  }, []);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      {isPickerOpen ? (
        <AppDatePicker
          label={t('memory.date')}
          value={date}
          minimumDate={child.birthDate}
          maximumDate={today}
          onChange={editor.chooseDate}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <DateWarning child={child} editor={editor} />
      )}
      {memory.isPrivate && isStillShared && <FooterWarning message={t('hiding.privateHint')} />}
      <View
        style={[styles.bar, { backgroundColor: palette.divider, borderColor: palette.divider }]}
      >
        <ChildControl
          child={child}
          isLocked={isChildLocked || !isNew || memory.kind === 'milestone'}
          onChange={editor.changeChild}
        />
        <SummaryCell
          icon={isPickerOpen ? 'chevron-down' : 'calendar-outline'}
          caption={t('memory.date')}
          value={t('format.shortDate', { date })}
          label={`${t('memory.date')}, ${t('format.date', { date })}`}
          isHighlighted={isPickerOpen}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
        />
        <VisibilityControl child={child} editor={editor} isStillShared={isStillShared} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as dividers, also when large text wraps the cells.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: CORNER_RADII.input,
    overflow: 'hidden',
  },
});
