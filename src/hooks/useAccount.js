import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { sendChangedLanguage, signOut, updateDisplayName } from '../services/account.js';
import { discardStaleToken } from '../services/session.js';
import { logUnexpectedError } from '../utils/errors.js';
import { useJournal } from './useJournal.js';
import { useNetworkTask } from './useNetworkTask.js';
import { useServiceMutation } from './useServiceMutation.js';
import { useLanguage, useSetting } from './useSettings.js';

/** Returns `{ id, email, displayName }`: undefined while it loads, and null while signed out. */
export function useAccount() {
  return useSetting('account');
}

export function useUpdateDisplayName() {
  return useServiceMutation(updateDisplayName);
}

export function useSignOut() {
  return useServiceMutation(signOut);
}

/** Opens the sign-in screen when the session expires, and keeps the account's language current. */
export function useSessionMaintenance() {
  const context = useJournal();
  const language = useLanguage();
  const expiredSessionEmail = useSetting('expiredSessionEmail');
  const previousEmailRef = useRef(expiredSessionEmail);

  useEffect(() => {
    // A session that had expired before the app started is left to the banner.
    if (expiredSessionEmail && previousEmailRef.current === null) router.navigate('/sign-in');
    previousEmailRef.current = expiredSessionEmail;
  }, [expiredSessionEmail]);

  useNetworkTask(sendChangedLanguage);
  useEffect(() => runInBackground(sendChangedLanguage, context), [context, language]);
  useEffect(() => runInBackground(discardStaleToken, context), [context]);
}

/** For a service that runs again at the next start, so its failure needs no message. */
function runInBackground(service, context) {
  service(context).catch((error) => logUnexpectedError(context, error));
}
