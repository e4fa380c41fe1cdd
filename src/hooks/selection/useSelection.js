import { useTranslation } from 'react-i18next';
import { listMonthMemoryIds } from '../../services/timeline.js';
import { toggleSelection, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

export function useSelectedIds() {
  return useTimelineQueryStore((state) => state.selectedIds);
}

/** `pressableProps` override those of the memory's card or tile. */
export function useMemorySelection(memoryId, isSelectable) {
  const { t } = useTranslation();
  const isSelecting = useTimelineQueryStore((state) => state.selectedIds !== null);
  const isSelected = useTimelineQueryStore((state) => state.selectedIds?.has(memoryId) ?? false);
  if (!isSelectable) return { isSelecting: false, isSelected: false, pressableProps: {} };

  const toggleMemory = () => toggleSelection([memoryId]);
  const pressableProps = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: toggleMemory }
    : {
        accessibilityActions: [{ name: 'select', label: t('selection.select') }],
        onAccessibilityAction: toggleMemory,
      };
  // Without onLongPress, the release of the press that started the selection would count as a tap.
  return {
    isSelecting,
    isSelected,
    pressableProps: { ...pressableProps, onLongPress: toggleMemory },
  };
}

export function useMonthSelection(query, monthStart) {
  const selectedIds = useSelectedIds();
  const listMemoryIds = (context) => listMonthMemoryIds(context, query, monthStart);
  const { data: memoryIds } = useLocalQuery(['monthMemoryIds', query, monthStart], listMemoryIds, {
    tables: ['memories'],
    enabled: selectedIds !== null,
  });
  const toggleMutation = useServiceMutation(listMemoryIds, { onSuccess: toggleSelection });

  return {
    isSelected: Boolean(selectedIds && memoryIds?.every((id) => selectedIds.has(id))),
    toggleMonth: () => toggleMutation.mutate(),
  };
}
