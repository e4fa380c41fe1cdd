import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getAccount } from '../services/session.js';
import { useJournal } from './useJournal.js';

/**
 * Returns `requireSignIn(onSignedIn)`. While signed out, it opens the sign-in screen over the
 * current one, and calls `onSignedIn` only if the user returns signed in. Sync stays as it is.
 */
export function useSignInGate() {
  const context = useJournal();
  const isSignInOpen = usePathname() === '/sign-in';
  const callbackRef = useRef(null);

  useEffect(() => {
    const onSignedIn = callbackRef.current;
    if (isSignInOpen || !onSignedIn) return;
    callbackRef.current = null;
    getAccount(context).then((account) => account && onSignedIn());
  }, [context, isSignInOpen]);

  return async function requireSignIn(onSignedIn) {
    if (await getAccount(context)) {
      onSignedIn();
    } else {
      callbackRef.current = onSignedIn;
      router.navigate('/sign-in');
    }
  };
}
