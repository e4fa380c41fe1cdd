import { screen } from '@testing-library/react-native';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';

test('shows a memory that the test saves while the app is running', async () => {
  const device = await createDevice();
  const child = await addChild(device);
  await renderApp(device);

  await addMemory(device, child, { kind: 'photo', title: 'First snow' });

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

test('opens initialUrl after a restart', async () => {
  const device = await createDevice();
  const memory = await addMemory(device, await addChild(device), { kind: 'voice' });
  await renderApp(device);

  await device.restartApp();
  await renderApp(device, { initialUrl: `/memory/${memory.id}` });

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('replaces the app of one device with that of another', async () => {
  const firstDevice = await createDevice();
  await addChild(firstDevice);
  await renderApp(firstDevice);

  await renderApp(await createDevice());

  expect(await screen.findByText('Welcome to Minnebo')).toBeOnTheScreen();
});
