import { saveCustomMilestone } from '../../../src/services/milestones.js';
import { createDevice } from '../../support/device.js';
import { listTimelineTitles } from '../../support/features/timeline.js';
import { addChild, addMemory } from '../../support/fixtures.js';

const FIRST_HAIRCUT_ID = '02c79ef0-1a93-4270-a083-859eab5f4322';
const STANDS_ALONE_ID = '831c1906-bcbe-4dff-af72-e6ffe4531ccd';

let device;
let child;

const searchTitles = (searchText) => listTimelineTitles(device, child, { searchText });

beforeEach(async () => {
  device = await createDevice({ plan: 'premium' });
  child = await addChild(device, { birthDate: '2022-03-14' });
  await addMemory(device, child, { title: 'Unrelated' });
});

test.each([
  ['zoe', 'Zoë'],
  ['jurgen', 'Jürgen'],
  ['joao', 'João'],
  ['izmir', 'İzmir'],
  ['Zoë', 'Zoe'],
  ['3,5', '3,5 kg'],
])('%s finds %s', async (searchText, title) => {
  await addMemory(device, child, { title });

  expect(await searchTitles(searchText)).toEqual([title]);
});

test.each(['"älgen"', '”älgen”', "'älgen'", 'älgen.', 'älgen, öland', 'älgen,öland', '(öland)?'])(
  'ignores the punctuation of %s',
  async (searchText) => {
    await addMemory(device, child, { title: 'Älgen på Öland' });

    expect(await searchTitles(searchText)).toEqual(['Älgen på Öland']);
  },
);

describe('a milestone', () => {
  const fields = { kind: 'milestone', title: 'Bye, curls' };

  test.each(['haircut', 'First haircut', 'klippning', 'haircut curls'])(
    'is found by %s, whatever its title',
    async (searchText) => {
      await addMemory(device, child, { ...fields, milestoneId: FIRST_HAIRCUT_ID });

      expect(await searchTitles(searchText)).toEqual(['Bye, curls']);
    },
  );

  test('is not found by the Swedish "tand" inside its English name', async () => {
    await addMemory(device, child, { ...fields, milestoneId: STANDS_ALONE_ID });

    expect(await searchTitles('tand')).toEqual([]);
  });

  test('that is custom is found by its current name', async () => {
    const { id } = await saveCustomMilestone(device.context, { childId: child.id, title: 'Bob' });
    await addMemory(device, child, { ...fields, milestoneId: id });

    await saveCustomMilestone(device.context, { id, title: 'Chez André' });

    expect(await searchTitles('andre')).toEqual(['Bye, curls']);
    expect(await searchTitles('bob')).toEqual([]);
  });
});

test('does not find a day inside a longer number', async () => {
  await addMemory(device, child, { title: 'Moment on July 25, 2023', date: '2023-07-25' });
  await addMemory(device, child, { title: 'Due on 2 July', date: '2023-01-10' });

  expect(await searchTitles('2 july')).toEqual(['Due on 2 July']);
});

describe('a period', () => {
  beforeEach(async () => {
    await addMemory(device, child, { title: 'Like July 2023', date: '2025-01-05' });
    await addMemory(device, child, { title: 'Lake', date: '2024-07-01' });
    await addMemory(device, child, { title: 'Snow', date: '2023-12-31' });
    await addMemory(device, child, { title: 'Beach', date: '2023-07-04' });
  });

  test.each([
    ['2023', ['Like July 2023', 'Snow', 'Beach']],
    ['july 2023', ['Like July 2023', 'Beach']],
    ['juli', ['Lake', 'Beach']],
    ['snow 2023', ['Snow']],
    ['2023-07', ['Beach']],
    ['4 juli 2023', ['Beach']],
    ['July 4th, 2023', ['Beach']],
    ['4', []],
  ])('%s finds %j', async (searchText, expectedTitles) => {
    expect(await searchTitles(searchText)).toEqual(expectedTitles);
  });
});
