import { getYearbookId } from '@minnebo/domain/yearbook.js';
import { deleteAllData } from '../../../src/services/account/deleteAllData.js';
import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { assertCanAddChild, listChildren } from '../../../src/services/children/children.js';
import { isMemoryEditable } from '../../../src/services/common/access.js';
import { assertCanInvite } from '../../../src/services/family/invites.js';
import { leaveFamily } from '../../../src/services/family/membership.js';
import { listLetters } from '../../../src/services/letters/letters.js';
import { createYearbook } from '../../../src/services/yearbooks/yearbooks.js';
import { exportArchive, restoreArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { addLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { startOwnersScenario, transferToMember } from '../../support/features/owners.js';
import { addMemory } from '../../support/fixtures.js';
import { rollBackServer } from '../../support/serverRollback.js';
import {
  addMember,
  createSyncedDevice,
  joinFamily,
  signInDevice,
  syncDevice,
  syncDevices,
} from '../../support/sync.js';
import {
  changeRole,
  editMemory,
  expectNoFurtherChange,
  listRows,
  listTitles,
  OTHER_EMAIL,
  OWNER_EMAIL,
  removeMember,
  switchAccount,
} from '../../support/syncScenario.js';

let server;
let phone;
let secondOwner;
let child;
let memory;

beforeEach(async () => {
  ({ server, phone, secondOwner, child } = await startOwnersScenario());
  memory = await addMemory(phone, child, { title: 'By Elin' });
  await syncDevices(phone, secondOwner);
});

async function listLetterTitles(device) {
  device.adapters.clock.setNow(UNLOCK_TIME);
  return (await listLetters(device.context, child.id)).map((letter) => letter.title);
}

function addYearbook({ context }) {
  return createYearbook(context, { childId: child.id, yearType: 'age', year: 1 });
}

describe('a second owner', () => {
  test("cannot edit the other owner's memory", async () => {
    expect(await isMemoryEditable(secondOwner.context, memory)).toBe(false);
  });

  test('has letters that the other owner does not get', async () => {
    await addLetter(phone, child, { title: 'From Elin' });
    await addLetter(secondOwner, child, { title: 'From Jonas' });

    await syncDevices(phone, secondOwner, phone);

    expect(await listLetterTitles(phone)).toEqual(['From Elin']);
    expect(await listLetterTitles(secondOwner)).toEqual(['From Jonas']);
  });

  test('can still add a child of their own on the free plan', async () => {
    await expect(assertCanAddChild(secondOwner.context)).resolves.toBeUndefined();
  });

  test('counts toward the member limit', async () => {
    await server.grantPremium(OWNER_EMAIL, '2020-01-01');
    await syncDevice(secondOwner);

    await expect(assertCanInvite(secondOwner.context, child.id)).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test('exports the whole shared journal', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(secondOwner));

    expect(await listTitles(newPhone)).toEqual(['By Elin']);
  });

  test('syncs a restored export, and a yearbook made from it, as the same child', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(secondOwner), {
      server,
      plan: 'premium',
    });
    const yearbookId = await addYearbook(newPhone);

    await signInDevice(newPhone, server, OTHER_EMAIL);
    await syncDevice(newPhone);

    expect(await listRows(newPhone, 'child')).toMatchObject([{ id: child.id, isPrimary: false }]);
    expect(yearbookId).toBe(await addYearbook(secondOwner));
    await expectNoFurtherChange(newPhone);
  });

  test("gets no private record from the other owner's export", async () => {
    await addMemory(phone, child, { title: 'Private', isPrivate: true });

    await Promise.allSettled([restoreArchive(secondOwner, await exportArchive(phone))]);

    expect(await listTitles(secondOwner)).toEqual(['By Elin']);
  });

  test("gets a separate copy of the journal on the other owner's phone", async () => {
    await addLetter(phone, child);
    await syncDevice(phone);

    await switchAccount(phone, server, OTHER_EMAIL);

    expect(await listRows(phone, 'child')).toHaveLength(2);
    expect(await listLetterTitles(phone)).toEqual([]);
    await expectNoFurtherChange(phone);
  });
});

describe.each([
  ['is removed', () => removeMember(phone, secondOwner)],
  ['leaves', () => leaveFamily(secondOwner.context, { childId: child.id })],
  [
    'loses a deleted child',
    () => deleteChild(phone.context, { id: child.id, confirmationText: 'Mira' }),
  ],
  [
    "loses a deleted account's child",
    () => deleteAllData(phone.context, { confirmationText: 'delete' }),
  ],
])('an owner who %s', (description, endOwnership) => {
  test('keeps their own memories, and no copy of the rest', async () => {
    await addMemory(secondOwner, child, { title: 'Unsent' });

    await endOwnership();
    await syncDevice(secondOwner);

    expect(await listRows(secondOwner, 'child')).toMatchObject([
      { id: child.id, accessStatus: 'removed' },
    ]);
    expect(await listTitles(secondOwner)).toEqual(['Unsent']);
    await expectNoFurtherChange(secondOwner);
  });

  test('reads their letters, also on a new phone', async () => {
    await addLetter(secondOwner, child, { title: 'From Jonas' });

    await endOwnership();
    await syncDevice(secondOwner);

    expect(await listLetterTitles(secondOwner)).toEqual(['From Jonas']);
    expect(await listLetterTitles(await createSyncedDevice(server, OTHER_EMAIL))).toEqual([
      'From Jonas',
    ]);
  });
});

test('a demoted owner gets no copy, and exports only what they wrote', async () => {
  await addLetter(secondOwner, child);

  await changeRole(phone, secondOwner, 'viewer');
  await syncDevice(secondOwner);

  expect(await listRows(secondOwner, 'child')).toMatchObject([{ id: child.id, role: 'viewer' }]);
  const newPhone = await restoreOnNewPhone(await exportArchive(secondOwner));
  expect(await listTitles(newPhone)).toEqual([]);
  expect(await listRows(newPhone, 'letter')).toHaveLength(1);
});

test("an unsent edit becomes a conflict copy once the memory's author is an owner", async () => {
  await changeRole(phone, secondOwner, 'contributor');
  const contribution = await addMemory(secondOwner, child, { title: 'By Jonas' });
  await syncDevices(secondOwner, phone);
  await editMemory(phone, contribution, { title: 'Edited' });

  await changeRole(phone, secondOwner, 'owner');
  await syncDevice(phone);

  expect((await listTitles(phone)).sort()).toEqual(['By Elin', 'By Jonas', 'Edited']);
  await expectNoFurtherChange(phone);
});

test("a second owner keeps an unsent edit of a contributor's memory through a server rollback", async () => {
  const backupDirectory = await server.createBackup();
  const contributor = await joinFamily({ server, owner: phone, child, role: 'contributor' });
  const contribution = await addMemory(contributor, child);
  await syncDevices(contributor, secondOwner);
  await editMemory(secondOwner, contribution, { title: 'Edited' });

  await rollBackServer(server, backupDirectory, [secondOwner]);
  await syncDevice(secondOwner);

  expect(await listTitles(secondOwner)).toEqual(['Edited']);
});

describe('a transfer', () => {
  test('moves the right to delete, and copies nothing', async () => {
    await transferToMember(phone, secondOwner, child);
    await syncDevices(phone, secondOwner);

    expect(await listChildren(phone.context)).toMatchObject([
      { canManage: true, canDelete: false },
    ]);
    expect(await listChildren(secondOwner.context)).toMatchObject([{ canDelete: true }]);
  });

  test("leaves the derived IDs of the child's author, and gives the other owner their own", async () => {
    await transferToMember(phone, secondOwner, child);
    await syncDevices(phone, secondOwner);

    const ids = [await addYearbook(phone), await addYearbook(secondOwner)];

    expect(ids[0]).toBe(getYearbookId({ childId: child.id, yearType: 'age', year: 1 }));
    expect(ids[1]).not.toBe(ids[0]);
  });

  test('is undone by a server rollback, after which the first owner uploads the journal', async () => {
    const backupDirectory = await server.createBackup();
    await transferToMember(phone, secondOwner, child);
    await addMemory(secondOwner, child, { title: 'By Jonas' });
    await syncDevices(secondOwner, phone);

    await rollBackServer(server, backupDirectory, [phone, secondOwner]);
    await syncDevices(secondOwner, phone);

    expect(await listRows(phone, 'memory')).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'synced' },
    ]);
    expect(await listTitles(secondOwner)).toEqual(['By Jonas']);
    await expectNoFurtherChange(phone, secondOwner);
  });

  test('leaves the new primary owner a copy when a rollback loses their membership', async () => {
    const newOwner = await createSyncedDevice(server, 'mira@example.test');
    const backupDirectory = await server.createBackup();
    const { id } = await addMember({ owner: phone, member: newOwner, child, role: 'owner' });
    await transferToMember(phone, { context: newOwner.context, membershipId: id }, child);
    await syncDevices(newOwner, phone);

    await rollBackServer(server, backupDirectory, [phone, newOwner]);
    await syncDevices(newOwner, phone);

    const [copiedChild] = await listRows(newOwner, 'child');
    expect(copiedChild.id).not.toBe(child.id);
    expect(await listRows(newOwner, 'memory')).toMatchObject([
      { title: 'By Elin', childId: copiedChild.id, syncState: 'synced' },
    ]);
    expect(await listRows(phone, 'child')).toMatchObject([{ id: child.id, isPrimary: true }]);
    await expectNoFurtherChange(phone, newOwner);
  });
});
