import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/settings/useSettings.js';
import { IsAppLockedContext, useIsAppInactive, useLockState } from '../../hooks/useAppLock.js';
import LockWindow from './LockWindow.js';
import UnlockView from './UnlockView.js';

/** Covers the app while it is locked. `children` stay mounted, so a form or a deep link is kept. */
export default function AppLockProvider({ children }) {
  const isEnabled = useSetting('isAppLockEnabled');
  if (isEnabled === undefined) return null;
  return <LockBoundary isEnabled={Boolean(isEnabled)}>{children}</LockBoundary>;
}

function LockBoundary({ isEnabled, children }) {
  const { isLocked, releaseLock } = useLockState(isEnabled);
  // expo-screen-capture blurs only the root view, which leaves a modal visible in the app switcher.
  const isInactive = useIsAppInactive();

  return (
    <IsAppLockedContext value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {(isLocked || (isEnabled && isInactive)) && (
        <LockWindow>{isLocked && <UnlockView onUnlock={releaseLock} />}</LockWindow>
      )}
    </IsAppLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // On Android, the lock's window can appear a frame after the content.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
