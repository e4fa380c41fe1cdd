import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

/**
 * Returns `openRoute(pathname, onReturn)`. It opens `pathname` over the current screen, and calls
 * `onReturn` when the user has left it.
 */
export function useRouteStep() {
  const currentPathname = usePathname();
  const stepRef = useRef(null);

  useEffect(() => {
    const step = stepRef.current;
    if (!step || step.pathname === currentPathname) return;
    stepRef.current = null;
    step.onReturn();
  }, [currentPathname]);

  return function openRoute(pathname, onReturn) {
    stepRef.current = { pathname, onReturn };
    router.navigate(pathname);
  };
}
