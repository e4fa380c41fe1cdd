import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    runCallback();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runCallback();
    });
    return () => subscription.remove();
  }, []);
}
