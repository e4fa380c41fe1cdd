import { useTranslation } from 'react-i18next';
import {
  countRecordedMilestones,
  deleteCustomMilestone,
  getCustomMilestone,
  listMilestones,
  saveCustomMilestone,
} from '../services/milestones.js';
import { requireDeletionConfirmation } from '../store/dialog.js';
import { useLocalQuery } from './common/useLocalQuery.js';
import { useServiceMutation } from './common/useServiceMutation.js';

export function useMilestones(childId) {
  return useLocalQuery(['milestones', childId], listMilestones, {
    tables: ['milestones', 'memories'],
  });
}

export function useRecordedMilestoneCount(childId) {
  return useLocalQuery(['recordedMilestoneCount', childId], countRecordedMilestones, {
    tables: ['memories'],
  });
}

/** Loads once, so that a commit does not replace the form that edits the milestone. */
export function useCustomMilestone(id) {
  return useLocalQuery(['customMilestone', id], (context) =>
    id ? getCustomMilestone(context, id) : null,
  );
}

export function useSaveCustomMilestone() {
  return useServiceMutation(saveCustomMilestone);
}

export function useDeleteCustomMilestone() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, id) => {
    await requireDeletionConfirmation({
      title: t('milestones.deleteTitle'),
      message: t('milestones.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    await deleteCustomMilestone(context, id);
  });
}
