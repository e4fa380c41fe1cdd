import { screen } from '@testing-library/react-native';
import {
  listSavedMemories,
  openComposerOnNewDevice,
  pickFromLibrary,
  submitComposer,
} from '../support/features/composer.js';
import { createPhotoAsset } from '../support/fixtures.js';
import { typeText } from '../support/userActions.js';

async function pickPhotoWithSuggestedTitle(suggestedTitle) {
  const { device, child } = await openComposerOnNewDevice('Photo');
  device.adapters.textModel.setAnswer(suggestedTitle);
  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByDisplayValue(suggestedTitle);
  return { device, child };
}

test('a picked photo is saved with its suggested title and titleSuggested true', async () => {
  const { device, child } = await pickPhotoWithSuggestedTitle('Mira in June');

  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([
    { title: 'Mira in June', titleSuggested: true },
  ]);
});

test('editing the suggested title sets titleSuggested to false', async () => {
  const { device, child } = await pickPhotoWithSuggestedTitle('Mira in June');

  await typeText('Title', 'Strawberries');
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([
    { title: 'Strawberries', titleSuggested: false },
  ]);
});
