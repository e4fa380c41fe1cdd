import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useToday } from '../../hooks/common/useToday.js';
import { useDraftSiblings } from '../../hooks/composer/useDraft.js';
import { useUnconfirmedHidings } from '../../hooks/family/useHidings.js';
import { CORNER_RADII } from '../../utils/theme.js';
import AppDatePicker from '../common/forms/AppDatePicker.js';
import FooterWarning from '../common/status/FooterWarning.js';
import ChildControl from './ChildControl.js';
import DateWarning from './DateWarning.js';
import LinkedEditWarning from './LinkedEditWarning.js';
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
  const siblings = useDraftSiblings(editor.draft);
  const children = [child, ...siblings];
  const latestBirthDate = children
    .map(({ birthDate }) => birthDate)
    .sort()
    .at(-1);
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
          minimumDate={latestBirthDate}
          maximumDate={today}
          onChange={editor.chooseDate}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <DateWarning child={child} siblings={siblings} editor={editor} />
      )}
      {memory.isPrivate && isStillShared && <FooterWarning message={t('hiding.privateHint')} />}
      {!isNew && <LinkedEditWarning draft={editor.draft} linkedChildren={siblings} />}
      <View
        style={[styles.bar, { backgroundColor: palette.divider, borderColor: palette.divider }]}
      >
        <ChildControl
          child={child}
          siblings={siblings}
          editor={editor}
          isLocked={isChildLocked || !isNew || memory.kind === 'milestone'}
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
        <VisibilityControl
          hasFamily={children.some(({ sharedCloud }) => sharedCloud)}
          editor={editor}
          isStillShared={isStillShared}
        />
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
