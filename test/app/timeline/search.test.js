import { screen, waitFor } from '@testing-library/react-native';
import { createDeviceWithChild } from '../../support/device.js';
import { getListScrollView, listTimelineTitles } from '../../support/features/timeline.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild({ plan: 'free' }));
  await addMemory(device, child, {
    title: 'Åsa',
    body: 'Vi åt födelsedagstårta.',
    date: '2026-03-14',
  });
  await addMemory(device, child, { title: 'Ett får', body: 'Vi såg 100 djur med Linnéa.' });
  await addMemory(device, child, { kind: 'quote', title: 'Sure', body: 'I’m 100% awake' });
});

describe('matching', () => {
  test.each([
    ['ignores case', 'åsa', ['Åsa']],
    ['matches inside a word', 'tårta', ['Åsa']],
    ['normalizes decomposed letters', 'ta\u030arta', ['Åsa']],
    ['keeps å distinct from a', 'far', []],
    ['matches é with e', 'linnea', ['Ett får']],
    ['treats the percent sign as text', '100%', ['Sure']],
    ['treats the underscore as text', '_', []],
    ['matches a curly apostrophe with a straight one', "i'm", ['Sure']],
    ['requires every word, in any order', '  djur   vi ', ['Ett får']],
  ])('%s', async (description, searchText, expectedTitles) => {
    expect(await listTimelineTitles(device, child, { searchText })).toEqual(expectedTitles);
  });

  test('accepts a pasted text of 2,000 words', async () => {
    const searchText = 'tårta '.repeat(2000);

    expect(await listTimelineTitles(device, child, { searchText })).toEqual(['Åsa']);
  });

  test('combines with a date range', async () => {
    const range = { start: '2026-03-01', end: '2026-03-31' };

    expect(await listTimelineTitles(device, child, { searchText: 'vi', range })).toEqual(['Åsa']);
  });
});

describe('search box', () => {
  beforeEach(async () => {
    await renderApp(device);
    await screen.findByText('Ett får');
    await pressButton('Search memories');
    await screen.findByRole('searchbox');
  });

  test('narrows the Timeline as the user types', async () => {
    await typeText('Search memories', 'tårt');

    await waitFor(() => expect(screen.queryByText('Ett får')).not.toBeOnTheScreen());
    expect(screen.getByText('Åsa')).toBeOnTheScreen();
  });

  test('has its own empty state', async () => {
    await typeText('Search memories', 'zeppelin');

    expect(await screen.findByText('No memories found')).toBeOnTheScreen();
  });

  test('offers to drop a chip that hides every match, and keeps the text', async () => {
    await selectOption('Quotes');
    await typeText('Search memories', 'tårta');

    await pressButton('Search all memories');

    expect(await screen.findByText('Åsa')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('tårta');
  });

  test.each(['Clear the search text', 'Cancel'])('"%s" shows all memories again', async (label) => {
    await typeText('Search memories', 'zeppelin');
    await screen.findByText('No memories found');

    await pressButton(label);

    expect(await screen.findByText('Ett får')).toBeOnTheScreen();
  });

  test('scrolls the list to the top when the text changes', async () => {
    const { scrollTo } = getListScrollView().instance;
    scrollTo.mockClear();

    await typeText('Search memories', 'vi');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
  });
});
