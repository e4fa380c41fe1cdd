import { screen, waitFor } from '@testing-library/react-native';
import { startSharedScenario } from '../support/features/family.js';
import { addMemory } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { syncDevices } from '../support/sync.js';
import { pressButton } from '../support/userActions.js';

test('a removed contributor sees "Access removed" on their next open', async () => {
  const { owner, member: contributor, child } = await startSharedScenario('contributor');
  await addMemory(owner, child, { title: 'First snow' });
  await addMemory(contributor, child, { title: 'At the lake' });
  await syncDevices(owner, contributor);
  await renderApp(owner, { initialUrl: '/family' });

  await pressButton('Mormor, Contributor');
  await pressButton('Remove access');
  await screen.findByText('Remove Mormor?');
  await pressButton('Remove access');
  await waitFor(() => expect(screen.queryByText('Mormor')).not.toBeOnTheScreen());
  await renderApp(contributor);

  expect(await screen.findByRole('heading', { name: 'Access removed' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export my memories' })).toBeOnTheScreen();
  expect(screen.queryByText('First snow')).not.toBeOnTheScreen();
});
