import { AppError } from '@minnebo/domain/errors.js';
import { screen, waitFor } from '@testing-library/react-native';
import { readTruncatedVideo } from '../../fakes/media/sampleVideos.js';
import { openComposerOnNewDevice, pickFromLibrary } from '../../support/features/composer.js';
import { createUnreadableAsset, createVideoAsset } from '../../support/fixtures.js';
import { pressButton, typeText } from '../../support/userActions.js';

const DRAFT_TEXT = 'Text that must not be lost';

async function openComposerWithText(kindLabel) {
  const { device, child } = await openComposerOnNewDevice(kindLabel);
  await typeText('Story', DRAFT_TEXT);
  return { device, child };
}

async function expectMessageAndDraft(expectedMessage) {
  expect((await screen.findAllByText(expectedMessage))[0]).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
}

test('names the limit of an overlong title', async () => {
  await openComposerWithText('Text');

  await typeText('Title', 'a'.repeat(81));
  await pressButton('Save');

  await expectMessageAndDraft('This is 81 characters long. The limit is 80.');
});

test('asks for the media of a photo memory', async () => {
  await openComposerWithText('Photo');

  await pressButton('Save');

  await expectMessageAndDraft('Add a photo, or choose Text to save only words.');
});

test.each([
  ['camera', 'Photo', 'Take photo', /needs the camera/],
  ['camera', 'Video', 'Record video', /needs the camera/],
  ['microphone', 'Video', 'Record video', /needs the microphone/],
  ['microphone', 'Voice', 'Record voice', /needs the microphone/],
])('explains a denied %s for %s', async (permission, kindLabel, buttonName, expectedMessage) => {
  const { device } = await openComposerWithText(kindLabel);
  device.adapters.permissions.setGranted(permission, false);

  await pressButton(buttonName);

  await expectMessageAndDraft(expectedMessage);
});

test('links a denied permission to the system settings', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  device.adapters.permissions.setGranted('camera', false);
  await pressButton('Take photo');

  await pressButton('Open settings');

  await waitFor(() => expect(device.adapters.permissions.settingsOpenCount).toBe(1));
});

test('reports an unreadable photo', async () => {
  const { device } = await openComposerWithText('Photo');

  await pickFromLibrary(device, [createUnreadableAsset(device)]);

  await expectMessageAndDraft('This photo could not be read. Try another one.');
});

test('reports a camera that cannot start', async () => {
  const { device } = await openComposerWithText('Video');
  device.camera.setMountError(new Error('Camera is in use'));

  await pressButton('Record video');

  await expectMessageAndDraft(/The camera could not record/);
});

test.each([
  [33, 'This video is longer than the free plan’s 20 seconds.'],
  [200, /longer than 180 seconds/],
])('names the limit for a library video of %d seconds', async (durationSec, expectedMessage) => {
  const { device } = await openComposerWithText('Video');

  await pickFromLibrary(device, [createVideoAsset(device, { durationSec })]);

  await expectMessageAndDraft(expectedMessage);
});

test('refuses a library video whose location cannot be removed', async () => {
  const { device } = await openComposerWithText('Video');

  await pickFromLibrary(device, [createVideoAsset(device, { bytes: readTruncatedVideo() })]);

  await expectMessageAndDraft(/cannot remove the location from it/);
});

test('reports a full disk on Save', async () => {
  const { device } = await openComposerWithText('Text');
  device.adapters.sqlite.setDiskFull(true);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'OK' });
  await expectMessageAndDraft(/not enough space on this phone/);
});

test('stores a recording on Retry after the disk was full', async () => {
  const { device } = await openComposerOnNewDevice('Voice');
  device.disk.setAvailableBytes(100_000);
  await pressButton('Record voice');
  await pressButton('Stop recording');
  await pressButton('OK');
  device.disk.setAvailableBytes(1024 ** 3);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});

test('stores a video on Retry after its inspection timed out', async () => {
  const { device } = await openComposerOnNewDevice('Video');
  const timeoutError = new AppError('timeout', 'no result within timeoutMs 20000');
  jest.spyOn(device.adapters.mediaProcessor, 'inspectVideo').mockRejectedValueOnce(timeoutError);
  await pickFromLibrary(device, [createVideoAsset(device)]);
  await pressButton('OK');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Play video 1 of 1' })).toBeOnTheScreen();
});
