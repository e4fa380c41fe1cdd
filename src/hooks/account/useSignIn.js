import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  isCompleteSignInCode,
  requestSignInCode,
  verifySignInCode,
} from '../../services/account/account.js';
import { listDeletedChildren } from '../../services/children/childDeletion.js';
import { listChildren } from '../../services/children/children.js';
import { pullRecords } from '../../services/sync/index.js';
import { requireConfirmation, showDialog } from '../../store/dialog.js';
import { navigateBack } from '../../utils/navigation.js';
import { NO_ERROR_DIALOG, useServiceMutation } from '../common/useServiceMutation.js';
import { useSyncActivation } from '../sync/useSync.js';

// The sign-in forms show every error below their only field.

export function useRequestSignInCode() {
  return useServiceMutation(requestSignInCode, NO_ERROR_DIALOG);
}

/** Verifies a code, turns sync on if `shouldEnableSync`, and then leaves the sign-in screen. */
export function useCodeVerification({ email, shouldEnableSync }) {
  const { t } = useTranslation();
  const confirmAndEnableSync = useSyncActivation();
  const verifyMutation = useServiceMutation(verifySignInCode, NO_ERROR_DIALOG);

  const firstSyncMutation = useServiceMutation(async (context, { isPreviousAccountDeleted }) => {
    const isBackupLost = isPreviousAccountDeleted && (await hasChildren(context));
    if (!isBackupLost && !shouldEnableSync) return;
    if (isBackupLost) {
      await requireConfirmation({
        icon: 'phone-portrait-outline',
        title: t('signIn.deletedAccountTitle'),
        message: t('signIn.deletedAccountMessage', { email }),
        confirmLabel: t('family.enableSync'),
        cancelLabel: t('common.notNow'),
      });
    }
    await confirmAndEnableSync(context);
    if (await hasChildren(context)) return;
    await pullRecords(context);
    if (await hasChildren(context)) return;
    if ((await listDeletedChildren(context)).length > 0) return { hasOnlyDeletedChildren: true };
    await showDialog({
      icon: 'cloud-outline',
      title: t('signIn.noJournalTitle'),
      message: t('signIn.noJournalMessage', { email }),
    });
  });

  function finishSignIn(signInResult) {
    firstSyncMutation.mutate(signInResult, { onSettled: leaveSignIn });
  }

  function submitCode(code) {
    verifyMutation.mutate({ email, code }, { onSuccess: finishSignIn });
  }

  return {
    error: verifyMutation.error,
    isVerifying: verifyMutation.isSubmitted,
    isFetchingJournal: shouldEnableSync && firstSyncMutation.isPending,
    submitCode,
    /** Submits a code that typing, pasting or autofill has completed. */
    handleCodeChange(code) {
      if (isCompleteSignInCode(code)) submitCode(code);
      else verifyMutation.clearError();
    },
  };
}

function leaveSignIn(firstSyncResult) {
  if (firstSyncResult?.hasOnlyDeletedChildren) router.replace('/recently-deleted');
  else navigateBack();
}

async function hasChildren(context) {
  return (await listChildren(context)).length > 0;
}
