import {
  applyBulkChange,
  previewBulkChange,
  undoBulkChange,
} from '../../../src/services/selection/changes.js';
import { listIds } from '../../../src/utils/collections.js';
import { startContributionScenario } from '../../support/features/family.js';
import { addLinkedMemories, createDeviceWithSiblings } from '../../support/features/siblings.js';
import { addDailyMemories } from '../../support/features/timeline.js';
import { addMemory } from '../../support/fixtures.js';
import { syncDevices } from '../../support/sync.js';
import { editMemory, findMemory, listTitles, saveRow } from '../../support/syncScenario.js';

function changeMemories({ context }, memories, change, task) {
  return applyBulkChange(context, { ...change, memoryIds: listIds(memories) }, task);
}

function listValues(device, memories, field) {
  return Promise.all(memories.map(async (memory) => (await findMemory(device, memory))[field]));
}

describe('on one device', () => {
  let scenario;
  let phone;
  let child;

  beforeEach(async () => {
    scenario = await createDeviceWithSiblings();
    ({ phone, child } = scenario);
  });

  describe.each([
    [{ action: 'share' }, 'isPrivate', false],
    [{ action: 'hide' }, 'isPrivate', true],
    [{ action: 'delete' }, 'deletedAt', expect.any(String)],
    [{ action: 'changeDate', date: '2026-03-01' }, 'date', '2026-03-01'],
  ])('%j', (change, field, expectedValue) => {
    let memories;

    beforeEach(async () => {
      memories = [
        await addMemory(phone, child, { date: '2026-06-01', isPrivate: true }),
        await addMemory(phone, child, { date: '2026-06-02', isPrivate: false }),
      ];
    });

    test('changes every memory', async () => {
      await changeMemories(phone, memories, change);

      expect(await listValues(phone, memories, field)).toEqual([expectedValue, expectedValue]);
    });

    test("is undone to each memory's own values", async () => {
      const { undoEntries } = await changeMemories(phone, memories, change);

      await undoBulkChange(phone.context, undoEntries);

      expect(await Promise.all(memories.map((memory) => findMemory(phone, memory)))).toMatchObject([
        { date: '2026-06-01', isPrivate: true, deletedAt: null },
        { date: '2026-06-02', isPrivate: false, deletedAt: null },
      ]);
    });
  });

  test('Undo keeps a memory private that was edited after it was hidden', async () => {
    const memory = await addMemory(phone, child);
    const { undoEntries } = await changeMemories(phone, [memory], { action: 'hide' });
    phone.adapters.clock.advanceTime(1000);
    await editMemory(phone, memory, { body: 'Only for me.' });

    await undoBulkChange(phone.context, undoEntries);

    expect(await findMemory(phone, memory)).toMatchObject({ isPrivate: true });
  });

  test('sharing skips a conflict copy', async () => {
    const memory = await addMemory(phone, child, { isPrivate: true });
    await saveRow(phone, 'memory', { ...memory, isConflictCopy: true });

    await changeMemories(phone, [memory], { action: 'share' });

    expect(await findMemory(phone, memory)).toMatchObject({ isPrivate: true });
  });

  test('a new date also changes a title that names the date', async () => {
    const fields = { title: 'Moment on June 17, 2026', titleSuggested: true };
    const memory = await addMemory(phone, child, fields);

    await changeMemories(phone, [memory], { action: 'changeDate', date: '2026-03-01' });

    expect(await findMemory(phone, memory)).toMatchObject({ title: 'Moment on March 1, 2026' });
  });

  test.each([
    [{ action: 'hide' }, false, { isPrivate: true }],
    [{ action: 'delete' }, false, { deletedAt: expect.any(String) }],
    [{ action: 'changeDate', date: '2026-03-01' }, false, { date: '2026-03-01' }],
    [{ action: 'share' }, true, { isPrivate: true }],
  ])('%j follows the rule for a linked memory', async (change, isPrivate, expectedFields) => {
    const [memory, linkedMemory] = await addLinkedMemories(scenario, { isPrivate });

    await changeMemories(phone, [memory], change);

    expect(await findMemory(phone, linkedMemory)).toMatchObject(expectedFields);
  });

  test.each([
    ['the child', '2025-03-13'],
    ['a linked sibling', '2026-01-31'],
  ])('rejects a date before the birthDate of %s', async (description, date) => {
    const [memory] = await addLinkedMemories(scenario);

    const change = changeMemories(phone, [memory], { action: 'changeDate', date });

    await expect(change).rejects.toMatchObject({ code: 'date_before_birth' });
  });

  test('reports progress after each batch', async () => {
    const memories = await addDailyMemories(phone, child, 101);
    const onProgress = jest.fn();

    await changeMemories(phone, memories, { action: 'hide' }, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('a cancel after the first batch changes no memory', async () => {
    const memories = await addDailyMemories(phone, child, 101);
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    const change = changeMemories(phone, memories, { action: 'hide' }, task);

    await expect(change).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listValues(phone, memories, 'isPrivate')).not.toContain(true);
  });
});

describe('in a shared journal', () => {
  test("a contributor's change skips the owner's memory", async () => {
    const { owner, member, child, memory } = await startContributionScenario();
    const ownerMemory = await addMemory(owner, child, { title: 'First snow' });
    await syncDevices(owner, member);

    await changeMemories(member, [memory, ownerMemory], { action: 'delete' });
    await syncDevices(member, owner);

    expect(await listTitles(owner)).toEqual(['First snow']);
  });

  test.each([
    ['hide', 1],
    ['delete', 1],
    ['share', 0],
  ])('the preview of %s counts %i lost by their author', async (action, authorLossCount) => {
    const { owner, child, memory } = await startContributionScenario();
    const memoryIds = listIds([memory, await addMemory(owner, child)]);

    const preview = await previewBulkChange(owner.context, { action, memoryIds });

    expect(preview).toMatchObject({ authorLossCount });
  });

  test.each(['hide', 'delete'])(
    'Undo of a synced %s returns the memory to the family',
    async (action) => {
      const { owner, member, memory } = await startContributionScenario();
      const { undoEntries } = await changeMemories(owner, [memory], { action });
      await syncDevices(owner, member);

      await undoBulkChange(owner.context, undoEntries);
      await syncDevices(owner, member);

      expect(await listTitles(member)).toEqual(['At the lake']);
    },
  );
});
