import { filterMediaForKind } from '@minnebo/domain/memory.js';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/useFeatureGate.js';
import { showDialog } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import ChipGroup from '../common/ChipGroup.js';
import { KIND_ICONS } from '../memory/kindIcons.js';

const SELECTABLE_KINDS = ['photo', 'video', 'voice', 'text', 'quote', 'occasion'];

export default function KindSelector({ child, editor, isLocked }) {
  const { t } = useTranslation();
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
    <ChipGroup
      label={t('composer.kindLabel')}
      options={SELECTABLE_KINDS.map((value) => ({
        value,
        icon: KIND_ICONS[value],
        label: t(`memory.kinds.${value}`),
      }))}
      value={memory.kind}
      onChange={selectKind}
    />
  );
}
