import { screen } from '@testing-library/react-native';
import { openComposerOnNewDevice } from '../../../support/features/composer.js';
import { pressButton } from '../../../support/userActions.js';

// The codes and messages are those of expo-image-picker.
const UNREGISTERED_LAUNCHER = [
  'ERR_UNEXPECTED',
  'Attempting to launch an unregistered ActivityResultLauncher',
];
const UNAVAILABLE_ITEM = ['ERR_FAILED_TO_READ_IMAGE', 'Failed to read picked image'];

async function pressWithPickerError(buttonName, [code, message], deviceOptions) {
  const { device } = await openComposerOnNewDevice('Photo', deviceOptions);
  device.adapters.mediaPicker.queueError(code, message);
  await pressButton(buttonName);
  return device;
}

test.each([
  [
    'an unregistered launcher',
    UNREGISTERED_LAUNCHER,
    'Your library did not respond. Try again, and restart Minnebo if that does not help.',
  ],
  [
    'an unavailable item',
    UNAVAILABLE_ITEM,
    'This could not be read from your library. Check that it opens in your photo app, and try again.',
  ],
  [
    'a damaged video',
    ['ERR_FAILED_TO_EXTRACT_VIDEO_METADATA', 'Failed to extract metadata from video file'],
    'This video could not be read. Try another one.',
  ],
  [
    'a full disk',
    ['ERR_UNEXPECTED', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
    'There is not enough space on this phone. Free up some space and try again.',
  ],
])('explains a pick that fails with %s', async (description, nativeError, expectedMessage) => {
  await pressWithPickerError('Choose from library', nativeError);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['an unavailable item', UNAVAILABLE_ITEM, /stored in the cloud, check your connection/],
  ['an unregistered launcher', UNREGISTERED_LAUNCHER, /Your library did not respond/],
])('explains %s on an offline phone', async (description, nativeError, expectedMessage) => {
  await pressWithPickerError('Choose from library', nativeError, { isOnline: false });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['an unregistered launcher', UNREGISTERED_LAUNCHER, /The camera did not respond/],
  [
    'denied storage access on Android 9',
    ['ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions'],
    /needs storage access to take a photo/,
  ],
])('explains a capture that fails with %s', async (description, nativeError, expectedMessage) => {
  await pressWithPickerError('Take photo', nativeError);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("logs the picker's native error", async () => {
  const device = await pressWithPickerError('Choose from library', UNAVAILABLE_ITEM);

  await screen.findByRole('button', { name: 'OK' });

  expect(device.adapters.logger.errors).toEqual([new Error('Failed to read picked image')]);
});
