import { screen } from '@testing-library/react-native';
import { startSharedScenario } from '../support/features/family.js';
import { addMemory } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { syncDevice } from '../support/sync.js';
import { pressButton } from '../support/userActions.js';

async function openTimelineAsViewer() {
  const { owner, member: viewer, child } = await startSharedScenario('viewer');
  await addMemory(owner, child, { title: 'First snow' });
  await syncDevice(owner);
  await renderApp(viewer);
}

test('the Timeline of a viewer has no control that adds a memory', async () => {
  await openTimelineAsViewer();

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add|^Import/ })).toBeNull();
});

test('Memory Detail of a viewer has neither Edit nor Delete', async () => {
  await openTimelineAsViewer();

  await pressButton(/First snow/);

  expect(await screen.findByRole('button', { name: 'More' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Edit|^Delete/ })).toBeNull();
});
