import { screen, waitFor } from '@testing-library/react-native';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

test.each(['/about', '/privacy', '/terms'])('%s starts an email to support', async (initialUrl) => {
  const device = await createDevice();
  await renderApp(device, { initialUrl });

  await pressButton('Contact us, support@example.test');

  await waitFor(() => expect(device.adapters.support.composedEmailCount).toBe(1));
});

test('a phone without an email app shows the address in a dialog', async () => {
  const device = await createDevice();
  device.adapters.support.hasMailApp = false;
  await renderApp(device, { initialUrl: '/about' });

  await pressButton(/^Contact us/);

  expect(await screen.findByText(/write to us at support@example\.test/)).toBeOnTheScreen();
});

test('a build without a support address has no contact row', async () => {
  const device = await createDevice();
  device.adapters.support.emailAddress = null;

  await renderApp(device, { initialUrl: '/about' });
  await screen.findByText('Credits');

  expect(screen.queryByText('Contact us')).not.toBeOnTheScreen();
});

test('Settings opens the terms in Swedish', async () => {
  const { device } = await createDeviceWithChild({ language: 'sv' });
  await renderApp(device, { initialUrl: '/settings' });

  await pressButton('Användarvillkor');

  expect(await screen.findByText('Dina minnen är dina')).toBeOnTheScreen();
});
