import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { addLetter } from '../../support/features/letters.js';
import { joinChild, listVisibleChildIds } from '../../support/features/siblings.js';
import { addMemory } from '../../support/fixtures.js';
import { createSyncedDevice, syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectConvergence,
  listRows,
  listTitles,
  OTHER_EMAIL,
  OWNER_EMAIL,
  startOwnerScenario,
  switchAccount,
} from '../../support/syncScenario.js';

let server;
let phone;
let otherPhone;
let child;
let memory;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { kind: 'photo', title: 'Shared' });
  await addMemory(phone, child, { title: 'Private', isPrivate: true });
  await addLetter(phone, child);
  await syncDevice(phone);
  otherPhone = await addOwnerPhone(server);
});

test('switching two phones to one new account makes no duplicate', async () => {
  await switchAccount(phone, server, OTHER_EMAIL);
  await switchAccount(otherPhone, server, OTHER_EMAIL);
  await syncDevice(phone);

  expect(await listRows(phone, 'child')).toHaveLength(1);
  expect(await listTitles(phone)).toEqual(['Shared', 'Private']);
  expect(await listRows(phone, 'letter')).toHaveLength(1);
  await expectConvergence(phone, otherPhone);
});

test('switching away and back returns to the first journal with what was added', async () => {
  await switchAccount(phone, server, OTHER_EMAIL);
  await addMemory(phone, (await listRows(phone, 'child'))[0], { title: 'Added' });

  await switchAccount(phone, server, OWNER_EMAIL);
  await syncDevice(otherPhone);

  expect(await listVisibleChildIds(phone)).toEqual([child.id]);
  expect(await listTitles(phone)).toEqual(['Shared', 'Private', 'Added']);
  await expectConvergence(phone, otherPhone);
});

test('switching back applies an edit that was made in the other account', async () => {
  await switchAccount(phone, server, OTHER_EMAIL);
  await editMemory(phone, (await listRows(phone, 'memory'))[0], { title: 'Edited' });

  await switchAccount(phone, server, OWNER_EMAIL);
  await syncDevice(otherPhone);

  expect(await listTitles(otherPhone)).toEqual(['Edited', 'Private']);
  await expectConvergence(phone, otherPhone);
});

test('switching back keeps both versions of a memory that was edited in both accounts', async () => {
  await switchAccount(phone, server, OTHER_EMAIL);
  await editMemory(phone, (await listRows(phone, 'memory'))[0], { title: 'Edited here' });
  await editMemory(otherPhone, memory, { title: 'Edited there' });
  await syncDevice(otherPhone);

  await switchAccount(phone, server, OWNER_EMAIL);

  expect(await listRows(phone, 'memory')).toMatchObject([
    { title: 'Edited there' },
    { title: 'Private' },
    { title: 'Edited here', copyReason: 'edit' },
  ]);
});

test('a phone that has only had the new account also returns to the first journal', async () => {
  await switchAccount(phone, server, OTHER_EMAIL);
  const newPhone = await createSyncedDevice(server, OTHER_EMAIL);

  await switchAccount(newPhone, server, OWNER_EMAIL);

  expect(await listVisibleChildIds(newPhone)).toEqual([child.id]);
  expect(await listTitles(newPhone)).toEqual(['Shared', 'Private']);
});

test('switching back does not share a memory that was hidden meanwhile', async () => {
  const viewer = await joinChild({ server, phone }, child);
  await switchAccount(phone, server, OTHER_EMAIL);
  await editMemory(otherPhone, memory, { isPrivate: true });
  await syncDevice(otherPhone);

  await switchAccount(phone, server, OWNER_EMAIL);
  await syncDevices(otherPhone, viewer);

  expect(await listTitles(viewer)).toEqual([]);
  await expectConvergence(phone, otherPhone);
});

test('switching back after the first journal was deleted keeps the copy under another ID', async () => {
  await switchAccount(phone, server, OTHER_EMAIL);
  await deleteChild(otherPhone.context, { id: child.id, confirmationText: 'Mira' });

  await switchAccount(phone, server, OWNER_EMAIL);
  await syncDevice(otherPhone);

  expect(await listVisibleChildIds(otherPhone)).not.toContain(child.id);
  expect(await listTitles(otherPhone)).toEqual(['Shared', 'Private']);
  await expectConvergence(phone, otherPhone);
});
