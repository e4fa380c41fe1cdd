import { addDays } from '@minnebo/domain/calendarDate.js';
import { saveChild } from '../../../src/services/children/children.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { saveRecapStory } from '../../../src/services/recaps/editing.js';
import { generateDueRecaps } from '../../../src/services/recaps/generation.js';
import { getRecap, getRecapPage } from '../../../src/services/recaps/recaps.js';
import { updateSettings } from '../../../src/services/settings.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { setMembership } from '../../support/features/membership.js';
import {
  addMemories,
  addWeekRecap,
  createDeviceWithRecap,
  editMemoryLater,
  listRecaps,
} from '../../support/features/recaps.js';
import { addMemory } from '../../support/fixtures.js';
import { listRows, saveRow } from '../../support/syncScenario.js';

const TWO_MEMORIES = [{ date: '2026-06-08' }, { date: '2026-06-14' }];
const LAST_SUMMER = [{ date: '2025-07-01' }, { date: '2025-07-02' }, { date: '2025-07-03' }];

async function listRanges(device, child, period) {
  return (await listRecaps(device, child, period)).map(({ start, end }) => `${start}/${end}`);
}

describe('a new recap', () => {
  test('is generated when a third memory is backfilled into a week', async () => {
    const { device, child } = await createDeviceWithRecap(TWO_MEMORIES);
    expect(await listRanges(device, child)).toEqual([]);

    await addMemory(device, child, { date: '2026-06-10' });

    expect(await listRanges(device, child)).toEqual(['2026-06-08/2026-06-14']);
  });

  test('is generated for each missed week, month, year of life and calendar year', async () => {
    const { device, child } = await createDeviceWithRecap(LAST_SUMMER);

    expect(await listRanges(device, child)).toEqual([
      '2025-03-14/2026-03-13',
      '2025-01-01/2025-12-31',
      '2025-07-01/2025-07-31',
      '2025-06-30/2025-07-06',
    ]);
  });

  test('is not generated for the current week', async () => {
    const { recap } = await createDeviceWithRecap([{}, {}, {}]);

    expect(recap).toBeUndefined();
  });

  test('does not count a private memory toward the minimum', async () => {
    const { recap } = await createDeviceWithRecap([
      ...TWO_MEMORIES,
      { date: '2026-06-10', isPrivate: true },
    ]);

    expect(recap).toBeUndefined();
  });

  test('uses neither a private nor a deleted memory', async () => {
    const { device, child } = await createDeviceWithChild();
    await addMemories(device, child);
    const fields = { kind: 'photo', date: '2026-06-09', title: 'Secret' };
    await addMemory(device, child, { ...fields, isPrivate: true });
    await deleteMemory(device.context, (await addMemory(device, child, fields)).id);

    expect(await listRecaps(device, child)).toMatchObject([
      { memoryCount: 3, collageItems: [], story: expect.not.stringContaining('Secret') },
    ]);
  });

  test.each(['free', 'lapsed'])('is not generated on the %s plan', async (plan) => {
    const { recap } = await addWeekRecap(await createDevice({ plan }));

    expect(recap).toBeUndefined();
  });

  test('is not generated on the device of a contributor', async () => {
    const { device, child } = await createDeviceWithChild();
    await addMemories(device, child);
    await setMembership(device, child, { role: 'contributor', ownerPlan: 'premium' });

    expect(await listRanges(device, child)).toEqual([]);
  });
});

describe('generateDueRecaps', () => {
  test('stores only an empty marker of the newest period', async () => {
    const { device } = await createDeviceWithRecap(LAST_SUMMER);

    await generateDueRecaps(device.context);

    expect(await listRows(device, 'recap')).toMatchObject([
      { end: '2026-03-13', story: '', memoryIds: [] },
    ]);
  });

  test('keeps the periods up to that marker available after a lapse', async () => {
    const { device, child } = await createDeviceWithRecap(LAST_SUMMER);
    const expectedRanges = await listRanges(device, child);
    device.adapters.billing.setPlan('lapsed');

    await addMemories(device, child);

    expect(await listRanges(device, child)).toEqual(expectedRanges);
  });
});

describe('an automatic story', () => {
  const FIRST_WEEK = Array(3).fill({ date: '2025-03-15' });

  test.each([
    [{ name: 'Nora' }, /^This week Nora had 3 moments/],
    [{ birthDate: '2025-03-12' }, /It all began on March 12, the day Mira was born/],
    [{ birthDate: '2025-01-14' }, /Mira was 2 months old/],
  ])('follows the correction %j', async (correction, expectedStory) => {
    const { device, child, recap } = await createDeviceWithRecap(FIRST_WEEK);

    await saveChild(device.context, { ...child, ...correction });

    expect((await getRecap(device.context, recap.id)).story).toMatch(expectedStory);
  });

  test('follows the language', async () => {
    const { device, recap } = await createDeviceWithRecap();

    await updateSettings(device.context, { language: 'sv' });

    expect((await getRecap(device.context, recap.id)).story).toMatch(/^Den här veckan fick Mira 3/);
  });

  test('replaces the template story that version 1.0.0 has stored', async () => {
    const { device, child, memories, recap } = await createDeviceWithRecap();
    const story = 'This week Mira had 3 moments, including glimpses of June 8.';
    await saveRow(device, 'recap', { ...recap, story, updatedAt: memories[2].updatedAt });

    await generateDueRecaps(device.context);

    expect(await listRecaps(device, child)).toMatchObject([{ id: recap.id, story: recap.story }]);
  });
});

describe('an existing recap', () => {
  test('gains a backfilled memory', async () => {
    const { device, child, recap } = await createDeviceWithRecap();
    await addMemory(device, child, { date: '2026-06-09' });

    expect((await getRecap(device.context, recap.id)).memoryCount).toBe(4);
  });

  test('stops quoting a title that was rewritten', async () => {
    const { device, memories, recap } = await createDeviceWithRecap();
    await editMemoryLater(device, memories[1], { title: 'A day at home' });

    expect((await getRecap(device.context, recap.id)).story).toContain(
      '“Puddles”, “A day at home” and “Pancakes”',
    );
  });

  test('loses a memory that moved to another period', async () => {
    const { device, memories, recap } = await createDeviceWithRecap([
      ...TWO_MEMORIES,
      ...TWO_MEMORIES,
    ]);
    await editMemoryLater(device, memories[0], { date: '2026-06-16' });

    expect((await getRecap(device.context, recap.id)).memoryCount).toBe(3);
  });

  test('keeps an edited story and its memories', async () => {
    const { device, child, recap } = await createDeviceWithRecap();
    await saveRecapStory(device.context, { id: recap.id, story: 'Our own words.' });
    await addMemory(device, child, { date: '2026-06-09' });

    expect(await getRecap(device.context, recap.id)).toMatchObject({
      story: 'Our own words.',
      memoryCount: 3,
      addedMemoryCount: 1,
    });
  });

  test('loses a memory that became private', async () => {
    const { device, child, memories, recap } = await createDeviceWithRecap();
    await addMemory(device, child, { date: '2026-06-09' });

    await editMemoryLater(device, memories[1], { isPrivate: true });

    expect(await getRecap(device.context, recap.id)).toMatchObject({
      story: expect.not.stringContaining('fever'),
      memoryCount: 3,
    });
  });

  test.each([
    ['deleted', (device, memory) => deleteMemory(device.context, memory.id)],
    ['moved', (device, memory) => editMemoryLater(device, memory, { date: '2026-04-16' })],
  ])('leaves the list when one of its 3 memories is %s', async (description, removeMemory) => {
    const { device, child, memories } = await createDeviceWithRecap();

    await removeMemory(device, memories[0]);

    expect(await listRanges(device, child)).toEqual([]);
  });

  test('stays in the list without memories when its story is edited', async () => {
    const { device, child, memories, recap } = await createDeviceWithRecap();
    await saveRecapStory(device.context, { id: recap.id, story: 'Our own words.' });

    for (const { id } of memories) await deleteMemory(device.context, id);

    expect(await listRanges(device, child)).toEqual(['2026-06-08/2026-06-14']);
  });

  test('is replaced in the list when a corrected birthDate moves the year of life', async () => {
    const { device, child } = await createDeviceWithRecap(LAST_SUMMER);
    await saveChild(device.context, { ...child, birthDate: '2025-03-12' });

    expect(await listRanges(device, child, 'year')).toEqual([
      '2025-03-12/2026-03-11',
      '2025-01-01/2025-12-31',
    ]);
  });
});

test('getRecapPage continues at nextOffset', async () => {
  const { device, child } = await createDeviceWithRecap(
    Array.from({ length: 9 * 3 }, (_, index) => ({
      date: addDays('2025-04-07', 7 * (index % 9)),
    })),
  );
  const query = { childId: child.id, period: 'week' };
  const { nextOffset } = await getRecapPage(device.context, query);

  const lastPage = await getRecapPage(device.context, query, nextOffset);

  expect(lastPage).toMatchObject({ items: [{ start: '2025-04-07' }], nextOffset: null });
});
