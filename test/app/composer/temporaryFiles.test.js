import { screen } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import { openComposerOnNewDevice, pickFromLibrary } from '../../support/features/composer.js';
import { createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { waitForAssetDeletion } from '../../support/temporaryFiles.js';
import { pressButton } from '../../support/userActions.js';

test.each([
  ['an added photo', 'Photo', createPhotoAsset],
  ['an added video', 'Video', createVideoAsset],
  ['a rejected video', 'Video', (device) => createVideoAsset(device, { durationSec: 200 })],
])('deletes the temporary copy of %s', async (description, kindLabel, createAsset) => {
  const { device } = await openComposerOnNewDevice(kindLabel);
  const asset = createAsset(device);

  await pickFromLibrary(device, [asset]);

  await waitForAssetDeletion(device, asset);
});

test('deletes the temporary copy of a saved avatar', async () => {
  const { device, child } = await createDeviceWithChild({ plan: 'free' });
  const asset = createPhotoAsset(device);
  device.adapters.mediaPicker.queueAssets([asset]);
  await renderApp(device, { initialUrl: `/child/form?childId=${child.id}` });
  await pressButton('Add a photo');
  await screen.findByRole('button', { name: 'Change photo' });

  await pressButton('Save');

  await waitForAssetDeletion(device, asset);
});
