import { updateDisplayName } from '../../../src/services/account/account.js';
import { deleteAllData } from '../../../src/services/account/deleteAllData.js';
import { listChildren } from '../../../src/services/children/children.js';
import { sendApiRequest } from '../../../src/services/common/api.js';
import { createId } from '../../../src/services/common/ids.js';
import { changeMemberRole, getFamily, removeMember } from '../../../src/services/family/members.js';
import {
  deleteRemovedChild,
  leaveFamily,
  refreshFamily,
} from '../../../src/services/family/membership.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { stopSync } from '../../../src/services/sync/index.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import { startApiServer } from '../../support/apiServer.js';
import { exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import {
  getLastSignedUrl,
  inviteMember,
  joinWithCode,
  startContributionScenario,
  startSharedScenario,
} from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaFiles } from '../../support/storage.js';
import { signInDevice, syncDevice, syncDevices } from '../../support/sync.js';
import { findMemory, listTitles, OWNER_EMAIL } from '../../support/syncScenario.js';

describe('refreshMembers', () => {
  test('commits no change if the list is unchanged', async () => {
    const { owner, child } = await startSharedScenario('viewer');
    await refreshMembers(owner.context, child.id);
    const handleChange = jest.fn();
    owner.context.database.addChangeListener(handleChange);

    await refreshMembers(owner.context, child.id);

    expect(handleChange).not.toHaveBeenCalled();
  });

  test('updates the author name of a memory', async () => {
    const { owner, member, child, memory } = await startContributionScenario();
    await updateDisplayName(member.context, 'Birgitta');

    await refreshMembers(owner.context, child.id);

    expect(await findMemory(owner, memory)).toMatchObject({ authorName: 'Birgitta' });
  });

  test('drops the author name of a deleted account', async () => {
    const { owner, member, child, memory } = await startContributionScenario();
    await deleteAllData(member.context, { confirmationText: 'DELETE' });

    await refreshMembers(owner.context, child.id);

    expect(await findMemory(owner, memory)).toMatchObject({ authorName: null });
  });

  test('keeps a restored author name that the server does not know', async () => {
    const { owner, child, memory } = await startContributionScenario();
    const server = await startApiServer();
    const newPhone = await restoreOnNewPhone(await exportArchive(owner), { server });
    await signInDevice(newPhone, server, OWNER_EMAIL);
    await syncDevice(newPhone);

    await refreshMembers(newPhone.context, child.id);

    expect(await findMemory(newPhone, memory)).toMatchObject({ authorName: 'Mormor' });
  });

  test('replaces a restored author name with the server’s', async () => {
    const { server, owner, member, child, memory } = await startContributionScenario();
    const newPhone = await restoreOnNewPhone(await exportArchive(owner), { server });
    await signInDevice(newPhone, server, OWNER_EMAIL);
    await updateDisplayName(member.context, 'Birgitta');

    await refreshMembers(newPhone.context, child.id);

    expect(await findMemory(newPhone, memory)).toMatchObject({ authorName: 'Birgitta' });
  });

  test('stores nothing if access ended while the response was in transit', async () => {
    const { owner, member, child, membership } = await startSharedScenario('viewer');
    const response = member.adapters.network.holdResponse('GET /members');
    const refresh = refreshMembers(member.context, child.id);
    await response.waitUntilHeld();
    await removeMember(owner.context, membership);
    await syncDevice(member);

    response.releaseResponse();
    await refresh;

    expect(await getFamily(member.context, child.id)).toEqual({ members: [], invites: [] });
  });
});

describe('a removed member', () => {
  test.each([
    ['pull', (childId) => ({ path: '/sync/pull', query: { childId } })],
    ['push', (childId) => ({ method: 'POST', path: '/sync/push', body: { childId, changes: [] } })],
    [
      'upload',
      (childId, remoteKey) => ({
        method: 'PUT',
        path: `/media/${remoteKey}`,
        query: { childId },
        headers: { 'Content-Type': 'image/jpeg' },
        bytes: new Uint8Array(4),
      }),
    ],
  ])('cannot %s', async (action, buildRequest) => {
    const { owner, member, child, membership } = await startSharedScenario('contributor');

    await removeMember(owner.context, membership);

    const result = sendApiRequest(member.context, buildRequest(child.id, createId(member.context)));
    await expect(result).rejects.toMatchObject({ code: 'access_removed' });
  });

  test('cannot use a signed URL that was issued earlier', async () => {
    const { owner, member, child, membership } = await startSharedScenario('viewer');
    await addMemory(owner, child, { kind: 'photo' });
    await syncDevices(owner, member);

    await removeMember(owner.context, membership);

    expect((await fetch(getLastSignedUrl(member))).status).toBe(403);
  });

  test('leaves their memories with the owner, under their name', async () => {
    const { owner, member, child, membership } = await startSharedScenario('contributor');
    const memory = await addMemory(member, child, { title: 'At the lake' });
    await syncDevice(member);

    await removeMember(owner.context, membership);
    await syncDevices(member, owner);

    expect(await findMemory(owner, memory)).toMatchObject({
      title: 'At the lake',
      authorName: 'Mormor',
    });
  });

  test('keeps only their own memories and files, also the unsent ones', async () => {
    const { owner, member, child, membership } = await startSharedScenario('contributor');
    await addMemory(owner, child, { kind: 'photo', title: 'By the owner' });
    await syncDevices(owner, member);
    await addMemory(member, child, { kind: 'photo', title: 'Unsent' });

    await removeMember(owner.context, membership);
    await syncDevice(member);

    expect(await listTitles(member)).toEqual(['Unsent']);
    expect(await countMediaFiles(member)).toBe(2);
  });

  test('learns of the removal from the member list while sync is off', async () => {
    const { owner, member, child, membership } = await startSharedScenario('viewer');
    await stopSync(member.context);
    await removeMember(owner.context, membership);

    await refreshFamily(member.context, child.id);

    expect(await listChildren(member.context)).toMatchObject([{ accessStatus: 'removed' }]);
  });

  test('gets the memories again with a new invite', async () => {
    const { owner, member, child, membership } = await startSharedScenario('viewer');
    await addMemory(owner, child, { title: 'First snow' });
    await syncDevices(owner, member);
    await removeMember(owner.context, membership);
    await syncDevice(member);

    await joinWithCode(member, (await inviteMember({ owner, child })).inviteCode);

    expect(await listTitles(member)).toEqual(['First snow']);
  });
});

describe('leaving', () => {
  test('deletes the child and its files from a device without own memories', async () => {
    const { owner, member, child } = await startSharedScenario('viewer');
    await addMemory(owner, child, { kind: 'photo' });
    await syncDevices(owner, member);

    await leaveFamily(member.context, { childId: child.id });
    await syncDevice(member);

    expect(await listChildren(member.context)).toEqual([]);
    expect(await countMediaFiles(member)).toBe(0);
  });

  test('keeps the unsent memories of a contributor', async () => {
    const { member, child } = await startSharedScenario('contributor');
    await addMemory(member, child, { title: 'Unsent' });

    await leaveFamily(member.context, { childId: child.id });

    expect(await listTitles(member)).toEqual(['Unsent']);
  });

  test('asks first if the family still has a memory that the member deleted', async () => {
    const { member, child, memory } = await startContributionScenario();
    await deleteMemory(member.context, memory.id);

    const result = leaveFamily(member.context, { childId: child.id });

    await expect(result).rejects.toMatchObject({ code: 'confirmation_required' });
  });

  test('is refused for the owner', async () => {
    const { owner, child } = await startSharedScenario('viewer');

    await expect(leaveFamily(owner.context, { childId: child.id })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test('deleteRemovedChild refuses a child that the user still has access to', async () => {
  const { owner, child } = await startSharedScenario('viewer');

  await expect(deleteRemovedChild(owner.context, child.id)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['invite', ({ member, child }) => inviteMember({ owner: member, child })],
  ['remove a member', ({ member, membership }) => removeMember(member.context, membership)],
  [
    'change a role',
    ({ member, membership }) =>
      changeMemberRole(member.context, { member: membership, role: 'viewer' }),
  ],
])('a contributor cannot %s', async (action, callService) => {
  const scenario = await startSharedScenario('contributor');

  await expect(callService(scenario)).rejects.toMatchObject({ code: 'forbidden' });
});
