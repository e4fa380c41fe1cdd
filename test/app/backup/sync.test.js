import { updateDisplayName } from '../../../src/services/account/account.js';
import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { getSyncEngine } from '../../../src/services/sync/engine.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import { createDevice } from '../../support/device.js';
import {
  exportArchive,
  HTML_OPTIONS,
  readExportedText,
  restoreArchive,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { addLetter } from '../../support/features/letters.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaFiles } from '../../support/storage.js';
import { joinFamily, signInDevice, syncDevice, syncDevices } from '../../support/sync.js';
import {
  editMemory,
  expectConvergence,
  listRows,
  listTitles,
  OWNER_EMAIL,
  purgeRow,
  removeMember,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let child;
let memory;
let relative;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { kind: 'photo', title: 'By the owner' });
  relative = await joinFamily({ server, owner: phone, child, role: 'contributor' });
});

async function signInAndSync(device, email = OWNER_EMAIL) {
  await signInDevice(device, server, email);
  await syncDevice(device);
}

async function restoreAndSignIn(archiveUri, email) {
  const newPhone = await restoreOnNewPhone(archiveUri, { server });
  await signInAndSync(newPhone, email);
  await syncDevices(phone, relative);
  return newPhone;
}

async function purgeMemory() {
  await deleteMemory(phone.context, memory.id);
  await purgeRow(phone, 'memory', memory);
}

describe('a restored journal that signs in to the same account', () => {
  test('has no duplicates', async () => {
    await addLetter(phone, child);
    await addMemory(relative, child, { title: 'By the relative' });
    await syncDevices(relative, phone);

    const newPhone = await restoreAndSignIn(await exportArchive(phone));

    expect(await listTitles(newPhone)).toEqual(['By the owner', 'By the relative']);
    await expectConvergence(phone, newPhone);
  });

  test.each([
    ['edited', () => editMemory(phone, memory, { title: 'Edited' }), [{ title: 'Edited' }]],
    ['deleted', () => deleteMemory(phone.context, memory.id), [{ deletedAt: expect.any(String) }]],
    ['purged', purgeMemory, []],
  ])(
    'has no old copy of a memory %s after the export',
    async (name, changeMemory, expectedRows) => {
      const archiveUri = await exportArchive(phone);
      await changeMemory();
      await syncDevice(phone);

      const newPhone = await restoreAndSignIn(archiveUri);

      expect(await listRows(newPhone, 'memory')).toMatchObject(expectedRows);
    },
  );

  test('has no copy of a memory that the relative made private after the export', async () => {
    const relativeMemory = await addMemory(relative, child, { title: 'By the relative' });
    await syncDevices(relative, phone);
    const archiveUri = await exportArchive(phone);
    await editMemory(relative, relativeMemory, { isPrivate: true });
    await syncDevice(relative);

    const newPhone = await restoreAndSignIn(archiveUri);

    expect(await listTitles(newPhone)).toEqual(['By the owner']);
  });

  test('keeps an edit that had not synced before the export', async () => {
    await editMemory(phone, memory, { title: 'Edited' });
    const newPhone = await restoreOnNewPhone(await exportArchive(phone), { server });

    await signInAndSync(newPhone);

    expect(await listTitles(newPhone)).toContain('Edited');
  });

  test('keeps an edit that was made after the restore', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(phone), { server });
    await editMemory(newPhone, memory, { title: 'Edited' });

    await signInAndSync(newPhone);

    expect(await listTitles(newPhone)).toContain('Edited');
  });

  test('keeps a synced edit that a server rollback has undone', async () => {
    const backupDirectory = await server.createBackup();
    await editMemory(phone, memory, { title: 'Edited' });
    await syncDevice(phone);
    const newPhone = await restoreOnNewPhone(await exportArchive(phone), { server });
    await server.restoreBackup(backupDirectory);

    await signInAndSync(newPhone);

    expect(await listTitles(newPhone)).toContain('Edited');
  });

  test('uploads what only the backup has', async () => {
    const offlinePhone = await restoreOnNewPhone(await exportArchive(phone));
    await addMemory(offlinePhone, child, { kind: 'photo', title: 'Never synced' });

    await restoreAndSignIn(await exportArchive(offlinePhone));

    expect(await listTitles(relative)).toEqual(['By the owner', 'Never synced']);
  });

  test.each([
    ['made private', () => editMemory(phone, memory, { isPrivate: true })],
    ['deleted', () => deleteMemory(phone.context, memory.id)],
    ['purged', purgeMemory],
  ])('does not share a memory that was %s after the export', async (name, hideMemory) => {
    const archiveUri = await exportArchive(phone);
    await hideMemory();
    await syncDevice(phone);

    await restoreAndSignIn(archiveUri);

    expect(await listTitles(relative)).toEqual([]);
  });
});

describe('a restore on a synced phone', () => {
  let archiveUri;

  beforeEach(async () => {
    archiveUri = await exportArchive(phone);
  });

  async function restoreAndSync() {
    await restoreArchive(phone, archiveUri);
    await syncDevices(phone, relative);
  }

  test('keeps a pending edit', async () => {
    await editMemory(phone, memory, { title: 'Edited' });

    await restoreAndSync();

    expect(await listTitles(phone)).toEqual(['Edited']);
  });

  test('brings back a memory with a pending purge as private', async () => {
    await purgeMemory();

    await restoreAndSync();

    expect(await listRows(phone, 'memory')).toMatchObject([{ isPrivate: true, deletedAt: null }]);
    expect(await listTitles(relative)).toEqual([]);
  });

  test('brings back a memory that the server has purged once, however often it is repeated', async () => {
    await purgeMemory();
    await syncDevice(phone);
    await restoreAndSync();

    await restoreAndSync();

    expect(await listRows(phone, 'memory')).toMatchObject([
      { title: 'By the owner', isPrivate: true, syncState: 'synced' },
    ]);
  });

  test('brings back a deleted child once, without the family', async () => {
    await deleteChild(phone.context, { id: child.id, confirmationText: 'Mira' });
    await syncDevice(phone);
    await restoreAndSync();

    await restoreAndSync();

    expect(await listRows(phone, 'child')).toMatchObject([{ name: 'Mira', sharedCloud: false }]);
    expect(await listRows(phone, 'memory')).toMatchObject([{ syncState: 'synced' }]);
  });
});

describe('a memory that a relative wrote', () => {
  beforeEach(async () => {
    await updateDisplayName(relative.context, 'Mormor');
    await addMemory(relative, child, { title: 'By the relative' });
    await syncDevices(relative, phone);
    await refreshMembers(phone.context, child.id);
  });

  test('is all that the relative’s export holds', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(relative));

    expect(await listTitles(newPhone)).toEqual(['By the relative']);
  });

  test('can be exported after the relative’s access is removed', async () => {
    await removeMember(phone, relative);
    await syncDevice(relative);

    const text = await readExportedText(relative, { ...HTML_OPTIONS, childId: child.id });

    expect(text).toContain('By the relative');
  });

  test('rejoins the owner’s journal when the relative restores it and signs in', async () => {
    const archiveUri = await exportArchive(relative);

    const newPhone = await restoreAndSignIn(archiveUri, 'contributor@example.test');

    expect(await listRows(newPhone, 'child')).toMatchObject([
      { id: child.id, role: 'contributor' },
    ]);
    await expectConvergence(relative, newPhone);
  });

  test('keeps its author’s name through the owner’s backup', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(phone));

    expect(await readExportedText(newPhone, HTML_OPTIONS)).toContain('By Mormor');
  });
});

test('a member’s phone skips the owner’s backup of the same child', async () => {
  await addMemory(phone, child, { title: 'A hard night', isPrivate: true });

  const { changes } = await restoreArchive(relative, await exportArchive(phone));

  expect(changes.skippedChildNames).toEqual(['Mira']);
  expect(await listTitles(relative)).toEqual(['By the owner']);
});

test('exports the original and the thumbnail that a new phone has not downloaded', async () => {
  const newPhone = await createDevice({ server });
  await signInDevice(newPhone, server, OWNER_EMAIL);
  await getSyncEngine(newPhone.context).records.requestRun();

  const archiveUri = await exportArchive(newPhone);

  expect(await countMediaFiles(await restoreOnNewPhone(archiveUri))).toBe(2);
});
