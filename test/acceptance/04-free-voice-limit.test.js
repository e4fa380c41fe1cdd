import { screen } from '@testing-library/react-native';
import { createDevice } from '../support/device.js';
import { openComposer } from '../support/features/composer.js';
import { addChild, addMemory } from '../support/fixtures.js';
import { pressButton } from '../support/userActions.js';

test('a fourth voice memory on the free plan is blocked by the Premium sheet', async () => {
  const device = await createDevice({ plan: 'free' });
  const child = await addChild(device);
  for (const title of ['One', 'Two', 'Three']) {
    await addMemory(device, child, { kind: 'voice', title });
  }
  await openComposer(device, 'Voice');

  await pressButton('Record voice');

  expect(await screen.findByRole('heading', { name: 'Minnebo Premium' })).toBeOnTheScreen();
  expect(device.adapters.audio.isRecording()).toBe(false);
});
