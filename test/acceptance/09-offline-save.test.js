import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { addOwnerPhone, listRows, startOwnerScenario } from '../support/syncScenario.js';

test('a memory saved in airplane mode is pending, and syncs when the network returns', async () => {
  const { server, phone, child } = await startOwnerScenario();
  phone.adapters.network.setOnline(false);
  await renderApp(phone, { initialUrl: `/memory/form?childId=${child.id}` });

  fireEvent.press(await screen.findByText('Text'));
  fireEvent.changeText(await screen.findByLabelText('Story'), 'Above the clouds');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  phone.adapters.network.setOnline(true);

  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await listRows(await addOwnerPhone(server), 'memory')).toMatchObject([
    { body: 'Above the clouds' },
  ]);
});
