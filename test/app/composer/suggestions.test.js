import { act, screen, waitFor } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import {
  listSavedMemories,
  openComposerOnNewDevice,
  pickFromLibrary,
  submitComposer,
} from '../../support/features/composer.js';
import { addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { chooseDate, pressButton, typeText } from '../../support/userActions.js';

function pickPhotoTakenAt(device, dateTimeOriginal) {
  return pickFromLibrary(device, [
    createPhotoAsset(device, { exif: { DateTimeOriginal: dateTimeOriginal } }),
  ]);
}

async function removePhoto() {
  await pressButton('Remove photo');
  await pressButton('Remove');
  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
}

test('proposes the capture date of the photo', async () => {
  const { device } = await openComposerOnNewDevice('Photo');

  await pickPhotoTakenAt(device, '2025:12:18 20:00:00');

  expect(await screen.findByRole('button', { name: 'Date, December 18, 2025' })).toBeOnTheScreen();
});

test('proposes the capture date of a photo that replaces another', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  await pickPhotoTakenAt(device, '2025:12:18 20:00:00');
  await screen.findByDisplayValue('Moment on December 18, 2025');
  await removePhoto();

  await pickPhotoTakenAt(device, '2026:02:01 09:00:00');

  expect(await screen.findByRole('button', { name: 'Date, February 1, 2026' })).toBeOnTheScreen();
});

test('stops explaining the capture date of a removed photo', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  await pickPhotoTakenAt(device, '2011:01:13 10:00:00');
  await screen.findByDisplayValue('Moment on June 17, 2026');

  await removePhoto();

  expect(screen.queryByText(/before Mira was born/)).not.toBeOnTheScreen();
});

test('keeps a date that the user chose', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  await chooseDate('Date', '2026-01-05');

  await pickPhotoTakenAt(device, '2025:12:18 20:00:00');

  expect(await screen.findByDisplayValue('Moment on January 5, 2026')).toBeOnTheScreen();
});

test.each([
  ['2011:01:13 10:00:00', /taken on January 13, 2011, before Mira was born/],
  ['2030:01:01 10:00:00', /dated January 1, 2030, which is in the future/],
])(
  'explains the capture date %s outside the valid range',
  async (dateTimeOriginal, expectedText) => {
    const { device } = await openComposerOnNewDevice('Photo');

    await pickPhotoTakenAt(device, dateTimeOriginal);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('updates a suggested title when the date changes', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByDisplayValue('Moment on June 17, 2026');

  await chooseDate('Date', '2026-01-05');

  expect(await screen.findByDisplayValue('Moment on January 5, 2026')).toBeOnTheScreen();
});

test('keeps a cleared title empty when a later edit changes the date', async () => {
  const { device, child } = await createDeviceWithChild();
  const memory = await addMemory(device, child, { kind: 'photo', title: '' });
  await renderApp(device, { initialUrl: `/memory/form?memoryId=${memory.id}` });

  await chooseDate('Date', '2026-01-05');
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([{ title: '', date: '2026-01-05' }]);
});

describe('while the text model has not answered', () => {
  async function pickPhotoWithSlowModel() {
    const { device, child } = await openComposerOnNewDevice('Photo');
    const sendAnswer = device.adapters.textModel.holdAnswer();
    await pickFromLibrary(device, [createPhotoAsset(device)]);
    await waitFor(() => expect(device.adapters.textModel.requests).toHaveLength(1));
    return { device, child, sendAnswer };
  }

  test('a typed title stays when the suggestion arrives', async () => {
    const { device, child, sendAnswer } = await pickPhotoWithSlowModel();

    await typeText('Title', 'My own title');
    await act(async () => sendAnswer('A late suggestion'));
    await submitComposer();

    expect(await listSavedMemories(device, child)).toMatchObject([
      { title: 'My own title', titleSuggested: false },
    ]);
  });

  test('Save stores the fallback title without waiting', async () => {
    const { device, child, sendAnswer } = await pickPhotoWithSlowModel();

    await submitComposer();
    await act(async () => sendAnswer('A late suggestion'));

    expect(await listSavedMemories(device, child)).toMatchObject([
      { title: 'Moment on June 17, 2026' },
    ]);
  });
});
