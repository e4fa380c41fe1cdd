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
  return useLocalQuery({
    queryKey: ['milestones', childId],
    tables: ['milestones', 'memories'],
    queryFn: (context) => listMilestones(context, childId),
  });
}

export function useRecordedMilestoneCount(childId) {
  return useLocalQuery({
    queryKey: ['recordedMilestoneCount', childId],
    tables: ['memories'],
    queryFn: (context) => countRecordedMilestones(context, childId),
  });
}

/** Loads once, so that a commit does not replace the form that edits the milestone. */
export function useCustomMilestone(id) {
  return useLocalQuery({
    queryKey: ['customMilestone', id],
    tables: [],
    queryFn: (context) => (id ? getCustomMilestone(context, id) : null),
  });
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
