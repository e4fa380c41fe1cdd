import { fireEvent, screen } from '@testing-library/react-native';
import { deleteCustomMilestone } from '../../../src/services/milestones.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  listSavedMemories,
  openComposer,
  openComposerOnNewDevice,
  pickFromLibrary,
  submitComposer,
} from '../../support/features/composer.js';
import { addCustomMilestone } from '../../support/features/milestones.js';
import { createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { listStoredFiles } from '../../support/storage.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

async function createDraftWithPhoto() {
  const { device, child } = await openComposerOnNewDevice('Photo');
  await typeText('Story', 'Half a sentence');
  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByRole('button', { name: 'Remove photo' });
  await screen.findByRole('button', { name: 'Take photo' });
  return { device, child };
}

test('resumes a draft with its text and media after process termination', async () => {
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

describe('a draft whose video exceeds the free plan', () => {
  async function saveQuoteBesideDraft() {
    const { device, child } = await openComposerOnNewDevice('Video', { plan: 'free' });
    await pickFromLibrary(device, [createVideoAsset(device, { durationSec: 25 })]);
    await screen.findByRole('heading', { name: 'Minnebo Premium' });
    await openComposer(device, 'Video');
    await pressButton('Start a new memory');
    await screen.findByRole('button', { name: '1 other draft' });
    await selectOption('Quote');
    fireEvent.changeText(await screen.findByPlaceholderText('What did Mira say?'), 'More moon!');
    await submitComposer();
    return { device, child };
  }

  test('does not block a new memory', async () => {
    const { device, child } = await saveQuoteBesideDraft();

    expect(await listSavedMemories(device, child)).toMatchObject([{ kind: 'quote', media: [] }]);
  });

  test('can be reopened after the new memory is saved', async () => {
    await saveQuoteBesideDraft();

    await pressButton('Add memory');
    await pressButton('1 other draft');
    await pressButton('Video, June 17, 2026');

    expect(await screen.findByRole('button', { name: 'Play video 1 of 1' })).toBeOnTheScreen();
  });

  test('keeps its video and thumbnail files', async () => {
    const { device } = await saveQuoteBesideDraft();

    expect(await listStoredFiles(device)).toHaveLength(2);
  });
});

test('saves the draft of a deleted custom milestone', async () => {
  const { device, child } = await createDeviceWithChild({ plan: 'premium' });
  const milestone = await addCustomMilestone(device, child);
  await renderApp(device, { initialUrl: '/milestone?filter=all' });
  await pressButton('Record Night in a tent');
  await typeText('Story', 'It rained all night.');
  await deleteCustomMilestone(device.context, milestone.id);

  await openComposer(device);
  await pressButton('1 other draft');
  await pressButton('Night in a tent, June 17, 2026');
  await screen.findByDisplayValue('It rained all night.');
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([
    { title: 'Night in a tent', body: 'It rained all night.' },
  ]);
});
