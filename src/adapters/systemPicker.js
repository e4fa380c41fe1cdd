import { Platform } from 'react-native';

let isLaunchPending = false;

/** Runs `openPicker`. On Android, a picker or permission dialog moves the app to the background. */
export async function runSystemPicker(openPicker) {
  isLaunchPending = Platform.OS === 'android';
  try {
    return await openPicker();
  } finally {
    isLaunchPending = false;
  }
}

/** True once per picker, because the user can leave the app while a closed picker is still copying. */
export function consumePickerLaunch() {
  const wasLaunchPending = isLaunchPending;
  isLaunchPending = false;
  return wasLaunchPending;
}
