import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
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

describe('slider with a screen reader', () => {
  /** Opens the map of a newborn, and returns its scroll view's `scrollTo` mock. */
  async function openMeasuredMap() {
    const device = await createDevice();
    await addChild(device, { birthDate: '2026-06-17' });
    await renderApp(device, { initialUrl: '/lifetime-map' });
    await screen.findByRole('adjustable');
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    // 1,078 scrollable points equal the distance from the first year's centre to the last one's.
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 600 } } });
    fireEvent(scrollView, 'contentSizeChange', 390, 1678);
    return scrollView.instance.scrollTo.mockClear();
  }

  function adjustSlider(actionName) {
    fireEvent(screen.getByRole('adjustable', { name: 'Age' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }

  test('increment scrolls to the next year', async () => {
    const scrollTo = await openMeasuredMap();

    adjustSlider('increment');

    expect(scrollTo).toHaveBeenCalledWith({ y: expect.closeTo(118), animated: false });
  });

  test.each([
    [['increment', 'increment'], 'Age 2'],
    [['increment', 'increment', 'decrement'], 'Age 1'],
    [['decrement'], 'First year'],
  ])('after %j the value is "%s"', async (actionNames, expectedText) => {
    await openMeasuredMap();

    actionNames.forEach(adjustSlider);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expectedText });
  });
});
