import { waitFor } from '@testing-library/react-native';
import { memoryTable } from '../../../src/database/memories/memories.js';
import { previewExport } from '../../../src/services/backup/export/contents.js';
import { deleteMemory } from '../../../src/services/memories.js';
import {
  acceptRecapSuggestion,
  regenerateRecap,
  saveRecapStory,
  suggestRecapStory,
} from '../../../src/services/recaps/editing.js';
import { getRecap, getRecapMemoryPage } from '../../../src/services/recaps/recaps.js';
import { sendRecap, withdrawRecap } from '../../../src/services/recaps/sending.js';
import { updateSettings } from '../../../src/services/settings.js';
import { setMembership } from '../../support/features/membership.js';
import {
  createDeviceWithRecap,
  editMemoryLater,
  listRecaps,
} from '../../support/features/recaps.js';
import { addMemory } from '../../support/fixtures.js';

const PHOTO = { kind: 'photo', date: '2026-06-10' };

async function createDeviceWithEditedRecap(story = 'A fever, then pancakes.', fieldLists) {
  const journal = await createDeviceWithRecap(fieldLists);
  await saveRecapStory(journal.device.context, { id: journal.recap.id, story });
  return journal;
}

describe('the collage', () => {
  test('is spread over the memories', async () => {
    const { memories, recap } = await createDeviceWithRecap(Array(9).fill(PHOTO));

    expect(recap.collageItems.map((item) => item.recordId)).toEqual(
      [1, 4, 7].map((index) => memories[index].id),
    );
  });

  test('drops a photo that became private', async () => {
    const { device, memories, recap } = await createDeviceWithEditedRecap(
      'Sun.',
      Array(3).fill(PHOTO),
    );

    await editMemoryLater(device, memories[0], { isPrivate: true });

    expect((await getRecap(device.context, recap.id)).collageItems).toHaveLength(2);
  });
});

test('getRecapMemoryPage lists the undeleted memories, oldest first', async () => {
  const { device, memories, recap } = await createDeviceWithEditedRecap();
  await deleteMemory(device.context, memories[1].id);

  const { items } = await getRecapMemoryPage(device.context, recap.id);

  expect(items.map(({ title }) => title)).toEqual(['Puddles', 'Pancakes']);
});

describe('saveRecapStory', () => {
  test.each([
    ['story_required', ' \n'],
    ['text_too_long', 'a'.repeat(5001)],
  ])('rejects with %s', async (code, story) => {
    const { device, recap } = await createDeviceWithRecap();

    await expect(saveRecapStory(device.context, { id: recap.id, story })).rejects.toMatchObject({
      code,
    });
  });

  test('keeps an edit that was stored after baseStory', async () => {
    const { device, recap } = await createDeviceWithRecap();
    const edit = { id: recap.id, baseStory: recap.story };
    await saveRecapStory(device.context, { ...edit, story: 'From the tablet.' });

    await saveRecapStory(device.context, { ...edit, story: 'From the phone.' });

    expect((await getRecap(device.context, recap.id)).story).toBe(
      'From the tablet.\n\nFrom the phone.',
    );
  });
});

describe('the count in the story agrees with an added memory', () => {
  test('after a suggestion was saved unchanged', async () => {
    const { device, child, recap } = await createDeviceWithEditedRecap('Sun.');
    const suggestion = await suggestRecapStory(device.context, recap.id);
    await acceptRecapSuggestion(device.context, { id: recap.id, suggestion, baseStory: 'Sun.' });

    await addMemory(device, child, { date: '2026-06-09' });

    expect(await getRecap(device.context, recap.id)).toMatchObject({
      story: expect.stringContaining('had 4 moments'),
      memoryCount: 4,
    });
  });

  test('after an edit that kept the opening', async () => {
    const story = 'This week Mira had 3 moments, all of them wet.';
    const { device, child, recap } = await createDeviceWithEditedRecap(story);
    await addMemory(device, child, { date: '2026-06-09' });

    await saveRecapStory(device.context, {
      id: recap.id,
      story,
      baseStory: story,
      shouldRelist: true,
    });

    expect(await getRecap(device.context, recap.id)).toMatchObject({
      story: 'This week Mira had 4 moments, all of them wet.',
      memoryCount: 4,
    });
  });
});

test('suggestRecapStory quotes the shared memories of the period', async () => {
  const { device, child, memories, recap } = await createDeviceWithEditedRecap();
  await editMemoryLater(device, memories[1], { isPrivate: true });
  await addMemory(device, child, { date: '2026-06-09', title: 'Unlisted' });

  expect((await suggestRecapStory(device.context, recap.id)).story).toContain(
    '3 moments, including “Puddles”, “Unlisted” and “Pancakes”.',
  );
});

describe('an HTML export', () => {
  const OPTIONS = { format: 'html', includesPrivate: true };

  test('holds an automatic recap', async () => {
    const { device } = await createDeviceWithRecap();

    expect((await previewExport(device.context, OPTIONS)).counts.recaps).toBe(1);
  });

  describe.each([
    ['is deleted', deleteMemory],
    [
      'has left the device',
      ({ database }, id) =>
        database.runTransaction((transaction) => memoryTable.deleteRows(transaction, [id])),
    ],
  ])('after a memory %s', (description, removeMemory) => {
    test.each([
      ['keeps a story that does not quote it', 'A wet week.', 1, []],
      ['omits and names a story that quotes it', 'Then came “A fever”.', 0, ['June 8–14, 2026']],
    ])('%s', async (title, story, recaps, omittedRecapTitles) => {
      const { device, memories } = await createDeviceWithEditedRecap(story);
      await removeMemory(device.context, memories[1].id);

      const preview = await previewExport(device.context, OPTIONS);

      expect(preview).toMatchObject({ counts: { recaps }, omittedRecapTitles });
    });
  });
});

describe('regenerateRecap', () => {
  test('removes a private memory after Premium has lapsed', async () => {
    const { device, memories, recap } = await createDeviceWithEditedRecap();
    await editMemoryLater(device, memories[1], { isPrivate: true });
    device.adapters.billing.setPlan('lapsed');

    await regenerateRecap(device.context, recap.id);

    expect(await getRecap(device.context, recap.id)).toMatchObject({
      story: expect.not.stringContaining('A fever'),
      memoryCount: 2,
      hiddenMemoryCount: 0,
    });
  });

  test('keeps a story that the owner edited while the model was writing', async () => {
    const { device, recap } = await createDeviceWithRecap();
    const { textModel } = device.adapters;
    const resolveAnswer = textModel.holdAnswer();
    const regenerationPromise = regenerateRecap(device.context, recap.id);
    await waitFor(() => expect(textModel.requests).toHaveLength(1));

    await saveRecapStory(device.context, { id: recap.id, story: 'Our own words.' });
    resolveAnswer('What a week it was.');
    await regenerationPromise;

    expect((await getRecap(device.context, recap.id)).story).toBe('Our own words.');
  });

  test('rejects when no shared memory is left', async () => {
    const { device, memories, recap } = await createDeviceWithEditedRecap();
    for (const { id } of memories) await deleteMemory(device.context, id);

    await expect(regenerateRecap(device.context, recap.id)).rejects.toMatchObject({
      code: 'recap_empty',
    });
  });
});

describe('sendRecap', () => {
  test.each([
    ['private', (device, memory) => editMemoryLater(device, memory, { isPrivate: true })],
    ['deleted', (device, memory) => deleteMemory(device.context, memory.id)],
  ])('rejects a recap that lists a %s memory', async (description, hideMemory) => {
    const { device, memories, recap } = await createDeviceWithEditedRecap();
    await hideMemory(device, memories[0]);

    await expect(sendRecap(device.context, recap.id)).rejects.toMatchObject({
      code: 'recap_outdated',
    });
  });

  test('rejects while sync is off', async () => {
    const { device, recap } = await createDeviceWithRecap();

    await expect(sendRecap(device.context, recap.id)).rejects.toMatchObject({
      code: 'recap_needs_sync',
    });
  });
});

describe('a family member', () => {
  async function createMemberDevice(membership) {
    const journal = await createDeviceWithRecap();
    await updateSettings(journal.device.context, { isSyncEnabled: true });
    await sendRecap(journal.device.context, journal.recap.id);
    await setMembership(journal.device, journal.child, { role: 'contributor', ...membership });
    return journal;
  }

  test('does not see an unsent recap', async () => {
    const { device, child, recap } = await createDeviceWithRecap();
    await setMembership(device, child, { role: 'viewer' });

    expect(await listRecaps(device, child)).toEqual([]);
    await expect(getRecap(device.context, recap.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('does not see a sent recap after being removed', async () => {
    const { device, recap } = await createMemberDevice({ accessStatus: 'removed' });

    await expect(getRecap(device.context, recap.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    ['edit', (context, id) => saveRecapStory(context, { id, story: 'Mine.' })],
    ['regenerate', regenerateRecap],
    ['send', sendRecap],
    ['withdraw', withdrawRecap],
  ])('cannot %s a recap', async (actionName, runAction) => {
    const { device, recap } = await createMemberDevice();

    await expect(runAction(device.context, recap.id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
