import { screen, waitFor } from '@testing-library/react-native';
import { deleteMemory } from '../../../src/services/memories.js';
import { getOnThisDayOffer, listOnThisDayMemories } from '../../../src/services/onThisDay.js';
import { setAppState } from '../../support/appState.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

/** Returns a device whose child has one memory for each of `memoryFields`. */
async function createJournal(memoryFields, deviceOptions) {
  const device = await createDevice({ plan: 'premium', ...deviceOptions });
  const child = await addChild(device, { birthDate: '2024-01-10' });
  const memories = await Promise.all(
    memoryFields.map((fields) => addMemory(device, child, fields)),
  );
  return { device, memories, query: { childId: child.id, today: '2026-06-17' } };
}

describe('with Premium', () => {
  test.each([
    ['2025-03-03', '2026-03-03T00:10:00', '1 year ago'],
    ['2024-02-29', '2025-02-28T12:00:00', '1 year ago'],
    ['2024-03-03', '2026-03-03T23:50:00', '2 years ago'],
    ['2024-02-10', '2024-05-10T12:00:00', '3 months ago'],
  ])('the card shows a memory of %s at %s as "%s"', async (date, now, expectedText) => {
    const { device } = await createJournal([{ date }], { now });

    await renderApp(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the card features the memory that has a photo', async () => {
    const { device } = await createJournal([
      { date: '2025-06-17', title: 'A word' },
      { date: '2024-06-17', title: 'The beach', kind: 'photo' },
    ]);

    await renderApp(device);

    const name = 'On This Day, 2 years ago, The beach + 1 more memory';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('the card opens all its memories, by year', async () => {
    const { device } = await createJournal([{ date: '2024-06-17' }, { date: '2025-06-17' }]);
    await renderApp(device);

    await pressButton(/^On This Day/);

    const headings = await screen.findAllByRole('heading', { name: /ago$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      '1 year ago',
      '2 years ago',
    ]);
  });

  test('the card follows the date when the app returns to the foreground', async () => {
    const { device } = await createJournal([{ date: '2025-06-17' }, { date: '2024-06-18' }]);
    await renderApp(device);
    await screen.findByText('1 year ago');

    device.adapters.clock.setNow('2026-06-18T07:00:00');
    setAppState('active');

    expect(await screen.findByText('2 years ago')).toBeOnTheScreen();
  });

  test('the card follows the date at midnight', async () => {
    const { device } = await createJournal([{ date: '2025-06-17' }, { date: '2024-06-18' }], {
      now: '2026-06-17T23:59:59',
    });
    await renderApp(device);
    await screen.findByText('1 year ago');

    device.adapters.clock.advanceTime(1000);

    expect(await screen.findByText('2 years ago')).toBeOnTheScreen();
  });

  test('the screen has an empty state', async () => {
    const { device } = await createJournal([{ date: '2025-06-16' }]);

    await renderApp(device, { initialUrl: '/on-this-day' });

    expect(await screen.findByText('Nothing from this day yet')).toBeOnTheScreen();
  });

  test('earlier months are omitted once the journal has an earlier year', async () => {
    const { device, query } = await createJournal([{ date: '2025-01-01' }, { date: '2026-05-17' }]);

    expect(await listOnThisDayMemories(device.context, query)).toEqual([]);
  });

  test('a deleted memory is omitted', async () => {
    const { device, query, memories } = await createJournal([
      { date: '2025-06-17' },
      { date: '2025-01-01' },
    ]);

    await deleteMemory(device.context, memories[0].id);

    expect(await listOnThisDayMemories(device.context, query)).toEqual([]);
  });
});

describe('on the free plan', () => {
  let device;
  let query;

  beforeEach(async () => {
    ({ device, query } = await createJournal([{ date: '2025-06-17' }], { plan: 'free' }));
  });

  test('the service requires Premium', async () => {
    await expect(listOnThisDayMemories(device.context, query)).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test('the locked screen opens the Premium sheet', async () => {
    await renderApp(device, { initialUrl: '/on-this-day' });

    await pressButton('See Premium');

    expect(await screen.findByText('Remember this day?')).toBeOnTheScreen();
  });

  test('the offer opens the Premium sheet', async () => {
    await renderApp(device);

    await pressButton(/^On This Day, 1 year ago/);

    expect(await screen.findByText('Remember this day?')).toBeOnTheScreen();
  });

  test('there is no offer on a day without memories', async () => {
    expect(await getOnThisDayOffer(device.context, { ...query, today: '2026-06-18' })).toBeNull();
  });

  test('a dismissed offer does not return the next year', async () => {
    await renderApp(device);

    await pressButton('Do not show this again');

    await waitFor(() => expect(screen.queryByText('1 year ago')).not.toBeOnTheScreen());
    expect(await getOnThisDayOffer(device.context, { ...query, today: '2027-06-17' })).toBeNull();
  });
});
