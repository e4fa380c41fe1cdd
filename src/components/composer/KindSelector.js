import { filterMediaForKind } from '@minnebo/domain/memory.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useFeatureGate } from '../../hooks/premium/useFeatureGate.js';
import { showDialog } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { CORNER_RADII } from '../../utils/theme.js';
import Chip from '../common/controls/Chip.js';
import { KIND_ICONS } from '../memories/kindIcons.js';

const SELECTABLE_KINDS = ['photo', 'video', 'voice', 'text', 'quote', 'occasion'];

export default function KindSelector({ child, editor, isLocked }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const palette = usePalette();
  const requireFeature = useFeatureGate(child);
  const { memory, initialMemory } = editor.draft;

  function confirmMediaRemoval(count) {
    return showDialog({
      icon: 'images-outline',
      title: t('composer.changeKindTitle'),
      message: t('composer.changeKindMessage', { count }),
      confirmLabel: t('composer.changeKindConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  async function applyKind(kind) {
    const removedCount = memory.media.length - filterMediaForKind(memory.media, kind).length;
    if (removedCount === 0 || (await confirmMediaRemoval(removedCount))) editor.changeKind(kind);
  }

  function selectKind(kind) {
    const isNewOccasion = kind === 'occasion' && initialMemory.kind !== 'occasion';
    if (isLocked) showSnackbar(t('composer.mediaInProgress'));
    else if (isNewOccasion) requireFeature('occasions', () => applyKind(kind));
    else applyKind(kind);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('composer.kindLabel')}
      style={[styles.row, { backgroundColor: palette.surface }]}
    >
      {SELECTABLE_KINDS.map((kind) => (
        <Chip
          key={kind}
          isSegment
          icon={KIND_ICONS[kind]}
          label={t(`memory.kinds.${kind}`)}
          isSelected={kind === memory.kind}
          style={hasLargeText && styles.threeColumns}
          onPress={() => selectKind(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNER_RADII.input },
  // Just over a quarter, which leaves the rest of a row for the longest label.
  threeColumns: { minWidth: '26%' },
});
