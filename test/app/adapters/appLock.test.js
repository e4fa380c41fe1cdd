import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { appLock } from '../../../src/adapters/appLock.js';
import { runSystemPicker } from '../../../src/adapters/systemPicker.js';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

test.each([
  ['no passcode', 0, false],
  ['a passcode without biometrics', 1, true],
  ['biometrics', 3, true],
])('hasPasscode with %s', async (_description, securityLevel, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await appLock.hasPasscode()).toBe(expectedResult);
});

test('authenticateUser returns false for a cancelled prompt', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await appLock.authenticateUser({ promptMessage: 'Unlock' })).toBe(false);
});

test.each([
  ['ios', true, screenCapture.enableAppSwitcherProtectionAsync],
  ['ios', false, screenCapture.disableAppSwitcherProtectionAsync],
  ['android', true, screenCapture.preventScreenCaptureAsync],
  ['android', false, screenCapture.allowScreenCaptureAsync],
])(
  "setAppSwitcherProtection on %s with %s calls that platform's function",
  async (platform, isEnabled, expectedFunction) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await appLock.setAppSwitcherProtection(isEnabled);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['android', [true, false]],
  ['ios', [false, false]],
])('consumePickerLaunch during a picker on %s returns %j', async (platform, expectedResults) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const results = await runSystemPicker(() => [
    appLock.consumePickerLaunch(),
    appLock.consumePickerLaunch(),
  ]);

  expect(results).toEqual(expectedResults);
});

test('consumePickerLaunch is false after a picker that failed to open', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expect(runSystemPicker(() => Promise.reject(new Error('no activity')))).rejects.toThrow();

  expect(appLock.consumePickerLaunch()).toBe(false);
});
