import { screen, waitFor } from '@testing-library/react-native';
import { addPhotos, editChapter } from '../../support/features/yearbooks.js';
import { renderApp } from '../../support/renderApp.js';
import { listCachedNames } from '../../support/storage.js';
import { pressButton } from '../../support/userActions.js';
import { createYearbookScenario } from '../yearbooks/scenario.js';

const PICKED_DIRECTORY = 'picked';

let device;
let child;
let yearbookId;

beforeEach(async () => {
  ({ device, child, id: yearbookId } = await createYearbookScenario());
});

function queueDirectory() {
  device.adapters.documentPicker.queueDirectory(device.disk.getCacheUri(PICKED_DIRECTORY));
}

async function openExportResult() {
  await renderApp(device, { initialUrl: '/export' });
  await pressButton('Export');
  await screen.findByText('Your file is ready');
}

test('saves the zip file to the picked directory', async () => {
  queueDirectory();
  await openExportResult();

  await pressButton('Save to folder');

  expect(await screen.findByText('Saved as Minnebo-backup-2026-06-17.zip')).toBeOnTheScreen();
  expect(await listCachedNames(device, PICKED_DIRECTORY)).toEqual([
    'Minnebo-backup-2026-06-17.zip',
  ]);
});

test('confirms nothing when the user closes the directory picker', async () => {
  const saveToDirectory = jest.spyOn(device.adapters.documentPicker, 'saveToDirectory');
  await openExportResult();

  await pressButton('Save to folder');

  await waitFor(() => expect(saveToDirectory).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Save to folder', disabled: false });
  expect(screen.queryByText(/^Saved as/)).not.toBeOnTheScreen();
});

test('names the lack of space when the picked directory is full', async () => {
  queueDirectory();
  await openExportResult();
  device.disk.setAvailableBytes(0);

  await pressButton('Save to folder');

  expect(await screen.findByText(/^There is not enough space/)).toBeVisible();
});

test('offers only the share sheet on a platform whose share sheet can save', async () => {
  device.adapters.documentPicker.canSaveToDirectory = false;

  await openExportResult();

  expect(screen.getByRole('button', { name: 'Save or share' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save to folder' })).not.toBeOnTheScreen();
});

test('saves a yearbook to the picked directory after its private photo is confirmed', async () => {
  const { photoIds } = await addPhotos(device, child, { isPrivate: true });
  await editChapter(device, yearbookId, { photoIds });
  queueDirectory();
  await renderApp(device, { initialUrl: `/yearbook/${yearbookId}` });

  await pressButton('Save PDF to folder');
  await pressButton('Include and export');

  expect(await screen.findByText('Saved as Mira in 2026.pdf')).toBeOnTheScreen();
  expect(await listCachedNames(device, PICKED_DIRECTORY)).toEqual(['Mira in 2026.pdf']);
});
