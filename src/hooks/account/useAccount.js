import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import {
  refreshAccount,
  sendChangedLanguage,
  updateDisplayName,
} from '../../services/account/account.js';
import { requestEmailChange, verifyEmailChange } from '../../services/account/emailChange.js';
import { discardStaleToken } from '../../services/common/session.js';
import { runInBackground } from '../../utils/errors.js';
import { useNetworkTask } from '../common/useNetworkTask.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useStartupTask } from '../common/useStartupTask.js';
import { useLanguage, useSetting } from '../settings/useSettings.js';

/** Returns `{ id, email, displayName }`: undefined while it loads, and null while signed out. */
export function useAccount() {
  return useSetting('account');
}

export function useUpdateDisplayName() {
  return useServiceMutation(updateDisplayName);
}

export function useRequestEmailChange(options) {
  return useServiceMutation(requestEmailChange, options);
}

export function useVerifyEmailChange() {
  return useServiceMutation(verifyEmailChange);
}

/** Opens the sign-in screen when the session expires, and keeps the account current. */
export function useSessionMaintenance() {
  const context = useServiceContext();
  const language = useLanguage();
  const expiredSessionEmail = useSetting('expiredSessionEmail');
  const previousEmailRef = useRef(expiredSessionEmail);

  useEffect(() => {
    // The previous value is undefined at startup, when only the banner reports an expired session.
    if (expiredSessionEmail && previousEmailRef.current === null) router.navigate('/sign-in');
    previousEmailRef.current = expiredSessionEmail;
  }, [expiredSessionEmail]);

  useNetworkTask(refreshAccount);
  useNetworkTask(sendChangedLanguage);
  useEffect(() => runInBackground(context, sendChangedLanguage), [context, language]);
  useStartupTask(discardStaleToken);
}
