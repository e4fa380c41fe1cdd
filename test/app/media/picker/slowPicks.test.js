import { screen, waitFor } from '@testing-library/react-native';
import { createDevice, createDeviceWithChild } from '../../../support/device.js';
import {
  listSavedMemories,
  openComposerOnNewDevice,
  startSlowPick,
  submitComposer,
} from '../../../support/features/composer.js';
import { createPhotoAsset } from '../../../support/fixtures.js';
import { renderApp } from '../../../support/renderApp.js';
import { waitForAssetDeletion } from '../../../support/temporaryFiles.js';
import { pressButton } from '../../../support/userActions.js';

async function openOnboarding() {
  const device = await createDevice();
  await renderApp(device);
  return { device };
}

async function openChildForm() {
  const { device, child } = await createDeviceWithChild();
  await renderApp(device, { initialUrl: `/child/form?childId=${child.id}` });
  return { device };
}

async function openPhotoImport() {
  const { device } = await createDeviceWithChild();
  await renderApp(device, { initialUrl: '/photo-import' });
  return { device };
}

const FORM_PICKS = [
  ['the Composer', 'Choose from library', openComposerOnNewDevice, 'Save'],
  ['the Composer', 'Take photo', openComposerOnNewDevice, 'Save'],
  ['the child form', 'Add a photo', openChildForm, 'Save'],
  ['onboarding', 'Add a photo', openOnboarding, 'Start the journal'],
];

test.each(FORM_PICKS)(
  '%s cannot be saved while "%s" is pending',
  async (screenName, buttonName, openScreen, submitName) => {
    const { device } = await openScreen();

    await startSlowPick(device, buttonName, [createPhotoAsset(device)]);

    await waitFor(() => expect(screen.getByRole('button', { name: submitName })).toBeDisabled());
  },
);

test.each([...FORM_PICKS, ['the photo import', 'Choose photos and videos', openPhotoImport]])(
  'Cancel in %s takes effect while "%s" is pending',
  async (screenName, buttonName, openScreen) => {
    const { device } = await openScreen();
    await startSlowPick(device, buttonName, [createPhotoAsset(device)]);

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
  },
);

test('saves every photo of a slow pick', async () => {
  const { device, child } = await openComposerOnNewDevice('Photo', { plan: 'premium' });
  const assets = Array.from({ length: 3 }, () => createPhotoAsset(device));
  const finishPick = await startSlowPick(device, 'Choose from library', assets);
  await screen.findByText('Adding to the memory…');

  finishPick();
  await submitComposer();

  const [memory] = await listSavedMemories(device, child);
  expect(memory.media).toHaveLength(3);
});

test('discards a photo that arrives after Cancel', async () => {
  const { device } = await openComposerOnNewDevice();
  const asset = createPhotoAsset(device);
  const finishPick = await startSlowPick(device, 'Choose from library', [asset]);
  await pressButton('Cancel');

  finishPick();

  await waitForAssetDeletion(device, asset);
  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
});

test('explains why the picker does not open while it copies a cancelled pick', async () => {
  const { device } = await openComposerOnNewDevice();
  await startSlowPick(device, 'Choose from library', [createPhotoAsset(device)]);
  await pressButton('Cancel');

  await pressButton('Choose from library');

  expect(await screen.findByText(/still fetching what you chose before/)).toBeOnTheScreen();
});
