import { screen } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import {
  listSavedMemories,
  openComposer,
  openComposerOnNewDevice,
  pickFromLibrary,
  submitComposer,
} from '../../support/features/composer.js';
import { setMembership } from '../../support/features/membership.js';
import { addMemory, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressControl, typeText } from '../../support/userActions.js';

test('has no private toggle before the first invite', async () => {
  await openComposerOnNewDevice('Text');

  await screen.findByLabelText('Story');

  expect(screen.queryByRole('switch', { name: 'Private' })).toBeNull();
});

test('shares a new memory of a shared child by default', async () => {
  const { device, child } = await createDeviceWithChild();
  await setMembership(device, child, { sharedCloud: true });
  await openComposer(device, 'Text');

  await typeText('Story', 'We read a book.');
  await submitComposer();

  expect(await listSavedMemories(device, child)).toMatchObject([{ isPrivate: false }]);
});

test('says that the family sees a shared memory until its hiding is sent', async () => {
  const { device, child } = await createDeviceWithChild();
  await setMembership(device, child, { sharedCloud: true });
  const memory = await addMemory(device, child);
  await renderApp(device, { initialUrl: `/memory/form?memoryId=${memory.id}` });

  await pressControl('switch', 'Private');

  expect(screen.getByText(/The family sees this until/)).toBeOnTheScreen();
});

describe('a contributor who picks a video of 33 seconds', () => {
  async function pickLongVideo({ plan, ownerPlan }) {
    const { device, child } = await createDeviceWithChild({ plan });
    await setMembership(device, child, { role: 'contributor', sharedCloud: true, ownerPlan });
    await openComposer(device, 'Video');
    await pickFromLibrary(device, [createVideoAsset(device, { durationSec: 33 })]);
    return { device, child };
  }

  test('can save it under the owner’s Premium', async () => {
    const { device, child } = await pickLongVideo({ plan: 'free', ownerPlan: 'premium' });
    await screen.findByRole('button', { name: 'Remove video' });

    await submitComposer();

    expect(await listSavedMemories(device, child)).toMatchObject([
      { media: [{ durationSec: 33 }] },
    ]);
  });

  test('gets the limit of a free owner in place of the Premium sheet', async () => {
    await pickLongVideo({ plan: 'premium', ownerPlan: 'free' });

    expect(
      await screen.findByText(
        'Without Premium, this journal has room for videos of up to 20 seconds.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Minnebo Premium' })).toBeNull();
  });
});
