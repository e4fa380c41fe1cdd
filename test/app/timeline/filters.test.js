import { screen, waitFor } from '@testing-library/react-native';
import { updateTimelineQuery } from '../../../src/store/timelineQuery.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory, createAudioAsset, createPhotoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption } from '../../support/userActions.js';

let device;
let child;

beforeEach(async () => {
  device = await createDevice({ plan: 'premium' });
  child = await addChild(device, { birthDate: '2024-02-29' });
});

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the texts in alphabetical order. */
function listVisibleTexts(pattern) {
  return screen.queryAllByText(pattern).map(getTextContent).sort();
}

describe('filter chips', () => {
  test.each([
    ['Quotes', ['My quote']],
    ['Voice', ['My occasion', 'My voice']],
    ['Milestones', ['My milestone']],
  ])('%s shows only its memories', async (chipLabel, expectedTitles) => {
    for (const kind of ['text', 'quote', 'photo', 'video', 'voice', 'milestone']) {
      await addMemory(device, child, { kind, title: `My ${kind}` });
    }
    const assets = [createPhotoAsset(device), createAudioAsset(device)];
    await addMemory(device, child, { kind: 'occasion', title: 'My occasion', assets });
    await renderApp(device);

    await selectOption(chipLabel);

    await waitFor(() => expect(listVisibleTexts(/^My /)).toEqual(expectedTitles));
  });

  test('an empty chip offers to show all memories', async () => {
    await addMemory(device, child, { title: 'First snow' });
    await renderApp(device);
    await selectOption('Quotes');
    await screen.findByText('No quotes here yet');

    await pressButton('Show all memories');

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
  });
});

describe('year of life', () => {
  beforeEach(async () => {
    for (const date of ['2024-02-29', '2025-02-27', '2025-02-28']) {
      await addMemory(device, child, { date, title: `On ${date}` });
    }
    await renderApp(device);
  });

  test.each([
    [0, ['On 2024-02-29', 'On 2025-02-27']],
    [1, ['On 2025-02-28']],
  ])(
    'ageInYears %i runs from that birthday to the day before the next',
    async (ageInYears, expectedTitles) => {
      updateTimelineQuery({ ageInYears });

      await waitFor(() => expect(listVisibleTexts(/^On 20/)).toEqual(expectedTitles));
    },
  );

  test('a year without memories has its own empty state', async () => {
    updateTimelineQuery({ ageInYears: 2 });

    expect(await screen.findByText('No memories from this year yet')).toBeOnTheScreen();
  });

  test('pressing the year shows all years again', async () => {
    updateTimelineQuery({ ageInYears: 0 });
    await waitFor(() => expect(listVisibleTexts(/^On 20/)).toHaveLength(2));

    await pressButton('First year. Show all years');

    expect(await screen.findByText('On 2025-02-28')).toBeOnTheScreen();
  });
});
