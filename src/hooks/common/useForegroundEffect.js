import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount, when `key` changes, and each time the app returns to the foreground. */
export function useForegroundEffect(callback, key) {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    runCallback();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runCallback();
    });
    return () => subscription.remove();
  }, [key]);
}
