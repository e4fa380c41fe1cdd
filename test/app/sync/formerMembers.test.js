import { SHARED_MEDIA_DIRECTORY } from '../../../src/services/media/files.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { shareMediaItem } from '../../../src/services/storage/originalSharing.js';
import { listUnconfirmedHidings } from '../../../src/services/sync/hidings.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaRows } from '../../support/server/serverInspection.js';
import { countMediaFiles, listCachedNames } from '../../support/storage.js';
import { createSyncedDevice, joinFamily, syncDevice, syncDevices } from '../../support/sync.js';
import {
  changeRole,
  deleteAndPurgeMemory,
  discardSyncState,
  editMemory,
  expectNoFurtherChange,
  listRows,
  listTitles,
  OTHER_EMAIL,
  removeMember,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let owner;
let child;
let member;
let privateMemory;

beforeEach(async () => {
  ({ server, phone: owner, child } = await startOwnerScenario());
  member = await joinFamily({ server, owner, child, role: 'contributor', email: OTHER_EMAIL });
  privateMemory = await addMemory(member, child, { kind: 'photo', title: 'Mine', isPrivate: true });
  await syncDevice(member);
});

describe.each([
  ['removed', () => removeMember(owner, member)],
  ['demoted', () => changeRole(owner, member, 'viewer')],
])("a %s contributor's new phone", (description, revokeRole) => {
  let newPhone;

  beforeEach(async () => {
    await revokeRole();
    newPhone = await createSyncedDevice(server, OTHER_EMAIL);
  });

  test("gets the private memory, with its files and the child's name", async () => {
    expect(await listTitles(newPhone)).toEqual(['Mine']);
    expect(await countMediaFiles(newPhone)).toBe(2);
    expect(await listRows(newPhone, 'child')).toMatchObject([{ name: 'Mira' }]);
    await expectNoFurtherChange(newPhone);
  });

  test('deletes the private memory on the old phone too', async () => {
    await deleteMemory(newPhone.context, privateMemory.id);

    await syncDevices(newPhone, member);

    expect(await listRows(member, 'memory')).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  test('purges the private memory on the server too', async () => {
    await deleteAndPurgeMemory(newPhone, privateMemory);

    await syncDevices(newPhone, member);

    expect(await listTitles(member)).toEqual([]);
    expect(countMediaRows(server, 'private')).toBe(0);
  });
});

test.each([
  ['a new memory', () => addMemory(member, child, { title: 'Refused' })],
  ['sharing', () => editMemory(member, privateMemory, { title: 'Refused', isPrivate: false })],
])('%s after a demotion gets the copyReason refusal', async (description, makeChange) => {
  await makeChange();
  await changeRole(owner, member, 'viewer');

  await syncDevice(member);

  expect(await listRows(member, 'memory')).toContainEqual(
    expect.objectContaining({ title: 'Refused', isPrivate: true, copyReason: 'refusal' }),
  );
  await expectNoFurtherChange(member);
});

test('an author loses the memory that the owner makes private', async () => {
  const memory = await addMemory(member, child, { title: 'Lake' });
  await syncDevices(member, owner);

  await editMemory(owner, memory, { isPrivate: true });
  await syncDevices(owner, member);

  expect(await listTitles(member)).toEqual(['Mine']);
});

test("a removal deletes the member's cached copy for the share sheet", async () => {
  const memory = await addMemory(owner, child, { kind: 'photo' });
  await syncDevices(owner, member);
  await shareMediaItem(member.context, { memoryId: memory.id, itemId: memory.media[0].id });
  expect(await listCachedNames(member, SHARED_MEDIA_DIRECTORY)).toHaveLength(1);

  await removeMember(owner, member);
  await syncDevice(member);

  expect(await listCachedNames(member, SHARED_MEDIA_DIRECTORY)).toEqual([]);
});

test('a removed member keeps their memory that was private before they shared it', async () => {
  await editMemory(member, privateMemory, { isPrivate: false });
  // The run ends before it pulls past the tombstone that the move leaves in the private scope.
  member.adapters.network.dropResponses('POST /sync/push');
  await expect(syncDevice(member)).rejects.toMatchObject({ code: 'server_unreachable' });
  await removeMember(owner, member);

  await syncDevice(member);

  expect(await listTitles(member)).toEqual(['Mine']);
});

test("a removed member's purge of a shared memory from an export is shown as refused", async () => {
  const { id } = await addMemory(member, child);
  await syncDevice(member);
  await removeMember(owner, member);
  await discardSyncState(member, child);
  await deleteAndPurgeMemory(member, { id });

  await syncDevice(member);

  expect(await listUnconfirmedHidings(member.context, child.id)).toMatchObject([
    { id, hidingState: 'refused' },
  ]);
});
