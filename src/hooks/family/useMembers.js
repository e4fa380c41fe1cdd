import { noop } from 'es-toolkit/function';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  changeMemberRole,
  getFamily,
  removeMember,
  transferChild,
} from '../../services/family/members.js';
import {
  countOwnMemories,
  deleteRemovedChild,
  leaveFamily,
  listOwnMemories,
  refreshFamily,
} from '../../services/family/membership.js';
import { requestSync } from '../../services/sync/index.js';
import {
  requireConfirmation,
  requireDeletionConfirmation,
  withConfirmation,
} from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { buildOwnerDialog, formatMemberName } from '../../utils/memberFormatters.js';
import { useAccount } from '../account/useAccount.js';
import { useMutationAfterDownload } from '../account/useMutationAfterDownload.js';
import { useForegroundEffect } from '../common/useForegroundEffect.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { NO_ERROR_DIALOG, useServiceMutation } from '../common/useServiceMutation.js';
import { MEMORY_TABLES } from '../memories/useMemories.js';
import { useSetting } from '../settings/useSettings.js';

export function useFamily(childId) {
  return useLocalQuery(['family', childId], getFamily, { tables: ['members'] });
}

/**
 * Fetches the member list when its screen gets the focus or returns to the foreground. `refreshList`
 * is undefined while there is nothing to fetch, or no account that may fetch it.
 */
export function useFamilyRefresh(child) {
  const isFocused = useIsFocused();
  const account = useAccount();
  const journalAccountId = useSetting('journalAccountId');
  const canRefresh =
    child.sharedCloud &&
    child.accessStatus === 'active' &&
    Boolean(account) &&
    account.id === journalAccountId;

  const { error, isIdle, isPending, mutateAsync } = useServiceMutation((context) => {
    // The user's permissions come from sync, and must match the role that the list shows.
    requestSync(context);
    return refreshFamily(context, child.id);
  }, NO_ERROR_DIALOG);
  // A failure is returned as `error`.
  const refreshList = () => mutateAsync().catch(noop);
  const activeChildId = canRefresh && isFocused ? child.id : null;
  useForegroundEffect(() => activeChildId && refreshList(), activeChildId);
  return canRefresh ? { error, isFetching: isIdle || isPending, refreshList } : {};
}

export function useChangeMemberRole(options) {
  return useMembershipMutation(changeMemberRole, options);
}

export function useRemoveMember() {
  return useMembershipMutation((context, { member }) => removeMember(context, member));
}

/**
 * Offers to download the missing files, which the new primary owner can withhold, and then asks. The
 * mutation's variable is that member.
 */
export function useTransferChild({ name }) {
  const { t } = useTranslation();
  return useMutationAfterDownload(async (context, member) => {
    const values = { name, memberName: formatMemberName(t, member), email: member.email };
    await requireConfirmation(buildOwnerDialog(t, 'transfer', values));
    await transferChild(context, member);
    showSnackbar(t('owners.transfer.done', values));
  });
}

export function useLeaveFamily() {
  const { t } = useTranslation();
  const confirmUnsentAndLeave = withConfirmation(leaveFamily, () => ({
    icon: 'cloud-offline-outline',
    title: t('family.leaveUnsyncedTitle'),
    message: t('family.leaveUnsyncedMessage'),
    confirmLabel: t('family.leaveUnsyncedConfirm'),
    isDestructive: true,
  }));

  return useServiceMutation(async (context, { id: childId, name }) => {
    await requireConfirmation({
      icon: 'exit-outline',
      title: t('family.leaveTitle', { name }),
      message: t('family.leaveMessage'),
      confirmLabel: t('family.leaveConfirm'),
      isDestructive: true,
    });
    await confirmUnsentAndLeave(context, { childId });
  });
}

export function useOwnMemoryCounts(childId) {
  return useLocalQuery(['ownMemoryCounts', childId], countOwnMemories, { tables: ['memories'] });
}

export function useOwnMemories(childId) {
  return useLocalQuery(['ownMemories', childId], listOwnMemories, { tables: MEMORY_TABLES });
}

export function useDeleteRemovedChild() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, { child: { id, name }, warnings }) => {
    await requireDeletionConfirmation({
      title: t('accessRemoved.deleteTitle', { name }),
      message: warnings.join('\n\n'),
      confirmLabel: t('accessRemoved.deleteConfirm'),
    });
    await deleteRemovedChild(context, id);
  });
}

/** Asks first if the variables have `dialogOptions`. */
function useMembershipMutation(service, options) {
  return useServiceMutation(async (context, { dialogOptions, ...variables }) => {
    if (dialogOptions) await requireConfirmation(dialogOptions);
    await service(context, variables);
    // The child's owners and its plan come from the sync status.
    requestSync(context);
  }, options);
}
