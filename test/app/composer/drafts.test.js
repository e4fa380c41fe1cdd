import { screen } from '@testing-library/react-native';
import { openComposer, openComposerOnNewDevice, pickFromLibrary } from '../../support/composer.js';
import { createPhotoAsset } from '../../support/fixtures.js';
import { listStoredFiles } from '../../support/storage.js';
import { pressButton, typeText } from '../../support/userActions.js';

async function createDraftWithPhoto() {
  const { device, child } = await openComposerOnNewDevice('Photo');
  await typeText('Story', 'Half a sentence');
  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByRole('button', { name: 'Remove photo' });
  await screen.findByRole('button', { name: 'Take photo' });
  return { device, child };
}

test('restores the text and media of a draft after process termination', async () => {
  const { device } = await createDraftWithPhoto();

  await device.restartApp();
  await openComposer(device);

  expect(screen.getByDisplayValue('Half a sentence')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});

test('says that the draft is kept when the user goes back', async () => {
  await createDraftWithPhoto();

  await pressButton('Back');

  expect(await screen.findByText('Kept as a draft')).toBeOnTheScreen();
});

test('deletes the files of a discarded draft', async () => {
  const { device } = await createDraftWithPhoto();

  await pressButton('Discard');
  await pressButton('Discard draft');
  await screen.findByText('Save your first moment');

  expect(await listStoredFiles(device)).toEqual([]);
});
