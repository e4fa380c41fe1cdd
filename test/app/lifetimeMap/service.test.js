import { getLifetimeMap } from '../../../src/services/lifetimeMap.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';

let device;

beforeEach(async () => {
  device = await createDevice({ plan: 'premium' });
});

function loadMap(child, today = '2026-06-17') {
  return getLifetimeMap(device.context, { childId: child.id, today });
}

test.each([
  ['the birth date', '2026-06-17'],
  ['the day before the birth date', '2026-06-16'],
])('has 1 current and 17 future years on %s', async (description, today) => {
  const child = await addChild(device, { birthDate: '2026-06-17' });

  const { years } = await loadMap(child, today);

  expect(years.map((year) => year.status)).toEqual(['current', ...Array(17).fill('future')]);
});

test.each([
  ['2025-03-14', '2025-03-14', 0, 0],
  ['2025-03-14', '2026-03-13', 0, 11],
  ['2025-03-14', '2026-03-14', 1, 0],
  ['2025-01-31', '2025-02-28', 0, 1],
  ['2025-01-31', '2025-03-30', 0, 1],
  ['2024-02-29', '2025-02-28', 1, 0],
])(
  'birthDate %s puts date %s in year %i, month %i',
  async (birthDate, date, yearIndex, monthIndex) => {
    const child = await addChild(device, { birthDate });
    await addMemory(device, child, { date });

    const { years } = await loadMap(child);

    expect(years[yearIndex].months[monthIndex]).toEqual({ memoryCount: 1, milestoneCount: 0 });
  },
);

test('counts a milestone as a memory too', async () => {
  const child = await addChild(device);
  await addMemory(device, child);
  await addMemory(device, child, { kind: 'milestone' });

  expect(await loadMap(child)).toMatchObject({ memoryCount: 2, milestoneCount: 1 });
});

test('omits a deleted memory', async () => {
  const child = await addChild(device);
  await deleteMemory(device.context, (await addMemory(device, child, { kind: 'photo' })).id);

  expect((await loadMap(child)).years[1]).toMatchObject({ memoryCount: 0, cover: null });
});

test('omits the memories of another child', async () => {
  await addMemory(device, await addChild(device, { name: 'Elias' }));

  expect((await loadMap(await addChild(device))).memoryCount).toBe(0);
});

test.each([
  ['milestone', 'earlier'],
  ['photo', 'later'],
])('with an earlier %s and a later photo, the cover is the %s one', async (kind, expectedName) => {
  const child = await addChild(device);
  const memories = {
    earlier: await addMemory(device, child, {
      kind,
      date: '2026-04-01',
      assets: [createPhotoAsset(device)],
    }),
    later: await addMemory(device, child, { kind: 'photo', date: '2026-05-01' }),
  };

  expect((await loadMap(child)).years[1].cover.id).toBe(memories[expectedName].media[0].id);
});

test('adds the adult years that have memories, and the current one', async () => {
  const child = await addChild(device, { birthDate: '2001-01-01' });
  await addMemory(device, child, { date: '2021-06-01' });

  const { years } = await loadMap(child);

  expect(years.slice(17).map((year) => year.ageInYears)).toEqual([17, 20, 25]);
});
