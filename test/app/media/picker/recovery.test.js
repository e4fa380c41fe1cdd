import { screen } from '@testing-library/react-native';
import { openComposerOnNewDevice, startSlowPick } from '../../../support/features/composer.js';
import { createPhotoAsset } from '../../../support/fixtures.js';
import { renderApp } from '../../../support/renderApp.js';
import { waitForAssetDeletion } from '../../../support/temporaryFiles.js';
import { typeText } from '../../../support/userActions.js';

let device;
let mediaPicker;

beforeEach(async () => {
  ({ device } = await openComposerOnNewDevice('Photo'));
  ({ mediaPicker } = device.adapters);
});

/** Ends the process after the camera has written `assets`, and before the picker has returned them. */
async function terminateBehindCamera(assets) {
  await startSlowPick(device, 'Take photo', assets);
  await device.restartApp();
}

function findOnlyPhoto() {
  return screen.findByRole('button', { name: 'Open photo 1 of 1' });
}

test('adds the photo that was picked while the activity was destroyed', async () => {
  await startSlowPick(device, 'Choose from library', []);
  mediaPicker.queuePendingAssets([createPhotoAsset(device)]);

  await renderApp(device);

  expect(await findOnlyPhoto()).toBeOnTheScreen();
});

test('adds the photo that the camera wrote after the process was killed', async () => {
  await terminateBehindCamera([createPhotoAsset(device)]);

  await renderApp(device);

  expect(await findOnlyPhoto()).toBeOnTheScreen();
});

test('adds a captured photo once if the picker also reports a copy of it', async () => {
  await terminateBehindCamera([createPhotoAsset(device)]);
  mediaPicker.queuePendingAssets([createPhotoAsset(device)]);

  await renderApp(device);

  expect(await findOnlyPhoto()).toBeOnTheScreen();
});

test('prefers a captured photo to its truncated copy', async () => {
  const truncatedCopy = createPhotoAsset(device, { bytes: Buffer.from([0xff, 0xd8]) });
  await terminateBehindCamera([truncatedCopy, createPhotoAsset(device)]);

  await renderApp(device);

  expect(await findOnlyPhoto()).toBeOnTheScreen();
});

test("deletes the camera's file after the recovery", async () => {
  const cameraAsset = createPhotoAsset(device);
  await terminateBehindCamera([cameraAsset]);

  await renderApp(device);

  await waitForAssetDeletion(device, cameraAsset);
});

test('adds no older cached photo if the user took none', async () => {
  mediaPicker.queueAssets([createPhotoAsset(device)]);
  await mediaPicker.capturePhoto();
  await typeText('Story', 'Half a sentence');
  // The picker creates the empty output file before it opens the camera.
  await terminateBehindCamera([createPhotoAsset(device, { bytes: Buffer.alloc(0) })]);

  await renderApp(device);

  await screen.findByDisplayValue('Half a sentence');
  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});
