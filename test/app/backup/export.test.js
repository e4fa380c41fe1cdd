import { previewExport } from '../../../src/services/backup/export/contents.js';
import { exportJournal } from '../../../src/services/backup/export/exportJournal.js';
import { getLetterKey, getRecoveryCode } from '../../../src/services/letters/keys.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { updateSettings } from '../../../src/services/settings.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  addRecap,
  createCancellingTask,
  exportArchive,
  HTML_OPTIONS,
  readExportedFiles,
  readExportedText,
} from '../../support/features/backup.js';
import { addLetter } from '../../support/features/letters.js';
import { addCustomMilestone } from '../../support/features/milestones.js';
import { addYearbook, editCover } from '../../support/features/yearbooks.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { deleteOriginal, listCachedNames } from '../../support/storage.js';

let phone;
let child;

beforeEach(async () => {
  ({ device: phone, child } = await createDeviceWithChild());
});

describe.each(['json', 'html'])('%s', (format) => {
  test('holds neither the text of a locked letter nor a secret that opens it', async () => {
    const letter = await addLetter(phone, child);

    const text = await readExportedText(phone, { format, includesLetters: true });

    expect(text).not.toMatch(/For your birthday|blueberries/);
    expect(text).not.toContain(await getLetterKey(phone.context, letter));
    expect(text).not.toContain(await getRecoveryCode(phone.context));
  });

  test('includes a private memory on request', async () => {
    await addMemory(phone, child, { title: 'A hard night', isPrivate: true });

    const text = await readExportedText(phone, { format, includesPrivate: true });

    expect(text).toContain('A hard night');
  });

  test('omits a private memory with its files, recap and yearbook', async () => {
    const fields = { kind: 'photo', title: 'A hard night', isPrivate: true };
    await addRecap(phone, await addMemory(phone, child, fields), {
      story: 'After “A hard night”, June was full of sun.',
    });
    await editCover(phone, await addYearbook(phone, child), {
      title: 'Our year',
      dedication: 'After “A hard night”',
    });

    const files = await readExportedFiles(phone, { format, includesPrivate: false });

    expect(Object.entries(files).join()).not.toMatch(/A hard night|full of sun|Our year|\.jpg/);
  });

  test('omits the custom milestone of a private memory without includesPrivate', async () => {
    const { id: milestoneId } = await addCustomMilestone(phone, child, { title: 'The diagnosis' });
    await addMemory(phone, child, { kind: 'milestone', milestoneId, isPrivate: true });

    const text = await readExportedText(phone, { format, includesPrivate: false });

    expect(text).not.toContain('The diagnosis');
  });

  test('holds only the child with childId', async () => {
    await addMemory(phone, await addChild(phone, { name: 'Elias' }), { title: 'Elias swims' });

    expect(await readExportedText(phone, { format, childId: child.id })).not.toContain('Elias');
  });

  test.each([0.1, 0.3, 0.9])('leaves no file after a cancel at progress %d', async (threshold) => {
    await addMemory(phone, child, { kind: 'photo' });

    const result = exportArchive(phone, { format }, createCancellingTask(threshold));

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listCachedNames(phone, 'export')).toEqual([]);
  });
});

describe('a file that is not on the device', () => {
  let memory;

  beforeEach(async () => {
    memory = await addMemory(phone, child, { kind: 'photo', title: 'At the beach' });
    await deleteOriginal(phone, memory);
  });

  test('is named in the preview', async () => {
    const { incompleteRecords } = await previewExport(phone.context, HTML_OPTIONS);

    expect(incompleteRecords).toMatchObject([{ title: 'At the beach' }]);
  });

  test('stops an export that has not accepted it', async () => {
    await expect(exportArchive(phone)).rejects.toMatchObject({ code: 'export_incomplete' });
  });

  test('is marked in the HTML export', async () => {
    const text = await readExportedText(phone, { ...HTML_OPTIONS, acceptedRecordIds: [memory.id] });

    expect(text).toContain('One file was not on the phone when this was exported.');
  });
});

test('checks the free space before it writes a file', async () => {
  await addMemory(phone, child, { kind: 'photo' });
  phone.disk.setAvailableBytes(1_000_000);

  await expect(exportArchive(phone)).rejects.toMatchObject({ code: 'disk_full' });
  expect(phone.disk.getAvailableBytes()).toBe(1_000_000);
});

test('fails if the system clears the cache during the export', async () => {
  await addMemory(phone, child, { kind: 'photo' });
  const clearCache = jest.fn().mockImplementationOnce(phone.disk.clearCache);
  const onProgress = (fraction) => fraction > 0.3 && clearCache();

  const result = exportArchive(phone, {}, { onProgress });

  await expect(result).rejects.toMatchObject({ code: 'disk_full' });
});

test('keeps only the latest zip file in the cache', async () => {
  await exportJournal(phone.context, { format: 'json', includesPrivate: true });

  await exportJournal(phone.context, HTML_OPTIONS);

  expect(await listCachedNames(phone, 'export')).toEqual(['Minnebo-journal-2026-06-17.zip']);
});

test.each([
  ['json', true, true],
  ['json', false, false],
  ['html', true, false],
])(
  'format %s with includesPrivate %s has isBackup %s',
  async (format, includesPrivate, isBackup) => {
    expect(await exportJournal(phone.context, { format, includesPrivate })).toMatchObject({
      isBackup,
    });
  },
);

describe('the HTML export', () => {
  test('has a page per year and per collection', async () => {
    await addMemory(phone, child, { kind: 'milestone', date: '2025-12-31' });
    await addRecap(phone, await addMemory(phone, child));

    const files = await readExportedFiles(phone, HTML_OPTIONS);

    expect(Object.keys(files).filter((name) => name.endsWith('.html'))).toEqual([
      'index.html',
      'pages/child-1-2025.html',
      'pages/child-1-2026.html',
      'pages/child-1-milestones.html',
      'pages/child-1-recaps.html',
    ]);
  });

  test('shows an unlocked letter on request', async () => {
    await addLetter(phone, child);
    phone.adapters.clock.setNow('2026-06-18T00:01');

    const files = await readExportedFiles(phone, { ...HTML_OPTIONS, includesLetters: true });

    expect(files['pages/child-1-letters.html']).toContain('You fell asleep in the blueberries.');
  });

  test.each([false, true])(
    'omits an unlocked letter by default when includesPrivate is %s',
    async (includesPrivate) => {
      await addLetter(phone, child);
      phone.adapters.clock.setNow('2026-06-18T00:01');

      const text = await readExportedText(phone, { format: 'html', includesPrivate });

      expect(text.match(/For your birthday|blueberries|letters\.html/g)).toBeNull();
    },
  );

  test('omits a deleted memory even when it includes private ones', async () => {
    const memory = await addMemory(phone, child, { title: 'Blurry' });
    await deleteMemory(phone.context, memory.id);

    expect(await readExportedText(phone, { format: 'html' })).not.toContain('Blurry');
  });

  test('is in the language of the app', async () => {
    await addMemory(phone, child);
    await updateSettings(phone.context, { language: 'sv' });

    const files = await readExportedFiles(phone, HTML_OPTIONS);

    expect(files['pages/child-1-2026.html']).toMatch(/Miras dagbok.*17 juni 2026 · 15 månader/s);
  });
});

test('keeps a custom milestone without a memory in a JSON export without includesPrivate', async () => {
  await addCustomMilestone(phone, child);

  const text = await readExportedText(phone, { format: 'json', includesPrivate: false });

  expect(text).toContain('Night in a tent');
});

test('keeps the custom milestone of a shared memory, although a private one also has it', async () => {
  const { id: milestoneId } = await addCustomMilestone(phone, child);
  const fields = { kind: 'milestone', milestoneId, title: 'Camping' };
  await addMemory(phone, child, { ...fields, isPrivate: true });
  await addMemory(phone, child, fields);

  const text = await readExportedText(phone, { format: 'json', includesPrivate: false });

  expect(text).toContain('Night in a tent');
});
