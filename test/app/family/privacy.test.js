import { screen } from '@testing-library/react-native';
import { startApiServer } from '../../support/apiServer.js';
import { createDevice } from '../../support/device.js';
import { openComposerOnNewDevice, submitComposer } from '../../support/features/composer.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, typeText } from '../../support/userActions.js';

test.each([/not end-to-end encrypted/, /iPhone’s own backup includes the journal/])(
  'the privacy page says %s',
  async (statement) => {
    await renderApp(await createDevice(), { initialUrl: '/privacy' });

    expect(await screen.findByText(statement)).toBeOnTheScreen();
  },
);

test('the app sends no request before sign-in', async () => {
  const server = await startApiServer();
  const { device } = await openComposerOnNewDevice('Text', { server, plan: 'premium' });

  await typeText('Story', 'We read a book.');
  await submitComposer();
  await pressButton('Family');
  await pressButton(/Invite family/);
  await screen.findByText('Sign in to invite');

  expect(device.adapters.network.requests).toEqual([]);
});
