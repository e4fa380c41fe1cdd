import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { addOwnerPhone, listRows, startOwnerScenario } from '../support/syncScenario.js';
import { pressButton, selectOption, typeText } from '../support/userActions.js';

test('a memory saved in airplane mode is pending, and syncs when the network returns', async () => {
  const { server, phone, child } = await startOwnerScenario();
  phone.adapters.network.setOnline(false);
  await renderApp(phone, { initialUrl: `/memory/form?childId=${child.id}` });

  await selectOption('Text');
  await typeText('Story', 'Above the clouds');
  await pressButton('Save');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  phone.adapters.network.setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await listRows(await addOwnerPhone(server), 'memory')).toMatchObject([
    { body: 'Above the clouds' },
  ]);
});
