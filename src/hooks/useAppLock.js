import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { setAppLockEnabled, unlockApp } from '../services/appLock.js';
import { showDialog } from '../store/dialog.js';
import { runInBackground } from '../utils/errors.js';
import { useServiceContext } from './common/useServiceContext.js';
import { NO_ERROR_DIALOG, useServiceMutation } from './common/useServiceMutation.js';

// A system picker puts the app in the background without locking it, for at most this long.
const PICKER_TIMEOUT_MS = 10 * 60_000;

export const IsAppLockedContext = createContext(false);

/** A modal that opens without a press waits for this, because it would appear above the lock. */
export function useIsAppLocked() {
  return use(IsAppLockedContext);
}

export function useSetAppLockEnabled() {
  return useServiceMutation(setAppLockEnabled);
}

export function useUnlockApp(onUnlock) {
  const { t } = useTranslation();
  return useServiceMutation(unlockApp, {
    ...NO_ERROR_DIALOG,
    onSuccess({ isLockDisabled }) {
      onUnlock();
      if (!isLockDisabled) return;
      showDialog({
        icon: 'lock-open-outline',
        title: t('appLock.disabledTitle'),
        message: t('appLock.disabledMessage'),
      });
    },
  });
}

/** While `isEnabled`, the app starts locked and locks when it goes to the background. */
export function useLockState(isEnabled) {
  const context = useServiceContext();
  const [isLocked, setIsLocked] = useState(isEnabled);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = addLockListener(context, () => setIsLocked(true));
    runInBackground(context, ({ appLock }) => appLock.setAppSwitcherProtection(true));
    return () => {
      subscription.remove();
      runInBackground(context, ({ appLock }) => appLock.setAppSwitcherProtection(false));
    };
  }, [context, isEnabled]);

  return { isLocked, releaseLock: () => setIsLocked(false) };
}

/** True on iOS while the app switcher or a system alert is in front of the app. */
export function useIsAppInactive() {
  return useSyncExternalStore(addAppStateListener, () => AppState.currentState === 'inactive');
}

function addAppStateListener(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function addLockListener({ appLock, clock }, lockApp) {
  let pickerOpenedAt = null;
  return AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      if (appLock.consumePickerLaunch()) pickerOpenedAt = clock.getNow();
      else lockApp();
    } else if (appState === 'active' && pickerOpenedAt) {
      if (clock.getNow() - pickerOpenedAt > PICKER_TIMEOUT_MS) lockApp();
      pickerOpenedAt = null;
    }
  });
}
