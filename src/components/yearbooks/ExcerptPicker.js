import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import AppPressable from '../common/controls/AppPressable.js';
import StatusPill from '../common/status/StatusPill.js';
import PickerModal from './PickerModal.js';
import PrivatePill from './PrivatePill.js';

/** Lists the month's `excerpts`. One that `text` already contains cannot be added again. */
export default function ExcerptPicker({ excerpts, text, onAdd, onClose }) {
  const { t } = useTranslation();

  function renderExcerpt({ item: excerpt }) {
    const isAdded = text.includes(excerpt.text);
    const card = (
      <Card isPadded>
        <AppText>{excerpt.text}</AppText>
        {excerpt.isPrivate && <PrivatePill />}
        {isAdded && <StatusPill icon="checkmark" color="success" label={t('yearbook.inChapter')} />}
      </Card>
    );
    if (isAdded) return <View style={styles.cell}>{card}</View>;

    const label = [excerpt.text, excerpt.isPrivate && t('memory.private')]
      .filter(Boolean)
      .join(', ');
    return (
      <AppPressable label={label} onPress={() => onAdd(excerpt.text)} style={styles.cell}>
        {card}
      </AppPressable>
    );
  }

  return (
    <PickerModal
      title={t('yearbook.addFromJournal')}
      subtitle={t('yearbook.addFromJournalHint')}
      data={excerpts}
      renderItem={renderExcerpt}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ cell: { padding: SPACING.xs } });
