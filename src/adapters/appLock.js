import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { consumePickerLaunch } from './systemPicker.js';

const MAX_BLUR_INTENSITY = 1;

async function hasPasscode() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Falls back from biometrics to the passcode. */
async function authenticateUser({ promptMessage, cancelLabel }) {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel,
    requireConfirmation: false,
  });
  return success;
}

function setAppSwitcherProtection(isEnabled) {
  // Android hides the app switcher snapshot only together with blocking screenshots.
  if (Platform.OS === 'android') {
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const appLock = {
  hasPasscode,
  authenticateUser,
  setAppSwitcherProtection,
  consumePickerLaunch,
};
