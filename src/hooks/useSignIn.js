import { useTranslation } from 'react-i18next';
import { isCompleteSignInCode, requestSignInCode, verifySignInCode } from '../services/account.js';
import { listChildren } from '../services/children.js';
import { pullRecords } from '../services/sync/index.js';
import { showDialog } from '../store/dialog.js';
import { navigateBack } from '../utils/navigation.js';
import { useServiceMutation } from './useServiceMutation.js';
import { useSyncActivation } from './useSync.js';

// The forms show every error below their only field.
const INLINE_ERROR_OPTIONS = { onError() {} };

export function useRequestSignInCode() {
  return useServiceMutation(requestSignInCode, INLINE_ERROR_OPTIONS);
}

/** Verifies a code, turns sync on if `shouldEnableSync`, and then leaves the sign-in screen. */
export function useCodeVerification({ email, shouldEnableSync }) {
  const { t } = useTranslation();
  const confirmAndEnableSync = useSyncActivation();
  const verification = useServiceMutation(verifySignInCode, INLINE_ERROR_OPTIONS);

  const firstSync = useServiceMutation(async (context) => {
    if (!(await confirmAndEnableSync()) || (await hasChildren(context))) return;
    await pullRecords(context);
    if (await hasChildren(context)) return;
    await showDialog({
      icon: 'cloud-outline',
      title: t('signIn.noJournalTitle'),
      message: t('signIn.noJournalMessage', { email }),
      confirmLabel: t('common.ok'),
    });
  });

  function finishSignIn() {
    if (shouldEnableSync) firstSync.mutate(undefined, { onSettled: navigateBack });
    else navigateBack();
  }

  function submitCode(code) {
    verification.mutate({ email, code }, { onSuccess: finishSignIn });
  }

  return {
    error: verification.error,
    isVerifying: verification.isPending || verification.isSuccess,
    isFetchingJournal: firstSync.isPending,
    submitCode,
    /** Submits a code that typing, pasting or autofill has completed. */
    handleCodeChange(code) {
      if (isCompleteSignInCode(code)) submitCode(code);
      else if (verification.isError) verification.reset();
    },
  };
}

async function hasChildren(context) {
  return (await listChildren(context)).length > 0;
}
