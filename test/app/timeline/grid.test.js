import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';
import {
  getUnlabelledDate,
  listTimelineRows,
} from '../../../src/components/timeline/timelineRows.js';
import { createDeviceWithChild } from '../../support/device.js';
import { getListScrollView, scrollUntil } from '../../support/features/timeline.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption } from '../../support/userActions.js';

/** Swipes the viewer to `pageIndex`, and returns the caption that matches `name`. */
function swipeToCaption(pageIndex, name) {
  const { width, height } = Dimensions.get('window');
  const nativeEvent = {
    contentOffset: { x: pageIndex * width, y: 0 },
    contentSize: { width: (pageIndex + 1) * width, height },
    layoutMeasurement: { width, height },
  };
  return scrollUntil(() => {
    fireEvent.scroll(getListScrollView(), { nativeEvent });
    return screen.getByRole('button', { name });
  });
}

test('each month has its own rows of three photos and videos', () => {
  const buildMemory = (date, types) => ({ date, media: types.map((type) => ({ type })) });
  const memories = [
    buildMemory('2026-06-02', ['photo', 'audio', 'video']),
    buildMemory('2026-06-01', ['photo', 'photo']),
    buildMemory('2026-05-31', ['photo']),
  ];

  const rows = listTimelineRows([{ memories }], { isGrid: true });

  const summaries = rows.map((row) => row.monthStart ?? row.tiles.length);
  expect(summaries).toEqual(['2026-06-01', 3, 1, '2026-05-01', 1]);
});

test.each([
  [[{ kind: 'tiles', tiles: [{ memory: { date: '2026-05-02' } }] }], '2026-05-02'],
  [[{ kind: 'photo', date: '2026-05-01' }], '2026-05-01'],
  [[{ kind: 'photo', date: '2026-05-01' }, { kind: 'heading' }], null],
])('the month floats over the rows %j only if they have no heading', (rows, expectedDate) => {
  expect(getUnlabelledDate(rows)).toBe(expectedDate);
});

describe('on the screen', () => {
  let device;
  let child;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild());
    await addMemory(device, child, { kind: 'photo', title: 'Beach', date: '2026-06-10' });
    await addMemory(device, child, { kind: 'text', title: 'Story', date: '2026-06-09' });
    await addMemory(device, child, {
      kind: 'photo',
      title: 'Bath',
      date: '2026-06-08',
      isPrivate: true,
    });
    await addMemory(device, child, { kind: 'video', title: 'Swing', date: '2026-05-01' });
    await renderApp(device);
  });

  test('Photos has a tile for each photo and video', async () => {
    await selectOption('Photos');

    const tiles = await screen.findAllByRole('button', { name: /2026, / });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
      'Beach, Jun 10, 2026, Photo',
      'Bath, Jun 8, 2026, Photo, Private',
      'Swing, May 1, 2026, Video',
    ]);
  });

  test("a video's tile shows its duration", async () => {
    await selectOption('Photos');

    expect(await screen.findByRole('button', { name: /, Video$/ })).toHaveTextContent(/0:\d\d/);
  });

  test('a tile decodes its image at its own size', async () => {
    await selectOption('Photos');

    const tile = await screen.findByRole('button', { name: 'Beach, Jun 10, 2026, Photo' });
    expect(tile.findByType(Image).props.enforceEarlyResizing).toBe(true);
  });

  test.each([
    ['newer', 0, 'Beach, Jun 10, 2026, 14 months. Open memory'],
    ['older', 2, 'Swing, May 1, 2026, 13 months. Open memory'],
  ])('the viewer swipes to the %s memory', async (direction, pageIndex, expectedName) => {
    await selectOption('Photos');
    await pressButton(/^Bath, .*Photo/);
    await screen.findByRole('button', { name: /^Bath, .*Open memory$/ });

    expect(await swipeToCaption(pageIndex, expectedName)).toBeOnTheScreen();
  });

  test('the viewer of Memory Detail swipes on too', async () => {
    await pressButton(/^Beach, /);
    await pressButton('Open photo 1 of 1');
    await screen.findByRole('button', { name: /Open memory$/ });

    expect(await swipeToCaption(1, /^Bath, .*Open memory$/)).toBeOnTheScreen();
  });

  test('the viewer keeps its photo when a newer one arrives', async () => {
    await selectOption('Photos');
    await pressButton(/^Beach, .*Photo/);
    await screen.findByRole('button', { name: /Open memory$/ });

    await addMemory(device, child, { kind: 'photo', title: 'Ducks' });

    await screen.findByRole('button', { name: /^Ducks, /, includeHiddenElements: true });
    expect(screen.getByRole('button', { name: /^Beach, .*Open memory$/ })).toBeOnTheScreen();
  });

  test("the viewer's caption opens the memory", async () => {
    await selectOption('Photos');
    await pressButton(/^Bath, .*Photo/);

    await pressButton(/Open memory$/);

    expect(await screen.findByRole('heading', { name: 'Bath' })).toBeOnTheScreen();
  });
});
