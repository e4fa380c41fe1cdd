import { screen } from '@testing-library/react-native';
import { listChildren } from '../../src/services/children/children.js';
import { createDevice } from '../support/device.js';
import { addChild } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { pressButton } from '../support/userActions.js';

test('Add child on the free plan opens the Premium sheet and creates no child', async () => {
  const device = await createDevice({ plan: 'free' });
  await addChild(device);
  await renderApp(device, { initialUrl: '/settings' });

  await pressButton('Add child');

  expect(await screen.findByRole('heading', { name: 'Minnebo Premium' })).toBeOnTheScreen();
  expect(await listChildren(device.context)).toHaveLength(1);
});
