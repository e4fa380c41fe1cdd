import { screen } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import { listSavedMemories, submitComposer } from '../../support/features/composer.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, typeText } from '../../support/userActions.js';

async function openMemoryDetail(fields) {
  const { device, child } = await createDeviceWithChild({ plan: 'free' });
  await addMemory(device, child, { title: 'First snow', ...fields });
  await renderApp(device);
  await pressButton(/^First snow/);
  await screen.findByRole('button', { name: 'Edit' });
  return { device, child };
}

test('shows the age at the date of the memory', async () => {
  await openMemoryDetail({ date: '2025-12-18' });

  expect(screen.getByText('9 months')).toBeOnTheScreen();
});

test('opens the full-size photo in the viewer', async () => {
  const { device, child } = await openMemoryDetail({ kind: 'photo' });
  const [{ media }] = await listSavedMemories(device, child);

  await pressButton('Open photo 1 of 1');

  expect(await screen.findByLabelText('Photo')).toHaveProp('source', [
    { uri: device.adapters.files.getDocumentUri(media[0].localPath) },
  ]);
});

test('opens the video player', async () => {
  await openMemoryDetail({ kind: 'video' });

  await pressButton('Play video 1 of 1');

  expect(await screen.findByLabelText('Video')).toBeOnTheScreen();
});

test('shows an edit after it is saved', async () => {
  await openMemoryDetail();
  await pressButton('Edit');

  await typeText('Title', 'Second snow');
  await submitComposer();

  expect(await screen.findByRole('heading', { name: 'Second snow' })).toBeOnTheScreen();
});

test('keeps a suggested title when the memory is opened for editing', async () => {
  await openMemoryDetail({ kind: 'photo', titleSuggested: true });

  await pressButton('Edit');
  await submitComposer();

  expect(await screen.findByRole('heading', { name: 'First snow' })).toBeOnTheScreen();
});

test('removes a deleted memory from the Timeline', async () => {
  await openMemoryDetail();

  await pressButton('Delete');

  expect(await screen.findByText('Save your first moment')).toBeOnTheScreen();
});

test('undeletes a memory on Undo', async () => {
  await openMemoryDetail();
  await pressButton('Delete');
  await screen.findByText('Save your first moment');

  await pressButton('Undo');

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

test('explains a link to a memory that does not exist', async () => {
  const { device } = await createDeviceWithChild({ plan: 'free' });

  await renderApp(device, { initialUrl: '/memory/unknown' });

  expect(await screen.findByText(/has been deleted or is no longer shared/)).toBeOnTheScreen();
});
