import { fireEvent, screen } from '@testing-library/react-native';
import {
  listSavedMemories,
  openComposerOnNewDevice,
  pickFromLibrary,
  submitComposer,
} from '../../support/features/composer.js';
import { createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

test('saves a photo in four taps with the fallback title', async () => {
  const { device } = await openComposerOnNewDevice();

  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByRole('button', { name: 'Remove photo' });
  await submitComposer();

  expect(await screen.findByText('Moment on June 17, 2026')).toBeOnTheScreen();
});

test('shows a saved text in the Timeline after a restart', async () => {
  const { device } = await openComposerOnNewDevice('Text');
  await typeText('Story', 'You slept through the night.');
  await submitComposer();

  await device.restartApp();
  await renderApp(device);

  expect(await screen.findByText('You slept through the night.')).toBeOnTheScreen();
});

test.each(['More moon!', '"More moon!"'])(
  'shows the quote %s in one pair of quotation marks',
  async (text) => {
    await openComposerOnNewDevice('Quote');

    fireEvent.changeText(await screen.findByPlaceholderText('What did Mira say?'), text);
    await submitComposer();

    expect(await screen.findByText('“More moon!”')).toBeOnTheScreen();
  },
);

test('adds a photo from the camera', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  device.adapters.mediaPicker.queueAssets([createPhotoAsset(device)]);

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('saves an occasion with a photo and a video', async () => {
  const { device, child } = await openComposerOnNewDevice('Occasion', { plan: 'premium' });
  await screen.findByRole('button', { name: 'Record video' });

  await pickFromLibrary(device, [createPhotoAsset(device), createVideoAsset(device)]);
  await screen.findByRole('button', { name: 'Remove video' });
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([
    { kind: 'occasion', media: [{ type: 'photo' }, { type: 'video' }] },
  ]);
});

test.each([
  ['video', 'Photo', [createVideoAsset]],
  ['photo', 'Video', [createPhotoAsset]],
  ['occasion', 'Photo', [createPhotoAsset, createVideoAsset]],
])('sets the kind %s from a library pick under %s', async (kind, kindLabel, assetFactories) => {
  const { device, child } = await openComposerOnNewDevice(kindLabel, { plan: 'premium' });
  const assets = assetFactories.map((createAsset) => createAsset(device));

  await pickFromLibrary(device, assets);
  await screen.findAllByRole('button', { name: /^Remove/ });
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([{ kind }]);
});

test('returns to the kind photo when the video of a mixed pick is removed', async () => {
  const { device } = await openComposerOnNewDevice('Photo', { plan: 'premium' });
  await pickFromLibrary(device, [createPhotoAsset(device), createVideoAsset(device)]);

  await pressButton('Remove video');
  await pressButton('Remove');

  expect(await screen.findByRole('radio', { name: 'Photo', checked: true })).toBeOnTheScreen();
});

test('opens the library from the dashed area', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  device.adapters.mediaPicker.queueAssets([createPhotoAsset(device)]);

  await pressButton('Add a photo or video');

  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('opens the Premium sheet for an occasion on the free plan', async () => {
  await openComposerOnNewDevice('Occasion', { plan: 'free' });

  expect(await screen.findByRole('heading', { name: 'Minnebo Premium' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Occasion' })).not.toBeChecked();
});

test('keeps the photo when a change of kind is cancelled', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByRole('button', { name: 'Remove photo' });
  await screen.findByRole('button', { name: 'Take photo' });

  await selectOption('Text');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('saves once after a double tap', async () => {
  const { device, child } = await openComposerOnNewDevice('Text');
  await typeText('Story', 'Only once.');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Saved under June 17, 2026');

  expect(await listSavedMemories(device, child)).toHaveLength(1);
});
