import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMember,
  createFamily,
  createOwner,
  getOutcome,
  PHOTO_CONTENT,
} from '../../support/server/serverClient.js';
import { buildMemory } from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

async function createNamedMember() {
  const { contributor: member, ...family } = await createFamily(server);
  await member.fetchBody('PATCH', '/account', { displayName: 'Mormor' });
  return { ...family, member, memberPath: `/members/${member.membershipId}` };
}

test('the owner sees emails', async () => {
  const { owner, childId, member } = await createNamedMember();

  const members = await owner.listMembers(childId);

  assert.deepEqual(
    members.map(({ email }) => email),
    [owner.email, member.email],
  );
});

test('the owner sees a pending invite with its code', async () => {
  const { owner, childId } = await createNamedMember();
  const invite = await owner.createInvite(childId, 'viewer');

  const members = await owner.listMembers(childId);

  assert.deepEqual(members.at(-1), {
    ...invite,
    userId: null,
    displayName: null,
    email: null,
    role: 'viewer',
    status: 'invited',
  });
});

test('a member sees neither emails nor invites', async () => {
  const { owner, childId, member } = await createNamedMember();
  await owner.createInvite(childId);

  const members = await member.listMembers(childId);

  assert.deepEqual(members, [
    { id: members[0].id, userId: owner.id, displayName: null, role: 'owner', status: 'active' },
    {
      id: member.membershipId,
      userId: member.id,
      displayName: 'Mormor',
      role: 'contributor',
      status: 'active',
    },
  ]);
});

test('a removed member stays listed with their name', async () => {
  const { owner, childId, memberPath } = await createNamedMember();

  await owner.fetchBody('DELETE', memberPath);

  const [, { displayName, status }] = await owner.listMembers(childId);
  assert.deepEqual([displayName, status], ['Mormor', 'removed']);
});

test('a role change returns the member', async () => {
  const { owner, member, memberPath } = await createNamedMember();

  const body = await owner.fetchBody('PATCH', memberPath, { role: 'viewer' });

  assert.deepEqual(body, {
    id: member.membershipId,
    userId: member.id,
    displayName: 'Mormor',
    email: member.email,
    role: 'viewer',
    status: 'active',
  });
});

test("a demoted contributor's push is forbidden, not access_removed", async () => {
  const { owner, childId, member, memberPath } = await createNamedMember();
  await owner.fetchBody('PATCH', memberPath, { role: 'viewer' });

  const response = await member.pushChanges(childId, [buildMemory(childId)]);

  assert.equal(getOutcome(response), '403 forbidden');
});

test('a member cannot change their own role', async () => {
  const { member, memberPath } = await createNamedMember();

  const response = await member.callApi('PATCH', memberPath, { role: 'viewer' });

  assert.equal(getOutcome(response), '403 forbidden');
});

test("a removed member's role cannot be changed", async () => {
  const { owner, memberPath } = await createNamedMember();
  await owner.fetchBody('DELETE', memberPath);

  const response = await owner.callApi('PATCH', memberPath, { role: 'viewer' });

  assert.equal(getOutcome(response), '404 not_found');
});

for (const [method, body] of [['PATCH', { role: 'viewer' }], ['DELETE']]) {
  test(`${method} of the owner's membership is forbidden`, async () => {
    const { owner, childId } = await createOwner(server);
    const [{ id }] = await owner.listMembers(childId);

    const response = await owner.callApi(method, `/members/${id}`, body);

    assert.equal(getOutcome(response), '403 forbidden');
  });
}

test('a member can leave', async () => {
  const { childId, member, memberPath } = await createNamedMember();

  await member.fetchBody('DELETE', memberPath);

  assert.deepEqual((await member.fetchStatus()).children, [
    {
      id: childId,
      role: 'contributor',
      status: 'removed',
      profile: { name: 'Mira', birthDate: '2025-03-14' },
    },
  ]);
});

test('repeating a removal succeeds', async () => {
  const { owner, memberPath } = await createNamedMember();
  await owner.fetchBody('DELETE', memberPath);

  assert.equal(getOutcome(await owner.callApi('DELETE', memberPath)), '204');
});

test("a removed member's memories stay with the owner", async () => {
  const { owner, childId, member, memberPath } = await createNamedMember();
  const memory = await member.createPhotoMemory(childId);

  await owner.fetchBody('DELETE', memberPath);

  assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
  assert.equal(await owner.downloadText(childId, memory.remoteKey), PHOTO_CONTENT);
});

test('members above the free limit keep their access after Premium lapses', async () => {
  const { owner, childId } = await createNamedMember();
  const secondMember = await addMember(server, { owner, childId }, 'viewer');

  await server.grantPremium(owner.email, '2020-01-01');

  const [{ status, ownerPlan }] = (await secondMember.fetchStatus()).children;
  assert.deepEqual([status, ownerPlan], ['active', 'free']);
});
