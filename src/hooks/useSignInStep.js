import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getAccount } from '../services/session.js';
import { useJournal } from './useJournal.js';

/**
 * Returns `openSignIn(onSignedIn)`. It opens the sign-in screen over the current one, and calls
 * `onSignedIn` only if the user returns signed in. It does not turn sync on.
 */
export function useSignInStep() {
  const context = useJournal();
  const isSignInOpen = usePathname() === '/sign-in';
  const callbackRef = useRef(null);

  useEffect(() => {
    const onSignedIn = callbackRef.current;
    if (isSignInOpen || !onSignedIn) return;
    callbackRef.current = null;
    getAccount(context).then((account) => account && onSignedIn());
  }, [context, isSignInOpen]);

  return function openSignIn(onSignedIn) {
    callbackRef.current = onSignedIn;
    router.navigate('/sign-in');
  };
}
