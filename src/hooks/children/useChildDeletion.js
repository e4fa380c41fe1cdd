import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  deleteChild,
  listDeletedChildren,
  listNewestUnsentMemories,
  previewChildDeletion,
  undeleteChild,
} from '../../services/children/childDeletion.js';
import { getSetting } from '../../services/settings.js';
import { requireConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { resetToTimeline } from '../../utils/navigation.js';
import { useAccount } from '../account/useAccount.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useSetting } from '../settings/useSettings.js';

export function useChildDeletionPreview(childId) {
  const account = useAccount();
  return useLocalQuery(
    ['childDeletionPreview', childId, account?.id],
    async (context) => ({
      ...(await previewChildDeletion(context, childId)),
      unsentMemories: await listNewestUnsentMemories(context, childId),
    }),
    { enabled: account !== undefined },
  );
}

export function useDeleteChild() {
  return useServiceMutation(deleteChild, { onSuccess: () => router.dismissTo('/') });
}

/** False for a device that has never had an account, whose deleted children no server keeps. */
export function useCanHaveDeletedChildren() {
  const account = useAccount();
  const journalAccountId = useSetting('journalAccountId');
  return account !== undefined && Boolean(account || journalAccountId);
}

/** Fetches the list again when a child is deleted or undeleted, here or on another device. */
export function useDeletedChildren() {
  const account = useAccount();
  return useLocalQuery(['deletedChildren', account?.id], listDeletedChildren, {
    tables: ['children'],
    enabled: useCanHaveDeletedChildren(),
  });
}

/** Undeletes the child and opens its Timeline. Asks first if that turns sync on. */
export function useUndeleteChild() {
  const { t } = useTranslation();

  async function confirmAndUndelete(context, { id, name }) {
    if (!(await getSetting(context, 'isSyncEnabled'))) {
      await requireConfirmation({
        icon: 'cloud-outline',
        title: t('deletedChildren.undeleteTitle', { name }),
        message: t('deletedChildren.undeleteMessage'),
        confirmLabel: t('deletedChildren.undeleteConfirm'),
      });
    }
    await undeleteChild(context, id);
  }

  return useServiceMutation(confirmAndUndelete, {
    onSuccess(result, { name }) {
      resetTimelineQuery();
      resetToTimeline();
      showSnackbar(t('deletedChildren.undeleted', { name }));
    },
  });
}
