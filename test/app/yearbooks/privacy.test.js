import { deleteMemory, saveMemory } from '../../../src/services/memories.js';
import { purgeDeletedMemories } from '../../../src/services/recentlyDeleted.js';
import { getYearbook } from '../../../src/services/yearbooks/content.js';
import { exportYearbook } from '../../../src/services/yearbooks/exportPdf.js';
import { inviteMember } from '../../support/features/family.js';
import {
  addPhotos,
  addYearbook,
  editChapter,
  editCover,
  exportPrintJob,
  readChapter,
} from '../../support/features/yearbooks.js';
import { addMemory } from '../../support/fixtures.js';
import { startOwnerScenario } from '../../support/syncScenario.js';
import { createYearbookScenario } from './scenario.js';

const HOSPITAL_MEMORY = { title: 'Hospital', body: 'The fever lasted all night. We were scared.' };

let device;
let child;
let id;

beforeEach(async () => {
  ({ device, child, id } = await createYearbookScenario());
});

function makePrivate(memory) {
  return saveMemory(device.context, { ...memory, isPrivate: true });
}

describe.each([
  ['becomes private', makePrivate],
  ['is deleted', (memory) => deleteMemory(device.context, memory.id)],
])('a memory that %s', (title, hideMemory) => {
  test('leaves the suggested text, photos and cover', async () => {
    await hideMemory(await addPhotos(device, child, HOSPITAL_MEMORY));

    const { html } = await exportPrintJob(device, id);

    expect(html).not.toMatch(/Hospital|The fever|<img/);
  });

  test('leaves no words in the record of a chapter whose text was not edited', async () => {
    const memory = await addPhotos(device, child, HOSPITAL_MEMORY);
    await editChapter(device, id, { photoIds: [] });

    await hideMemory(memory);

    expect(JSON.stringify((await getYearbook(device.context, id)).record)).not.toContain('fever');
  });

  test.each(['Hospital · June 17', 'What a month. the fever  lasted all night, sadly.'])(
    'marks the edited text "%s" as private',
    async (text) => {
      const memory = await addMemory(device, child, HOSPITAL_MEMORY);
      await editChapter(device, id, { text });

      await hideMemory(memory);

      expect(await readChapter(device, id)).toMatchObject({ text, isPrivate: true });
    },
  );
});

test('marks a text that quotes a private memory whose date has left the year', async () => {
  const memory = await addMemory(device, child, { ...HOSPITAL_MEMORY, isPrivate: true });
  await editChapter(device, id, { text: HOSPITAL_MEMORY.body });

  await saveMemory(device.context, { ...memory, date: '2025-12-31' });

  expect((await readChapter(device, id)).isPrivate).toBe(true);
});

test('stops marking a text when the owner purges the quoted memory', async () => {
  const memory = await addMemory(device, child, HOSPITAL_MEMORY);
  await editChapter(device, id, { text: HOSPITAL_MEMORY.body });
  await deleteMemory(device.context, memory.id);

  await purgeDeletedMemories(device.context, [memory.id]);

  expect((await readChapter(device, id)).isPrivate).toBe(false);
});

test('marks a short private quote in an edited text', async () => {
  await addMemory(device, child, { kind: 'quote', title: '', body: 'Poo!', isPrivate: true });

  await editChapter(device, id, { text: 'June\n\n“Poo!”' });

  expect((await readChapter(device, id)).isPrivate).toBe(true);
});

test('does not mark a text that shares only a few words with a private memory', async () => {
  await addMemory(device, child, { ...HOSPITAL_MEMORY, isPrivate: true });

  await editChapter(device, id, { text: 'We were scared of the geese.' });

  expect((await readChapter(device, id)).isPrivate).toBe(false);
});

test('removes a chosen photo whose memory is deleted', async () => {
  const memory = await addPhotos(device, child);
  await editChapter(device, id, { photoIds: memory.photoIds });
  await editCover(device, id, { photoId: memory.photoIds[0] });

  await deleteMemory(device.context, memory.id);

  expect((await exportPrintJob(device, id)).html).not.toContain('<img');
});

test('requires a confirmation to export a chosen photo that became private', async () => {
  const memory = await addPhotos(device, child);
  await editChapter(device, id, { photoIds: memory.photoIds });
  await editCover(device, id, { photoId: memory.photoIds[0] });

  await makePrivate(memory);

  await expect(exportYearbook(device.context, { id })).rejects.toMatchObject({
    code: 'confirmation_required',
    details: { titles: 'Cover, June' },
  });
});

describe('after an invite that keeps the earlier memories private', () => {
  let photoIds;

  beforeEach(async () => {
    ({ phone: device, child } = await startOwnerScenario());
    id = await addYearbook(device, child);
    ({ photoIds } = await addPhotos(device, child, { title: 'Strawberries', body: '' }));
    await addMemory(device, child, { date: '2026-05-01', title: '', body: 'Rain.' });
    await addPhotos(device, child, { ...HOSPITAL_MEMORY, kind: 'milestone', isPrivate: true });
    await inviteMember({ owner: device, child }, { earlierVisibility: 'private' });
  });

  test('the book has the same suggestions, without a memory that was private before', async () => {
    const { cover, chapters } = await getYearbook(device.context, id);

    expect(cover.photo.id).toBe(photoIds[0]);
    expect(chapters[5]).toMatchObject({
      text: 'Strawberries · June 17',
      photos: [{ id: photoIds[0] }],
    });
  });

  test('the export requires a confirmation', async () => {
    await expect(exportYearbook(device.context, { id })).rejects.toMatchObject({
      code: 'confirmation_required',
      details: { titles: 'Cover, May, June' },
    });
  });
});
