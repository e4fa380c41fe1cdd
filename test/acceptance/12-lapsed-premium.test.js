import { screen } from '@testing-library/react-native';
import { createDevice } from '../support/device.js';
import { pickFromLibrary } from '../support/features/composer.js';
import { addChild, addMemory, createPhotoAsset } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { pressButton, selectOption } from '../support/userActions.js';

const CHILD_NAMES = ['Mira', 'Elias', 'Saga'];

test.each(CHILD_NAMES)(
  'the journal of %s is viewable after a lapse with three children',
  async (name) => {
    const device = await createDevice({ plan: 'premium' });
    for (const childName of CHILD_NAMES) {
      await addMemory(device, await addChild(device, { name: childName }), {
        title: `About ${childName}`,
      });
    }
    device.adapters.billing.setPlan('lapsed');
    await renderApp(device);

    await pressButton('Saga, switch child');
    await selectOption(name);

    expect(await screen.findByText(`About ${name}`)).toBeOnTheScreen();
  },
);

test('a fourth photo is blocked after a lapse', async () => {
  const device = await createDevice({ plan: 'premium' });
  const assets = Array.from({ length: 3 }, () => createPhotoAsset(device));
  const memory = await addMemory(device, await addChild(device), { kind: 'photo', assets });
  device.adapters.billing.setPlan('lapsed');
  await renderApp(device, { initialUrl: `/memory/${memory.id}` });
  await pressButton('Edit');

  await pickFromLibrary(device, [createPhotoAsset(device)]);

  expect(await screen.findByRole('heading', { name: 'Minnebo Premium' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Remove photo' })).toHaveLength(3);
});
