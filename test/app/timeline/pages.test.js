import { deleteMemory } from '../../../src/services/memories.js';
import { getTimelinePage, patchTimelinePages } from '../../../src/services/timeline.js';
import { listIds } from '../../../src/utils/collections.js';
import { createDeviceWithChild } from '../../support/device.js';
import { listTimelineTitles } from '../../support/features/timeline.js';
import { addChild, addMemory } from '../../support/fixtures.js';

describe('getTimelinePage', () => {
  let device;
  let child;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild());
  });

  test('orders by date, and within a date by creation, newest first', async () => {
    await addMemory(device, child, { title: 'Morning', date: '2026-06-01' });
    await addMemory(device, child, { title: 'Evening', date: '2026-06-01' });
    await addMemory(device, child, { title: 'Backfilled', date: '2025-06-01' });

    expect(await listTimelineTitles(device, child)).toEqual(['Evening', 'Morning', 'Backfilled']);
  });

  test('continues on the next page within one date', async () => {
    for (let number = 1; number <= 32; number += 1) {
      await addMemory(device, child, { title: `Memory ${number}` });
    }
    const query = { childId: child.id };
    const { nextCursor } = await getTimelinePage(device.context, query);

    const secondPage = await getTimelinePage(device.context, query, nextCursor);

    expect(secondPage).toMatchObject({
      memories: [{ title: 'Memory 2' }, { title: 'Memory 1' }],
      nextCursor: null,
    });
  });

  test('omits a deleted memory', async () => {
    const memory = await addMemory(device, child);

    await deleteMemory(device.context, memory.id);

    expect(await listTimelineTitles(device, child)).toEqual([]);
  });

  test("omits another child's memory", async () => {
    await addMemory(device, await addChild(device, { name: 'Elias' }));

    expect(await listTimelineTitles(device, child)).toEqual([]);
  });
});

describe('patchTimelinePages', () => {
  const june = { id: 'june', date: '2026-06-01' };
  const april = { id: 'april', date: '2026-04-01' };
  const pages = [
    { memories: [june], previousCursor: null, nextCursor: june },
    { memories: [april], previousCursor: june, nextCursor: april },
  ];

  test.each([
    [
      'inserts a new memory by date',
      'new',
      [{ id: 'new', date: '2026-05-01' }],
      [['june'], ['new', 'april']],
    ],
    [
      'moves a memory whose date changed',
      'april',
      [{ id: 'april', date: '2026-06-02' }],
      [['april', 'june'], []],
    ],
    ['removes a memory that no longer matches', 'june', [], [[], ['april']]],
    [
      'ignores a memory beyond the loaded pages',
      'old',
      [{ id: 'old', date: '2025-01-01' }],
      [['june'], ['april']],
    ],
  ])('%s', (description, changedId, currentMemories, expectedIds) => {
    const patchedPages = patchTimelinePages(pages, new Set([changedId]), currentMemories);

    expect(patchedPages.map((page) => listIds(page.memories))).toEqual(expectedIds);
  });
});
