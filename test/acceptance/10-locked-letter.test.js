import { screen } from '@testing-library/react-native';
import { setAppState } from '../support/appState.js';
import { createDevice } from '../support/device.js';
import { addChild } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { chooseDate, pressButton, typeText } from '../support/userActions.js';

test('hides the body of a letter until the device date reaches unlockDate', async () => {
  const device = await createDevice({ plan: 'premium' });
  await addChild(device);
  await renderApp(device, { initialUrl: '/collections' });
  await pressButton(/^Letters/);
  await pressButton('Write a letter');
  await typeText('Your letter', 'You fell asleep in the blueberries.');
  await chooseDate('Unlock date', '2026-06-18');
  await pressButton('Lock letter');
  await pressButton('Lock it');
  await pressButton('I have saved the code');

  await pressButton('Opens June 18, 2026, Locked · Tomorrow');

  expect(await screen.findByRole('heading', { name: 'Opens June 18, 2026' })).toBeOnTheScreen();
  expect(screen.queryByText(/blueberries/, { includeHiddenElements: true })).toBeNull();

  setAppState('background');
  device.adapters.clock.setNow('2026-06-18T07:00:00');
  setAppState('active');

  expect(await screen.findByText('You fell asleep in the blueberries.')).toBeOnTheScreen();
});
