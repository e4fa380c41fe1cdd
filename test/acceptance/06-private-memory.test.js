import { screen } from '@testing-library/react-native';
import { openComposer, submitComposer } from '../support/composer.js';
import { startSharedScenario } from '../support/family.js';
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
  await addMemory(owner, child, { title: 'First snow' });
  await syncDevice(owner);
  await renderApp(viewer);
  await syncDevice(viewer);

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
  expect(screen.queryByText('A hard night')).toBeNull();
  expect(await listTitles(viewer)).toEqual(['First snow']);
});
