import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBulkActions } from '../../hooks/selection/useBulkActions.js';
import { useSelectedIds } from '../../hooks/selection/useSelection.js';
import { clearSelection } from '../../store/timelineQuery.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import SelectionActions from './SelectionActions.js';

/** Replaces `children`, the floating button, during a selection and while an action or its Undo runs. */
export default function SelectionBar({ child, children }) {
  const { t } = useTranslation();
  const selectedIds = useSelectedIds();
  const { changeMemories, moveMemories, runningMutation } = useBulkActions();
  // A sync can replace the child or the role, after which selectedIds are not editable in this list.
  useEffect(() => clearSelection, [child.id, child.canAddMemory]);
  if (!selectedIds && !runningMutation) return children;

  return (
    <View style={styles.bar}>
      {runningMutation ? (
        <ProgressPanel label={t('selection.progress')} mutation={runningMutation} />
      ) : (
        <SelectionActions
          child={child}
          selectedCount={selectedIds.size}
          onChange={(change) => changeMemories({ ...change, memoryIds: [...selectedIds] })}
          onMove={(transfer) => moveMemories({ ...transfer, memoryIds: [...selectedIds] })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    left: SPACING.sm,
    borderRadius: CORNER_RADII.card,
    boxShadow: '0 6px 16px rgba(0,0,0,0.24)',
  },
});
