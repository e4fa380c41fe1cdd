import { screen } from '@testing-library/react-native';
import { createDevice } from '../support/device.js';
import { renderApp } from '../support/renderApp.js';
import { chooseDate, pressButton, typeText } from '../support/userActions.js';

test('a fresh install shows the empty prompt after a child is added', async () => {
  await renderApp(await createDevice());

  await typeText('Child’s name', 'Mira');
  await chooseDate('Birth date', '2025-03-14');
  await pressButton('Start the journal');

  expect(await screen.findByText('Save your first moment')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
});
