import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { runSystemPicker } from './systemPicker.js';

const PERMISSION_REQUESTS = {
  camera: requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
};

async function requestPermission(permission) {
  const { granted } = await runSystemPicker(PERMISSION_REQUESTS[permission]);
  return granted;
}

export const permissions = { requestPermission, openSystemSettings: openSettings };
