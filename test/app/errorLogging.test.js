import { screen } from '@testing-library/react-native';
import { createDevice } from '../support/device.js';
import { openComposerOnNewDevice, pickFromLibrary } from '../support/features/composer.js';
import { createPhotoAsset } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { pressButton } from '../support/userActions.js';

test('logs an unexpected error of a user action', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  const { logger, permissions } = device.adapters;
  jest.spyOn(permissions, 'requestPermission').mockRejectedValue(new Error('activity is missing'));

  await pressButton('Take photo');
  await screen.findByText(/Something went wrong/);

  expect(logger.errors).toEqual([new Error('activity is missing')]);
});

test('logs the native error behind an unreadable photo', async () => {
  const { device } = await openComposerOnNewDevice('Photo');
  const { logger, mediaProcessor } = device.adapters;
  jest.spyOn(mediaProcessor, 'encodeJpeg').mockRejectedValue(new Error('out of memory'));

  await pickFromLibrary(device, [createPhotoAsset(device)]);
  await screen.findByText(/could not be read/);

  expect(logger.errors).toEqual([new Error('out of memory')]);
});

test('does not log invalid input', async () => {
  const { device } = await openComposerOnNewDevice('Text');

  await pressButton('Save');
  await screen.findByText('Write a few words first.');

  expect(device.adapters.logger.errors).toEqual([]);
});

test('shows the cause of a failed startup', async () => {
  const device = await createDevice();
  const sqlite = { openDatabase: () => Promise.reject(new Error('file is not a database')) };

  await renderApp({ ...device, adapters: { ...device.adapters, sqlite } });

  expect(screen.getByText('file is not a database')).toBeOnTheScreen();
});
