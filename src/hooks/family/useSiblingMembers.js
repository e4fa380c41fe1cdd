import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addSiblingMembers,
  listSiblingMembers,
  refreshSiblingMembers,
} from '../../services/family/siblingMembers.js';
import { showSnackbar } from '../../store/snackbar.js';
import { runInBackground } from '../../utils/errors.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';

/** Returns the stored members of the child's siblings, and fetches them again on mount. */
export function useSiblingMembers(childId) {
  const context = useServiceContext();
  useEffect(() => {
    runInBackground(context, () => refreshSiblingMembers(context, childId));
  }, [context, childId]);
  const membersQuery = useLocalQuery(['siblingMembers', childId], listSiblingMembers, {
    tables: ['members', 'children'],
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
