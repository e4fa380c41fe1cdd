import { fireEvent, screen } from '@testing-library/react-native';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';

test('drives onboarding through the real routes', async () => {
  await renderApp(await createDevice());

  fireEvent.changeText(await screen.findByLabelText('Child’s name'), 'Mira');
  fireEvent.press(screen.getByRole('button', { name: /Birth date/ }));
  fireEvent.changeText(screen.getByTestId('date-picker'), '2025-03-14');
  fireEvent.press(screen.getByRole('button', { name: 'Start the journal' }));

  expect(await screen.findByText('Save your first moment')).toBeOnTheScreen();
});

test('starts in the language of the device', async () => {
  await renderApp(await createDevice({ language: 'sv' }));

  expect(await screen.findByText('Välkommen till Minnebo')).toBeOnTheScreen();
});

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
