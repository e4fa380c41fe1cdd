import { screen } from '@testing-library/react-native';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption } from '../../support/userActions.js';

test.each([
  [['sv', 'en'], 'Välkommen till Minnebo'],
  [['fi', 'sv'], 'Välkommen till Minnebo'],
  [['de'], 'Welcome to Minnebo'],
])('follows the device languages %j', async (languageCodes, expectedTitle) => {
  const device = await createDevice();
  device.adapters.locale.setLanguageCodes(languageCodes);

  await renderApp(device);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('keeps the language chosen in onboarding after a restart', async () => {
  const device = await createDevice();
  await renderApp(device);
  await selectOption('Svenska');
  await screen.findByText('Välkommen till Minnebo');

  await device.restartApp();
  await renderApp(device);

  expect(await screen.findByRole('radio', { name: 'Svenska' })).toBeChecked();
});

test('applies the dark theme', async () => {
  const { device } = await createDeviceWithChild({ plan: 'free' });
  await renderApp(device, { initialUrl: '/settings' });

  await pressButton(/^Theme/);
  await selectOption('Dark');

  await screen.findByRole('button', { name: 'Theme, Dark' });
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F0F1F2' });
});
