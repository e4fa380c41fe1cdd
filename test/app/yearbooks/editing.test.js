import { saveChild } from '../../../src/services/children/children.js';
import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import { getYearbook } from '../../../src/services/yearbooks/content.js';
import {
  deleteYearbook,
  listCovers,
  saveChapter,
} from '../../../src/services/yearbooks/yearbooks.js';
import { listIds } from '../../../src/utils/collections.js';
import {
  addPhotos,
  addYearbook,
  editChapter,
  editCover,
  readChapter,
} from '../../support/features/yearbooks.js';
import { createYearbookScenario } from './scenario.js';

let device;
let child;
let id;

beforeEach(async () => {
  ({ device, child, id } = await createYearbookScenario());
});

describe('creating', () => {
  test('returns the existing yearbook of the same year unchanged', async () => {
    await editChapter(device, id, { text: 'Our June' });

    const secondId = await addYearbook(device, child);

    expect((await readChapter(device, secondId)).text).toBe('Our June');
  });

  test('rejects a new yearbook after a lapse', async () => {
    device.adapters.billing.setPlan('lapsed');

    await expect(addYearbook(device, child, { year: 2025 })).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test.each([2024, 2027])('rejects the year %i, which the child has not lived', async (year) => {
    await expect(addYearbook(device, child, { year })).rejects.toMatchObject({
      code: 'year_invalid',
    });
  });
});

describe('editing', () => {
  test('keeps the chosen photos and their order when memories are added', async () => {
    const { photoIds } = await addPhotos(device, child, { photoOptions: [{}, {}, {}] });
    await editChapter(device, id, { photoIds: [photoIds[2], photoIds[0]] });

    await addPhotos(device, child, { kind: 'milestone' });

    expect(listIds((await readChapter(device, id)).photos)).toEqual([photoIds[2], photoIds[0]]);
  });

  test('keeps a chapter empty after its photos and text are removed', async () => {
    await addPhotos(device, child);

    await editChapter(device, id, { text: '', photoIds: [] });

    expect(await readChapter(device, id)).toMatchObject({ text: '', photos: [] });
  });

  test('brings a chosen photo back when its memory is undeleted', async () => {
    const memory = await addPhotos(device, child, { photoOptions: [{}, {}] });
    await editChapter(device, id, { photoIds: [memory.photoIds[1]] });
    await deleteMemory(device.context, memory.id);

    await undeleteMemory(device.context, memory.id);

    expect(listIds((await readChapter(device, id)).photos)).toEqual([memory.photoIds[1]]);
  });

  test('saves an edit after a lapse', async () => {
    device.adapters.billing.setPlan('lapsed');

    await editChapter(device, id, { text: 'Our June' });

    expect((await readChapter(device, id)).text).toBe('Our June');
  });

  test.each([
    ['a text of 15,001 characters', editChapter, { text: 'a'.repeat(15_001) }, 'text_too_long'],
    ['21 photos', editChapter, { photoIds: Array(21).fill('a') }, 'limit_exceeded'],
    ['a dedication of 501 characters', editCover, { dedication: 'a'.repeat(501) }, 'text_too_long'],
    ['a blank title', editCover, { title: '  ' }, 'title_required'],
    ['a title of 81 characters', editCover, { title: 'a'.repeat(81) }, 'text_too_long'],
  ])('rejects %s', async (title, saveEdit, fields, code) => {
    await expect(saveEdit(device, id, fields)).rejects.toMatchObject({ code });
  });
});

test.each([
  ['another chapter', 1, '2025-04-10'],
  ['the next year', 12, '2026-03-10'],
])(
  'keeps and counts a chosen photo that a corrected birthDate moves to %s',
  async (title, month, date) => {
    const firstYearId = await addYearbook(device, child, { yearType: 'age', year: 1 });
    const { photoIds } = await addPhotos(device, child, { date });
    await editChapter(device, firstYearId, { month, photoIds });

    await saveChild(device.context, { ...child, birthDate: '2025-03-04' });

    expect(await readChapter(device, firstYearId, month)).toMatchObject({
      photos: [{ id: photoIds[0] }],
      outOfRangePhotoCount: 1,
    });
  },
);

describe('a form that is open while the record changes', () => {
  let formValues;

  beforeEach(async () => {
    const { record } = await getYearbook(device.context, id);
    formValues = { baseRecord: record, month: 6, text: 'Typed here', photoIds: null };
  });

  test('keeps both texts', async () => {
    await editChapter(device, id, { text: 'From another phone' });

    await saveChapter(device.context, formValues);

    expect((await readChapter(device, id)).text).toBe('From another phone\n\nTyped here');
  });

  test('undeletes a yearbook with the typed text', async () => {
    await deleteYearbook(device.context, id);

    await saveChapter(device.context, formValues);

    expect((await readChapter(device, id)).text).toBe('Typed here');
  });

  test('keeps an undeleted yearbook when its only edit is reset', async () => {
    await deleteYearbook(device.context, id);
    await saveChapter(device.context, formValues);

    await editChapter(device, id, { text: null });

    expect(await listCovers(device.context, child.id)).toHaveLength(1);
  });
});

describe('deleting', () => {
  test('removes the yearbook from the list', async () => {
    await deleteYearbook(device.context, id);

    expect(await listCovers(device.context, child.id)).toEqual([]);
  });

  test('starts the same year again without the old edits', async () => {
    await editChapter(device, id, { text: 'Our June' });
    await deleteYearbook(device.context, id);

    const secondId = await addYearbook(device, child);

    expect((await readChapter(device, secondId)).edits).toEqual({ text: null, photoIds: null });
  });
});
