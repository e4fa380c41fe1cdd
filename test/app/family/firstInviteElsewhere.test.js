import { getChild } from '../../../src/services/common/access.js';
import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import { exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { inviteMember, joinOnNewDevice } from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { createSyncedDevice, signInDevice, syncDevice, syncDevices } from '../../support/sync.js';
import { listTitles, OWNER_EMAIL, startOwnerScenario } from '../../support/syncScenario.js';

// The owner creates the first invite on `phone`. Until `tablet` syncs, it shows no private toggle.

/** Returns `{ server, phone, tablet, child, memory }`. Both devices have `memory`. */
async function startTabletScenario() {
  const { server, phone, child } = await startOwnerScenario();
  const memory = await addMemory(phone, child, { title: 'Synced' });
  await syncDevice(phone);
  return { server, phone, child, memory, tablet: await createSyncedDevice(server, OWNER_EMAIL) };
}

/** Returns the member's device. */
async function inviteFromPhone({ server, phone, child }, earlierVisibility) {
  return joinOnNewDevice(
    server,
    await inviteMember({ owner: phone, child }, { earlierVisibility }),
  );
}

test('a memory that the other device had not synced stays private', async () => {
  const scenario = await startTabletScenario();
  const { tablet, child } = scenario;
  await addMemory(tablet, child, { kind: 'photo', title: 'Unsynced' });
  const member = await inviteFromPhone(scenario, 'private');

  await syncDevices(tablet, member);

  expect(await listTitles(member)).toEqual([]);
});

test('a memory whose push did not reach the server stays private', async () => {
  const scenario = await startTabletScenario();
  const { tablet, child } = scenario;
  await addMemory(tablet, child, { title: 'Unsynced' });
  tablet.adapters.network.failRequests('POST /sync/push', { times: 1 });
  await syncDevice(tablet).catch(() => {});
  const member = await inviteFromPhone(scenario, 'private');

  await syncDevices(tablet, member);

  expect(await listTitles(member)).toEqual([]);
});

test('an unsynced memory in Recently deleted is undeleted as private', async () => {
  const scenario = await startTabletScenario();
  const { tablet, child } = scenario;
  const memory = await addMemory(tablet, child, { title: 'Unsynced' });
  await deleteMemory(tablet.context, memory.id);
  const member = await inviteFromPhone(scenario, 'private');
  await syncDevice(tablet);

  await undeleteMemory(tablet.context, memory.id);
  await syncDevices(tablet, member);

  expect(await listTitles(member)).toEqual([]);
});

test('an unsynced undeletion does not share a memory that is kept private', async () => {
  const scenario = await startTabletScenario();
  const { tablet, memory } = scenario;
  await deleteMemory(tablet.context, memory.id);
  await syncDevice(tablet);
  await undeleteMemory(tablet.context, memory.id);
  const member = await inviteFromPhone(scenario, 'private');

  await syncDevices(tablet, member);

  expect(await listTitles(member)).toEqual([]);
});

test('a device restored from an earlier backup follows the choice to share', async () => {
  const scenario = await startTabletScenario();
  const { server, phone, child } = scenario;
  const newPhone = await restoreOnNewPhone(await exportArchive(phone), { server });
  await addMemory(newPhone, child, { title: 'Unsynced' });
  const member = await inviteFromPhone(scenario, 'shared');

  await signInDevice(newPhone, server, OWNER_EMAIL);
  await syncDevices(newPhone, member);

  expect(await listTitles(member)).toEqual(['Synced', 'Unsynced']);
});

test('the child becomes shared on the other device at its next sync', async () => {
  const scenario = await startTabletScenario();
  const { tablet, child } = scenario;
  await inviteFromPhone(scenario, 'shared');

  await syncDevice(tablet);

  expect(await getChild(tablet.context, child.id)).toMatchObject({ sharedCloud: true });
});
