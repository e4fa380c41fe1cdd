import { act, screen, waitFor } from '@testing-library/react-native';
import { applyBulkChange } from '../../../src/services/selection/changes.js';
import {
  getCursorAbove,
  getNewerTimelinePage,
  listTimelineMonths,
} from '../../../src/services/timeline.js';
import { jumpToDate } from '../../../src/store/timelineQuery.js';
import { listIds } from '../../../src/utils/collections.js';
import { createDevice } from '../../support/device.js';
import {
  addDailyMemories,
  listLoadedTitles,
  scrollUntil,
} from '../../support/features/timeline.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption } from '../../support/userActions.js';

let device;
let child;

beforeEach(async () => {
  device = await createDevice();
  child = await addChild(device, { birthDate: '2008-06-18' });
});

test.each([
  [{}, [1, 2]],
  [{ filter: 'quotes' }, [1]],
  [{ searchText: 'snow' }, [1, 1]],
])('counts the memories of each month for the query %j', async (query, expectedCounts) => {
  await addMemory(device, child, { date: '2026-01-31', title: 'Snow' });
  await addMemory(device, child, { date: '2026-02-01', title: 'More snow' });
  await addMemory(device, child, { date: '2026-02-28', kind: 'quote' });

  const months = await listTimelineMonths(device.context, { childId: child.id, ...query });

  expect(months.map((month) => month.memoryCount)).toEqual(expectedCounts);
});

test('a newer page extends to the end of a month', async () => {
  await addDailyMemories(device, child, 60);
  const cursor = getCursorAbove('2026-04-20');

  const { memories } = await getNewerTimelinePage(device.context, { childId: child.id }, cursor);

  expect([memories[0].date, memories.at(-1).date]).toEqual(['2026-05-31', '2026-04-21']);
});

test('the first month of 18 years is three taps away', async () => {
  await addDailyMemories(device, child, 31);
  await addMemory(device, child, { date: '2008-06-30', title: 'Coming home' });
  await renderApp(device);

  await pressButton('June 2026. Go to another month');
  await selectOption('2008, 1 memory');
  await pressButton('June, 1 memory');

  expect(await screen.findByText('Coming home')).toBeOnTheScreen();
});

describe('after a jump into 150 memories', () => {
  let memories;

  beforeEach(async () => {
    memories = await addDailyMemories(device, child, 150);
    await renderApp(device);
    await screen.findByText('Memory 1');
    act(() => jumpToDate('2026-02-28'));
    await screen.findByText('Memory 109');
    await scrollUntil(() => expect(listLoadedTitles()).toHaveLength(150));
  });

  test('the list has loaded both ways, in order', () => {
    expect(listLoadedTitles()).toEqual(memories.map((memory) => memory.title));
  });

  test('a change of many memories keeps the others loaded', async () => {
    const memoryIds = listIds(memories.slice(0, 21));

    await applyBulkChange(device.context, { action: 'delete', memoryIds });

    await waitFor(() => expect(listLoadedTitles()).toHaveLength(129));
  });
});
