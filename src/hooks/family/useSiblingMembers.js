import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  addSiblingMembers,
  listSiblingMembers,
  refreshSiblingMembers,
} from '../../services/family/siblingMembers.js';
import { showSnackbar } from '../../store/snackbar.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';

/** Returns the stored list, and fetches the siblings' members, whose Family tab can be unopened. */
export function useSiblingMembers(childId) {
  useLocalQuery({
    queryKey: ['siblingMemberRefresh', childId],
    tables: [],
    staleTime: 0,
    queryFn: (context) => refreshSiblingMembers(context, childId).then(() => null),
  });
  const membersQuery = useLocalQuery({
    queryKey: ['siblingMembers', childId],
    tables: ['members', 'children'],
    queryFn: (context) => listSiblingMembers(context, childId),
  });
  return membersQuery.data ?? [];
}

export function useAddSiblingMembers() {
  const { t } = useTranslation();
  return useCancellableMutation(addSiblingMembers, {
    onSuccess(result, { membershipIds }) {
      showSnackbar(t('siblingMembers.added', { count: membershipIds.length }));
      router.dismissTo('/family');
    },
  });
}
