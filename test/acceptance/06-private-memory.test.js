import { screen } from '@testing-library/react-native';
import { openComposer, submitComposer } from '../support/features/composer.js';
import { startSharedScenario } from '../support/features/family.js';
import { pullToRefresh } from '../support/features/timeline.js';
import { addMemory } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';
import { syncDevice } from '../support/sync.js';
import { listTitles } from '../support/syncScenario.js';
import { pressControl, typeText } from '../support/userActions.js';

test('a private memory never reaches the device of a viewer, even after a refresh', async () => {
  const { owner, member: viewer, child } = await startSharedScenario('viewer');
  await openComposer(owner, 'Text');

  await typeText('Title', 'A hard night');
  await typeText('Story', 'Nobody slept.');
  await pressControl('switch', 'Private');
  await submitComposer();
  await addMemory(owner, child, { title: 'Before the refresh' });
  await syncDevice(owner);
  await renderApp(viewer);
  await screen.findByText('Before the refresh');
  await addMemory(owner, child, { title: 'After the refresh' });
  await syncDevice(owner);
  pullToRefresh();

  expect(await screen.findByText('After the refresh')).toBeOnTheScreen();
  expect(screen.queryByText('A hard night')).toBeNull();
  expect(await listTitles(viewer)).toEqual(['Before the refresh', 'After the refresh']);
});
