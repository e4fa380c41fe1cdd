import { getChild } from '../../../src/services/common/access.js';
import { assertCanInvite } from '../../../src/services/family/invites.js';
import { getFamily, removeMember } from '../../../src/services/family/members.js';
import { deleteMemory, undeleteMemory } from '../../../src/services/memories.js';
import { getSetting } from '../../../src/services/settings.js';
import { enableSync } from '../../../src/services/sync/index.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import {
  inviteMember,
  joinOnNewDevice,
  startFamilyScenario,
} from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaRows, containsText } from '../../support/server/serverInspection.js';
import { createSyncedDevice, syncDevice, syncDevices } from '../../support/sync.js';
import { findMemory, listTitles, OWNER_EMAIL } from '../../support/syncScenario.js';

async function listServerInvites({ owner, child }) {
  await refreshMembers(owner.context, child.id);
  return (await getFamily(owner.context, child.id)).invites;
}

async function startSyncedScenario() {
  const scenario = await startFamilyScenario();
  await addMemory(scenario.owner, scenario.child, { title: 'Earlier' });
  await enableSync(scenario.owner.context);
  await syncDevice(scenario.owner);
  return scenario;
}

describe('the first invite', () => {
  test('requires a choice about earlier memories', async () => {
    const scenario = await startFamilyScenario();

    const result = inviteMember(scenario, { earlierVisibility: null });

    await expect(result).rejects.toMatchObject({ code: 'earlierVisibility_required' });
  });

  test('makes the child shared', async () => {
    const { owner, child } = await startFamilyScenario();

    await inviteMember({ owner, child });

    expect(await getChild(owner.context, child.id)).toMatchObject({ sharedCloud: true });
  });

  test('never sends a memory that is kept private to the shared scope', async () => {
    const { server, owner, child } = await startFamilyScenario();
    await addMemory(owner, child, { kind: 'photo', title: 'A hard night' });

    await inviteMember({ owner, child }, { earlierVisibility: 'private' });

    const requests = owner.adapters.network.requests.filter(({ body }) =>
      body?.includes('A hard night'),
    );
    expect(requests.map(({ path }) => path)).toEqual(['/sync/private/push']);
    expect(countMediaRows(server, 'shared')).toBe(0);
  });

  test('moves synced memories that are kept private out of shared.db', async () => {
    const scenario = await startSyncedScenario();

    await inviteMember(scenario, { earlierVisibility: 'private' });

    expect(containsText(scenario.server, 'shared.db', 'Earlier')).toBe(false);
  });

  test('keeps private a memory that another device of the owner has synced', async () => {
    const { server, owner, child } = await startSyncedScenario();
    const tablet = await createSyncedDevice(server, OWNER_EMAIL);
    await addMemory(tablet, child, { title: 'From the tablet' });
    await syncDevice(tablet);

    const invite = await inviteMember({ owner, child }, { earlierVisibility: 'private' });

    expect(await listTitles(await joinOnNewDevice(server, invite))).toEqual([]);
  });

  test('keeps private an earlier memory that is undeleted', async () => {
    const { server, owner, child } = await startFamilyScenario();
    const memory = await addMemory(owner, child);
    await deleteMemory(owner.context, memory.id);
    const invite = await inviteMember({ owner, child }, { earlierVisibility: 'private' });
    const member = await joinOnNewDevice(server, invite);

    await undeleteMemory(owner.context, memory.id);
    await syncDevices(owner, member);

    expect(await listTitles(member)).toEqual([]);
  });

  test.each([
    ['fails', {}, 'server_unreachable'],
    ['is rejected', { status: 400, code: 'invalid_request' }, 'privacy_not_synced'],
  ])('is not created if the push of the private memories %s', async (title, failure, code) => {
    const scenario = await startSyncedScenario();
    scenario.owner.adapters.network.failRequests('POST /sync/private/push', failure);

    const result = inviteMember(scenario, { earlierVisibility: 'private' });

    await expect(result).rejects.toMatchObject({ code });
    expect(await listServerInvites(scenario)).toEqual([]);
  });

  test('changes neither memories nor the sync setting while offline', async () => {
    const { owner, child } = await startFamilyScenario();
    const memory = await addMemory(owner, child);
    owner.adapters.network.setOnline(false);

    const result = inviteMember({ owner, child }, { earlierVisibility: 'private' });

    await expect(result).rejects.toMatchObject({ code: 'offline' });
    expect(await findMemory(owner, memory)).toMatchObject({ isPrivate: false });
    expect(await getSetting(owner.context, 'isSyncEnabled')).toBe(false);
  });

  test('shares only what a failed attempt marked private when the owner chooses again', async () => {
    const { server, owner, child } = await startSyncedScenario();
    await addMemory(owner, child, { title: 'Always private', isPrivate: true });
    owner.adapters.network.failRequests('POST /invites', { times: 1 });
    await inviteMember({ owner, child }, { earlierVisibility: 'private' }).catch(() => {});

    const invite = await inviteMember({ owner, child }, { earlierVisibility: 'shared' });

    expect(await listTitles(await joinOnNewDevice(server, invite))).toEqual(['Earlier']);
  });

  test('is not created after a cancellation during the upload', async () => {
    const scenario = await startFamilyScenario();
    const push = scenario.owner.adapters.network.holdResponse('POST /sync/push');
    const controller = new AbortController();
    const result = inviteMember(scenario, {}, { signal: controller.signal });
    await push.waitUntilHeld();

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    push.releaseResponse();
    await syncDevice(scenario.owner);
    expect(await listServerInvites(scenario)).toEqual([]);
  });
});

describe('the member limit', () => {
  const PREMIUM_ERROR = { code: 'premium_required', details: { reason: 'members' } };

  test('is enforced by the server although the device claims Premium', async () => {
    const scenario = await startFamilyScenario();
    scenario.owner.adapters.billing.setPlan('premium');
    await inviteMember(scenario);

    await expect(inviteMember(scenario)).rejects.toMatchObject(PREMIUM_ERROR);
  });

  test('admits one of two concurrent invites on the free plan', async () => {
    const scenario = await startFamilyScenario();

    const results = await Promise.allSettled([inviteMember(scenario), inviteMember(scenario)]);

    expect(results.filter(({ reason }) => reason)).toMatchObject([{ reason: PREMIUM_ERROR }]);
    expect(await listServerInvites(scenario)).toHaveLength(1);
  });

  test('is 10 with Premium', async () => {
    const scenario = await startFamilyScenario();
    await scenario.server.grantPremium(OWNER_EMAIL, '2030-01-01');
    for (let inviteCount = 0; inviteCount < 10; inviteCount += 1) await inviteMember(scenario);

    await expect(inviteMember(scenario)).rejects.toMatchObject({
      code: 'limit_exceeded',
      details: { reason: 'members', maximum: 10 },
    });
  });

  test('does not count a cancelled invite', async () => {
    const { owner, child } = await startFamilyScenario();

    await removeMember(owner.context, await inviteMember({ owner, child }));

    await expect(assertCanInvite(owner.context, child.id)).resolves.toBeUndefined();
  });

  test('does not count an expired invite', async () => {
    const { owner, child } = await startFamilyScenario();
    await inviteMember({ owner, child });

    owner.adapters.clock.setNow('2026-06-25T12:00:00');

    await expect(assertCanInvite(owner.context, child.id)).resolves.toBeUndefined();
  });
});
