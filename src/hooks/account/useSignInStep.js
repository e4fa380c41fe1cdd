import { getAccount } from '../../services/common/session.js';
import { useRouteStep } from '../common/useRouteStep.js';
import { useServiceContext } from '../common/useServiceContext.js';

/**
 * Returns `openSignIn(onSignedIn)`. It opens the sign-in screen over the current one, and calls
 * `onSignedIn` only if the user returns signed in. It does not turn sync on.
 */
export function useSignInStep() {
  const context = useServiceContext();
  const openRoute = useRouteStep();

  return function openSignIn(onSignedIn) {
    openRoute('/sign-in', async () => {
      if (await getAccount(context)) onSignedIn();
    });
  };
}
