import { screen } from '@testing-library/react-native';
import { createDevice, createDeviceWithChild } from '../support/device.js';
import { renderApp } from '../support/renderApp.js';
import { listRoutePaths } from '../support/routes.js';
import { pressButton } from '../support/userActions.js';

test.each(listRoutePaths())(
  'a link to %s before onboarding renders without an error',
  async (initialUrl) => {
    await renderApp(await createDevice(), { initialUrl });

    expect(screen.queryByRole('heading', { name: 'Something went wrong' })).toBeNull();
  },
);

test('Retry reopens the app after a render error', async () => {
  const { device } = await createDeviceWithChild({ plan: 'free' });
  // React reports the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getNow = jest.spyOn(device.adapters.clock, 'getNow').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await renderApp(device);
  await screen.findByRole('heading', { name: 'Something went wrong' });
  getNow.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Save your first moment')).toBeOnTheScreen();
});

test('warns against deleting the app when the database does not open', async () => {
  const device = await createDevice();
  const sqlite = { openDatabase: () => Promise.reject(new Error('file is not a database')) };
  const logger = { logError: jest.fn() };

  await renderApp({ ...device, adapters: { ...device.adapters, sqlite, logger } });

  expect(await screen.findByText(/Do not delete the app/)).toBeOnTheScreen();
});
