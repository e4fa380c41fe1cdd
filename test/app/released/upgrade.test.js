import { isMemoryShared } from '@minnebo/domain/records/memory.js';
import { EXPECTED } from '../../support/releasedFixtures.js';
import { createSyncedDevice, syncDevice } from '../../support/sync.js';
import { editMemory, findMemory, listRows } from '../../support/syncScenario.js';
import { openReleasedDevice, startReleasedServer } from './scenario.js';

test('an upgrade drops the queued deletion of a child, and pulls that child again', async () => {
  const server = await startReleasedServer();
  const owner = await openReleasedDevice('owner-device', server);

  await syncDevice(owner);

  for (const device of [owner, await createSyncedDevice(server, EXPECTED.accounts.owner.email)]) {
    const memories = await listRows(device, 'memory');
    expect(await listRows(device, 'child')).toMatchObject([{ name: 'Mira' }, { name: 'Noah' }]);
    expect(memories.filter(({ childId }) => childId === EXPECTED.secondChildId)).toMatchObject([
      { media: [{ localPath: expect.any(String) }] },
    ]);
  }
});

test('an upgrade pulls a record that the cursor had passed', async () => {
  const member = await openReleasedDevice('member-device', await startReleasedServer());
  // This leaves the rows of an app that had skipped the type.
  await member.context.database.runTransaction(async ({ runStatement }) => {
    await runStatement('DELETE FROM sync_bases WHERE id IN (SELECT id FROM recaps)');
    await runStatement('DELETE FROM recaps');
  });

  await syncDevice(member);

  expect(await listRows(member, 'recap')).toHaveLength(1);
});

test('a hiding is unconfirmed in a journal that 1.0.0 restored and never synced', async () => {
  const restoreSql = `
    DELETE FROM sync_bases; DELETE FROM sync_cursors; DELETE FROM sent_changes; DELETE FROM outbox;
    INSERT INTO outbox (id, type, child_id, synced_epoch)
    SELECT id, 'memory', child_id, 'epoch' FROM memories`;
  const owner = await openReleasedDevice('owner-device', undefined, restoreSql);
  const memory = (await listRows(owner, 'memory')).find(isMemoryShared);

  await editMemory(owner, memory, { isPrivate: true });

  expect((await findMemory(owner, memory)).hidingState).toBe('unknown');
});
