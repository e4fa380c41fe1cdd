import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { screen } from '@testing-library/react-native';
import { buildPassage } from '../../../src/utils/searchPassage.js';
import { listSearchWords } from '../../../src/utils/searchTerms.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, typeText } from '../../support/userActions.js';

const MARKED_STYLE = { fontFamily: 'WorkSans_700Bold' };
const LONG_TEXT = `${'We walked and walked.\n'.repeat(20)}At the very last bend, Zoë waved.`;

test.each([
  ['zoe', 'With Zoë today', 'With [Zoë] today'],
  ['izmir sun', 'İzmir in the sun', '[İzmir] in the [sun]'],
  ['strasse cat', 'Straße 👨‍👩‍👧 cat', '[Straße] 👨‍👩‍👧 [cat]'],
  ['"tårta".', 'Tårta och glasstårta', '[Tårta] och glass[tårta]'],
  ['far', 'Ett får och farmor', 'Ett får och [far]mor'],
  ['snow owl', 'Snowl', '[Snowl]'],
  ['zoe', LONG_TEXT, '…very last bend, [Zoë] waved.'],
])('case %#: marks %s', (searchText, text, expectedText) => {
  const segments = buildPassage(text, listSearchWords(searchText), 40);

  const texts = segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text));
  expect(texts.join('')).toBe(expectedText);
});

describe('a result', () => {
  async function searchForMemory(fields, searchText) {
    const { device, child } = await createDeviceWithChild();
    await addMemory(device, child, fields);
    await renderApp(device);
    await pressButton('Search memories');
    await screen.findByRole('searchbox');
    await typeText('Search memories', searchText);
  }

  test.each(['text', 'quote'])('of kind %s shows the marked passage', async (kind) => {
    await searchForMemory({ kind, body: LONG_TEXT }, 'zoe');

    expect(await screen.findByText(/^…very last bend, Zoë waved/)).toBeOnTheScreen();
    expect(screen.getByText('Zoë')).toHaveStyle(MARKED_STYLE);
  });

  test('shows the milestone name that matched', async () => {
    const { id } = STANDARD_MILESTONES.find(({ standardKey }) => standardKey === 'firstHaircut');

    await searchForMemory({ kind: 'milestone', milestoneId: id }, 'haircut');

    expect(await screen.findByText('First haircut')).toBeOnTheScreen();
    expect(screen.getByText('haircut')).toHaveStyle(MARKED_STYLE);
  });
});
