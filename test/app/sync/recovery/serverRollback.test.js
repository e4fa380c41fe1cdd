import { saveChild } from '../../../../src/services/children/children.js';
import { deleteMemory } from '../../../../src/services/memories.js';
import { runSync } from '../../../../src/services/sync/index.js';
import { addCustomMilestone } from '../../../support/features/milestones.js';
import { addMemory, createPhotoAsset } from '../../../support/fixtures.js';
import { countMediaFiles } from '../../../support/storage.js';
import { joinFamily, signInWithCode, syncDevice, syncDevices } from '../../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectConvergence,
  expectNoFurtherChange,
  listRows,
  listTitles,
  OWNER_EMAIL,
  purgeRow,
  saveRow,
  startOwnerScenario,
} from '../../../support/syncScenario.js';

let server;
let phone;
let child;
let memory;
let backupDirectory;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { kind: 'photo', title: 'Shared' });
});

async function backUpServer() {
  await syncDevice(phone);
  backupDirectory = await server.createBackup();
}

/** The owner's `phones` then sign in again and sync, in this order. */
async function rollBackAndSignIn(...phones) {
  await server.restoreBackup(backupDirectory);
  for (const device of phones) {
    await expect(runSync(device.context)).rejects.toMatchObject({ code: 'unauthenticated' });
    await signInWithCode(device, server, OWNER_EMAIL);
    await syncDevice(device);
  }
}

/** Syncs a change that is made after the backup, and then rolls the server back. */
async function rollBackServerAfter(makeChange) {
  await backUpServer();
  await makeChange();
  await syncDevice(phone);
  await rollBackAndSignIn(phone);
}

async function expectRows(type, expectedRows) {
  expect(await listRows(phone, type)).toMatchObject(expectedRows);
  await expectConvergence(phone, await addOwnerPhone(server));
}

async function expectSharedTitles(expectedTitles) {
  const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });
  expect(await listTitles(viewer)).toEqual(expectedTitles);
  await expectNoFurtherChange(phone, viewer);
}

test('uploads a memory that the backup lacks, with its files', async () => {
  await rollBackServerAfter(() => addMemory(phone, child, { kind: 'photo', title: 'Later' }));

  await expectRows('memory', [{ title: 'Shared' }, { title: 'Later' }]);
  expect(await countMediaFiles(await addOwnerPhone(server))).toBe(4);
});

test.each([{ title: 'Edited' }, { date: '2026-06-01' }])('keeps a later %j', async (fields) => {
  await rollBackServerAfter(() => editMemory(phone, memory, fields));

  await expectRows('memory', [{ ...fields, isConflictCopy: false }]);
});

test('keeps a later avatar', async () => {
  const avatarAsset = createPhotoAsset(phone);

  await rollBackServerAfter(() => saveChild(phone.context, { ...child, avatarAsset }));

  await expectRows('child', [{ media: [{ type: 'photo' }] }]);
});

test('keeps a later edit of a custom milestone', async () => {
  const milestone = await addCustomMilestone(phone, child, { title: 'Boat' });

  await rollBackServerAfter(() => saveRow(phone, 'milestone', { ...milestone, title: 'Ferry' }));

  await expectRows('milestone', [{ title: 'Ferry' }]);
});

test('keeps a name that was unsent at the rollback', async () => {
  await backUpServer();
  await saveChild(phone.context, { ...child, name: 'Mira Lo' });

  await rollBackAndSignIn(phone);

  await expectRows('child', [{ name: 'Mira Lo' }]);
});

test('keeps the name of the backup when a phone has an older one', async () => {
  const stalePhone = await addOwnerPhone(server);
  await saveChild(phone.context, { ...child, name: 'Mira Lo' });
  await backUpServer();

  await rollBackAndSignIn(stalePhone);

  expect(await listRows(stalePhone, 'child')).toMatchObject([{ name: 'Mira Lo' }]);
});

test('purges a memory again that was purged after the backup', async () => {
  await rollBackServerAfter(() => purgeRow(phone, 'memory', memory));

  await expectRows('memory', []);
});

test('repeats the purge of another phone', async () => {
  await rollBackServerAfter(async () => {
    const otherPhone = await addOwnerPhone(server);
    await purgeRow(otherPhone, 'memory', memory);
    await syncDevice(otherPhone);
  });

  await expectRows('memory', []);
});

test('hides a purged memory that a stale phone has uploaded', async () => {
  await backUpServer();
  const laterMemory = await addMemory(phone, child, { title: 'Later' });
  await syncDevice(phone);
  const stalePhone = await addOwnerPhone(server);
  await purgeRow(phone, 'memory', laterMemory);
  await syncDevice(phone);

  await rollBackAndSignIn(stalePhone, phone);

  await expectRows('memory', [{ title: 'Shared' }, { title: 'Later', isPrivate: true }]);
});

test.each([
  ['became private', () => editMemory(phone, memory, { isPrivate: true })],
  ['was deleted', () => deleteMemory(phone.context, memory.id)],
])('does not share a memory that %s after the backup', async (description, hideMemory) => {
  await rollBackServerAfter(hideMemory);

  await expectSharedTitles([]);
});

test('does not share a memory that its contributor made private after the backup', async () => {
  const contributor = await joinFamily({ server, owner: phone, child, role: 'contributor' });
  const contribution = await addMemory(contributor, child, { title: 'Contributed' });
  await syncDevice(contributor);
  await backUpServer();
  await editMemory(contributor, contribution, { isPrivate: true });
  await syncDevices(contributor, phone);

  await rollBackAndSignIn(phone);

  await expectSharedTitles(['Shared']);
});

test('keeps a later private version whole when an earlier backup had no private record', async () => {
  await rollBackServerAfter(() => {});
  const privateMemory = await addMemory(phone, child, { title: 'Private', isPrivate: true });

  await rollBackServerAfter(() => editMemory(phone, privateMemory, { title: 'Edited' }));

  await expectRows('memory', [{ title: 'Shared' }, { title: 'Edited' }]);
});
