import { screen } from '@testing-library/react-native';
import { updateTimelineQuery } from '../../../src/store/timelineQuery.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const MEMORIES = [
  { date: '2025-04-20', kind: 'milestone', title: 'First smile' },
  { date: '2026-03-13', title: 'Baking the cake' },
  { date: '2026-03-14', title: 'Birthday party' },
];

async function openMap({ memories = MEMORIES, ...childFields } = {}) {
  const device = await createDevice();
  const child = await addChild(device, childFields);
  for (const memory of memories) await addMemory(device, child, memory);
  await renderApp(device, { initialUrl: '/collections' });
  await pressButton(/^Lifetime Map/);
}

test.each([
  'First year, 2025–2026, 2 memories, 1 milestone',
  'Age 1, Today, 1 memory',
  'Turns 2 on March 14, 2027',
])('labels a year "%s" for a screen reader', async (label) => {
  await openMap();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('opens the Timeline filtered to the pressed year', async () => {
  await openMap();

  await pressButton(/^First year/);

  expect(await screen.findByText('Baking the cake')).toBeOnTheScreen();
  expect(screen.queryByText('Birthday party')).toBeNull();
});

test('clears an earlier Timeline filter', async () => {
  await openMap();
  updateTimelineQuery({ filter: 'quotes' });

  await pressButton(/^Age 1,/);

  expect(await screen.findByText('Birthday party')).toBeOnTheScreen();
});

test('opens a past year without memories', async () => {
  await openMap({ memories: [{ date: '2026-06-01' }] });

  await pressButton('First year, No memories');

  expect(await screen.findByText('No memories from this year yet')).toBeOnTheScreen();
});

test('opens the Composer from an empty map', async () => {
  await openMap({ birthDate: '2026-06-17', memories: [] });

  await pressButton('Add a memory');

  expect(await screen.findByRole('heading', { name: 'New memory' })).toBeOnTheScreen();
});

test('marks today for a child past 18', async () => {
  await openMap({ birthDate: '2006-01-01', memories: [] });

  expect(await screen.findByRole('button', { name: /^Age 20, Today/ })).toBeOnTheScreen();
});
