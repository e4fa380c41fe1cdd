import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { listChildren, saveChild } from '../../../src/services/children/children.js';
import { createId } from '../../../src/services/common/ids.js';
import { openDraft, saveDraft } from '../../../src/services/composer/drafts.js';
import { deleteReleasedLetterKeys } from '../../../src/services/letters/keys.js';
import { listLetters } from '../../../src/services/letters/letters.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { findDuplicateChild } from '../../../src/services/siblings/duplicates.js';
import { listIds } from '../../../src/utils/collections.js';
import { addTextMemories, createCancellingTask } from '../../support/features/backup.js';
import { addLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { addEditedRecap } from '../../support/features/recaps.js';
import {
  createDeviceWithSiblings,
  DUPLICATE_FIELDS,
  listMemories,
  mergeSibling,
} from '../../support/features/siblings.js';
import { addPhotos, addYearbook, editChapter } from '../../support/features/yearbooks.js';
import { addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { countMediaFiles } from '../../support/storage.js';
import { listRows, saveRow } from '../../support/syncScenario.js';

let scenario;
let phone;
let child;
let sibling;

test.each([
  [{ name: ' mira', birthDate: '2025-03-14' }, true],
  [{ name: 'Mira', birthDate: '2025-03-15' }, false],
  [{ name: 'Leo', birthDate: '2025-03-14' }, false],
])('findDuplicateChild matches %j: %s', async (fields, expected) => {
  const children = await listChildren((await createDeviceWithSiblings(fields)).phone.context);

  expect(Boolean(findDuplicateChild(children, children[0]))).toBe(expected);
});

describe('without sync', () => {
  beforeEach(async () => {
    scenario = await createDeviceWithSiblings(DUPLICATE_FIELDS);
    ({ phone, child, sibling } = scenario);
  });

  test('keeps every memory and its files, also above the limits of the plan', async () => {
    await addMemory(phone, child, { title: 'First' });
    await addMemory(phone, sibling, { title: 'Second', kind: 'occasion', isPrivate: true });
    await deleteMemory(phone.context, (await addMemory(phone, sibling, { title: 'Third' })).id);
    phone.adapters.billing.setPlan('lapsed');

    await mergeSibling(scenario);

    expect(await listRows(phone, 'child')).toMatchObject([{ id: child.id }]);
    expect(await listMemories(phone, child)).toMatchObject([
      { title: 'First' },
      { title: 'Second', isPrivate: true },
      { title: 'Third', deletedAt: expect.any(String) },
    ]);
    expect(await countMediaFiles(phone)).toBe(2);
  });

  test('keeps a letter readable', async () => {
    await addLetter(phone, sibling);

    await mergeSibling(scenario);

    await deleteReleasedLetterKeys(phone.context);
    phone.adapters.clock.setNow(UNLOCK_TIME);
    expect(await listLetters(phone.context, child.id)).toMatchObject([
      { title: 'For your birthday' },
    ]);
  });

  test('keeps custom and standard milestones recorded', async () => {
    const fields = {
      title: 'First ferry',
      infoText: '',
      typicalAgeMonthsFrom: 0,
      typicalAgeMonthsTo: 12,
    };
    await saveRow(phone, 'milestone', {
      ...fields,
      id: createId(phone.context),
      childId: sibling.id,
    });
    for (const { id } of [...(await listRows(phone, 'milestone')), STANDARD_MILESTONES[0]]) {
      await addMemory(phone, sibling, { kind: 'milestone', milestoneId: id });
    }

    await mergeSibling(scenario);

    const [milestone] = await listRows(phone, 'milestone');
    expect(milestone).toMatchObject({ childId: child.id, title: 'First ferry' });
    expect(await listMemories(phone, child)).toMatchObject([
      { milestoneId: milestone.id },
      { milestoneId: STANDARD_MILESTONES[0].id },
    ]);
  });

  test('joins the edited chapters of two yearbooks of one year', async () => {
    const { photoIds } = await addPhotos(phone, sibling);
    await addMemory(phone, child);
    await editChapter(phone, await addYearbook(phone, child), { text: 'We swam.' });
    await editChapter(phone, await addYearbook(phone, sibling), { text: 'We sailed.', photoIds });

    await mergeSibling(scenario);

    const [yearbook] = await listRows(phone, 'yearbook');
    expect(yearbook.chapters[5]).toMatchObject({ text: 'We swam.\n\nWe sailed.', photoIds });
  });

  test('keeps an edited story with its memories', async () => {
    await addEditedRecap(phone, sibling, 'A week of puddles.');

    await mergeSibling(scenario);

    const recap = (await listRows(phone, 'recap')).find(({ period }) => period === 'week');
    expect(recap).toMatchObject({ childId: child.id, story: 'A week of puddles.' });
    expect(recap.memoryIds.toSorted()).toEqual(listIds(await listMemories(phone, child)));
  });

  test('keeps a draft', async () => {
    const draft = await openDraft(phone.context, { childId: sibling.id });
    await saveDraft(phone.context, { ...draft, memory: { ...draft.memory, body: 'Unfinished' } });

    await mergeSibling(scenario);

    expect((await openDraft(phone.context, { childId: child.id })).memory.body).toBe('Unfinished');
  });

  test('keeps the only avatar', async () => {
    await saveChild(phone.context, { ...sibling, avatarAsset: createPhotoAsset(phone) });

    await mergeSibling(scenario);

    expect(await listRows(phone, 'child')).toMatchObject([{ media: [{ type: 'photo' }] }]);
  });

  test('rejects a memory from before the birthDate of the destination', async () => {
    await saveChild(phone.context, { ...sibling, birthDate: '2025-03-01' });
    await addMemory(phone, sibling, { date: '2025-03-02' });

    await expect(mergeSibling(scenario)).rejects.toMatchObject({ code: 'date_before_birth' });
  });

  test('resumes after an interruption without a loss or a duplicate', async () => {
    await addTextMemories(phone, sibling, 2);
    await expect(mergeSibling(scenario, null, createCancellingTask(0))).rejects.toMatchObject({
      code: 'cancelled',
    });
    await phone.restartApp();
    expect(await listMemories(phone, sibling)).toHaveLength(1);

    await mergeSibling(scenario);

    expect(await listMemories(phone, child)).toHaveLength(2);
  });
});
