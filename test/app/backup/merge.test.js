import { restoreBackup } from '../../../src/services/backup/restore/restoreBackup.js';
import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { saveChild } from '../../../src/services/children/children.js';
import { deleteReleasedFiles } from '../../../src/services/media/files.js';
import { importAsset } from '../../../src/services/media/importing.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import {
  createCancellingTask,
  exportArchive,
  openArchive,
  restoreArchive,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { countMediaFiles, deleteOriginal, getFileHash } from '../../support/storage.js';
import {
  editMemory,
  findMemory,
  listRows,
  listTitles,
  purgeRow,
  readJournal,
} from '../../support/syncScenario.js';

const NEXT_DAY = '2026-06-18T12:00';

let phone;
let child;
let memory;
let archiveUri;

beforeEach(async () => {
  ({ device: phone, child } = await createDeviceWithChild());
  memory = await addMemory(phone, child, { kind: 'photo', title: 'Original' });
  archiveUri = await exportArchive(phone);
  phone.adapters.clock.setNow(NEXT_DAY);
});

test('opening a backup changes nothing', async () => {
  const newPhone = await createDevice();

  await openArchive(newPhone, archiveUri);

  expect(await readJournal(newPhone)).toEqual([]);
});

test('a repeated restore adds nothing', async () => {
  const newPhone = await restoreOnNewPhone(archiveUri);

  const { changes } = await restoreArchive(newPhone, archiveUri);

  expect(changes.hasChanges).toBe(false);
  expect(await readJournal(newPhone)).toEqual(await readJournal(phone));
  expect(await countMediaFiles(newPhone)).toBe(2);
});

test('warns about a second child with the same name', async () => {
  const { device: newPhone } = await createDeviceWithChild({ now: NEXT_DAY });

  const { changes } = await openArchive(newPhone, archiveUri);

  expect(changes.duplicateChildNames).toEqual(['Mira']);
});

describe('an older backup', () => {
  test('keeps a local edit', async () => {
    await editMemory(phone, memory, { title: 'Edited', isPrivate: true });

    await restoreArchive(phone, archiveUri);

    expect(await listRows(phone, 'memory')).toMatchObject([{ title: 'Edited', isPrivate: true }]);
  });

  test('leaves a memory in Recently deleted', async () => {
    await deleteMemory(phone.context, memory.id);

    const { changes } = await restoreArchive(phone, archiveUri);

    expect(changes.counts.stillDeleted).toBe(1);
    expect((await findMemory(phone, memory)).deletedAt).not.toBeNull();
  });

  test('brings back a purged memory', async () => {
    await purgeRow(phone, 'memory', memory);

    await restoreArchive(phone, archiveUri);

    expect(await listTitles(phone)).toEqual(['Original']);
    expect(await countMediaFiles(phone)).toBe(2);
  });

  test('brings back a deleted child', async () => {
    const journal = await readJournal(phone);
    await deleteChild(phone.context, { id: child.id, confirmationText: 'Mira' });

    await restoreArchive(phone, archiveUri);

    expect(await readJournal(phone)).toEqual(journal);
  });

  test('replaces the lost file of an edited memory', async () => {
    const expectedHash = await getFileHash(phone, memory.media[0].localPath);
    await editMemory(phone, memory, { title: 'Edited' });
    await deleteOriginal(phone, memory);

    await restoreArchive(phone, archiveUri);

    const { title, media } = await findMemory(phone, memory);
    expect(title).toBe('Edited');
    expect(await getFileHash(phone, media[0].localPath)).toBe(expectedHash);
  });
});

describe('a newer backup', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await restoreOnNewPhone(archiveUri);
  });

  test('updates a memory, and keeps the replaced text as a private copy', async () => {
    await editMemory(phone, memory, { title: 'Edited' });

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await listRows(tablet, 'memory')).toMatchObject([
      { id: memory.id, title: 'Edited' },
      { title: 'Original', isPrivate: true, isConflictCopy: true, copyReason: 'restore' },
    ]);
    expect(await countMediaFiles(tablet)).toBe(2);
  });

  test.each([
    ['a longer story', { body: 'We read a book. Then she slept.' }],
    ['a longer title', { title: 'The Original one' }],
  ])('with %s makes no copy', async (description, changes) => {
    await editMemory(phone, memory, changes);

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await listRows(tablet, 'memory')).toMatchObject([changes]);
  });

  test('with an added photo makes no copy', async () => {
    const item = await importAsset(phone.context, createPhotoAsset(phone));
    await editMemory(phone, memory, { media: [...memory.media, item] });

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await listRows(tablet, 'memory')).toMatchObject([
      { media: [{ id: memory.media[0].id }, { id: item.id }] },
    ]);
  });

  test('makes no copy of a suggested title', async () => {
    await editMemory(tablet, memory, { title: 'Moment on June 17, 2026', titleSuggested: true });
    await editMemory(phone, memory, { title: 'Edited' });

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await listTitles(tablet)).toEqual(['Edited']);
  });

  test('keeps a replaced photo in a copy', async () => {
    const item = await importAsset(phone.context, createPhotoAsset(phone));
    await editMemory(phone, memory, { media: [item] });

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await listRows(tablet, 'memory')).toMatchObject([
      { media: [{ remoteKey: item.remoteKey }] },
      { media: [{ remoteKey: memory.media[0].remoteKey }], copyReason: 'restore' },
    ]);
  });

  test('leaves a private memory private', async () => {
    await editMemory(tablet, memory, { isPrivate: true });
    await editMemory(phone, memory, { date: '2026-06-01' });

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await findMemory(tablet, memory)).toMatchObject({ date: '2026-06-01', isPrivate: true });
  });

  test('does not delete a memory', async () => {
    await deleteMemory(phone.context, memory.id);

    await restoreArchive(tablet, await exportArchive(phone));

    expect((await findMemory(tablet, memory)).deletedAt).toBeNull();
  });

  test('updates a child', async () => {
    await saveChild(phone.context, { ...child, name: 'Mira Lee' });

    await restoreArchive(tablet, await exportArchive(phone));

    expect(await listRows(tablet, 'child')).toMatchObject([{ name: 'Mira Lee', role: 'owner' }]);
  });
});

test('skips a memory that was deleted more than 30 days ago', async () => {
  await deleteMemory(phone.context, memory.id);

  const newPhone = await restoreOnNewPhone(await exportArchive(phone), { now: '2026-08-01T12:00' });

  expect(await listTitles(newPhone)).toEqual([]);
});

describe('leaves no row or file behind', () => {
  let newPhone;
  let backup;

  beforeEach(async () => {
    newPhone = await createDevice();
    backup = await openArchive(newPhone, archiveUri);
  });

  async function expectEmptyJournal() {
    expect(await readJournal(newPhone)).toEqual([]);
    expect(await countMediaFiles(newPhone)).toBe(0);
  }

  test('after a cancel', async () => {
    const result = restoreBackup(newPhone.context, backup, createCancellingTask(0.7));

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await expectEmptyJournal();
  });

  test('after termination between moving the files and the commit', async () => {
    await new Promise((resolve) => {
      const terminateApp = () => resolve(newPhone.restartApp());
      const onProgress = (fraction) => fraction > 0.7 && terminateApp();
      restoreBackup(newPhone.context, backup, { onProgress });
    });

    await deleteReleasedFiles(newPhone.context);

    await expectEmptyJournal();
  });
});
