import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { permissions } from '../../../src/adapters/permissions.js';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));

describe.each([
  ['camera', requestCameraPermissionsAsync],
  ['microphone', requestRecordingPermissionsAsync],
])('requestPermission(%p)', (permission, nativeRequest) => {
  test.each([true, false])('returns granted %p', async (granted) => {
    nativeRequest.mockResolvedValueOnce({ granted, canAskAgain: false });

    expect(await permissions.requestPermission(permission)).toBe(granted);
  });
});

test("openSystemSettings opens the app's settings page", async () => {
  await permissions.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
