import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createOwner, getOutcome } from '../../support/server/serverClient.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

/** `member` has `role` in `childId`, and is not a member of `siblingId`. */
async function createSiblings(role) {
  const family = await createOwner(server);
  const member = await addMember(server, family, role);
  const siblingId = await family.owner.createChild();
  const addToSibling = (fields) =>
    family.owner.addSiblingMembers(siblingId, [member.membershipId], fields);
  return { ...family, member, siblingId, addToSibling };
}

for (const [role, expectedRole] of [
  ['viewer', 'viewer'],
  ['contributor', 'contributor'],
  ['owner', 'contributor'],
]) {
  test(`adds a sibling's ${role} as a ${expectedRole}`, async () => {
    const { member, siblingId, addToSibling } = await createSiblings(role);

    await addToSibling();

    const members = await member.listMembers(siblingId);
    assert.deepEqual(
      members.map((entry) => entry.role),
      ['owner', expectedRole],
    );
  });
}

test('a repeated request succeeds at the member limit', async () => {
  const { addToSibling } = await createSiblings('viewer');
  await addToSibling();

  assert.equal(getOutcome(await addToSibling()), '204');
});

test('fails above the member limit', async () => {
  const { owner, siblingId, addToSibling } = await createSiblings('viewer');
  await owner.createInvite(siblingId);

  assert.equal(getOutcome(await addToSibling()), '402 plan_limit_exceeded');
});

test('hides the earlier memories if earlierVisibility is private', async () => {
  const { owner, member, siblingId, addToSibling } = await createSiblings('viewer');
  const memory = await owner.createMemory(siblingId);

  await addToSibling({ earlierVisibility: 'private' });

  assert.equal((await member.pullRecord(siblingId, memory.id)).data, null);
});

test('fails for a member of a child that the caller does not manage', async () => {
  const { member, childId } = await createSiblings('contributor');
  const [primaryOwner] = await member.listMembers(childId);

  const response = await member.addSiblingMembers(await member.createChild(), [primaryOwner.id]);

  assert.equal(getOutcome(response), '403 forbidden');
});

test('fails for a removed member', async () => {
  const { owner, member, addToSibling } = await createSiblings('viewer');
  await owner.fetchBody('DELETE', `/members/${member.membershipId}`);

  assert.equal(getOutcome(await addToSibling()), '404 not_found');
});
