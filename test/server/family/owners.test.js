import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addMember,
  createOwner,
  getChangeOutcome,
  getOutcome,
} from '../../support/server/serverClient.js';
import {
  buildChange,
  buildChild,
  buildLetter,
  buildMemory,
  buildRecap,
  TIMESTAMP,
} from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

async function createOwners(options) {
  const family = await createOwner(server, options);
  return { ...family, secondOwner: await addMember(server, family, 'owner') };
}

async function fetchChildStatus(client) {
  return (await client.fetchStatus()).children[0];
}

describe('the role owner', () => {
  test('is refused in a new invite', async () => {
    const { owner, childId } = await createOwner(server);

    const response = await owner.callApi('POST', '/invites', { childId, role: 'owner' });

    assert.equal(getOutcome(response), '400 invalid_request');
  });

  test('is refused for a pending invite', async () => {
    const { owner, childId } = await createOwner(server);
    const invite = await owner.createInvite(childId);

    const response = await owner.callApi('PATCH', `/members/${invite.id}`, { role: 'owner' });

    assert.equal(getOutcome(response), '403 forbidden');
  });

  for (const [description, removeOwner] of [
    [
      'leaves',
      ({ secondOwner }) => secondOwner.fetchBody('DELETE', `/members/${secondOwner.membershipId}`),
    ],
    [
      'loses a deleted child',
      ({ owner, childId }) => owner.fetchBody('DELETE', `/children/${childId}`),
    ],
    ["loses a deleted account's child", ({ owner }) => owner.fetchBody('DELETE', '/account/data')],
  ]) {
    test(`ends, and the letters stay, when a second owner ${description}`, async () => {
      const family = await createOwners();
      const { secondOwner, childId } = family;
      const letter = await secondOwner.applyChange(null, buildLetter(childId));

      await removeOwner(family);

      const { role, status } = await fetchChildStatus(secondOwner);
      assert.deepEqual({ role, status }, { role: 'contributor', status: 'removed' });
      assert.deepEqual((await secondOwner.pullRecord(null, letter.id)).data, letter.data);
    });
  }
});

describe('a second owner', () => {
  test('edits the profile', async () => {
    const { secondOwner, childId } = await createOwners();

    const result = await secondOwner.pushChange(childId, {
      ...buildChild(childId),
      baseRevision: 1,
    });

    assert.equal(getChangeOutcome(result), 'applied');
  });

  test('cannot delete the child with a push', async () => {
    const { secondOwner, childId } = await createOwners();

    const result = await secondOwner.pushChange(
      childId,
      buildChange('delete', { type: 'child', id: childId, revision: 1 }),
    );

    assert.equal(getChangeOutcome(result), 'rejected forbidden');
  });

  test("cannot hide the primary owner's memory", async () => {
    const { owner, secondOwner, childId } = await createOwners();
    const memory = await owner.createMemory(childId);

    const result = await secondOwner.pushChange(
      null,
      buildChange('hide', memory, { isPrivate: true }),
    );

    assert.equal(getChangeOutcome(result), 'rejected still_shared');
  });

  test('cannot name another author', async () => {
    const { owner, secondOwner, childId } = await createOwners();

    const { id } = await secondOwner.applyChange(childId, {
      ...buildMemory(childId),
      authorId: owner.id,
    });

    assert.equal((await owner.pullRecord(childId, id)).authorId, secondOwner.id);
  });

  test('cannot remove the primary owner', async () => {
    const { secondOwner, childId } = await createOwners();
    const [primaryOwner] = await secondOwner.listMembers(childId);

    const response = await secondOwner.callApi('DELETE', `/members/${primaryOwner.id}`);

    assert.equal(getOutcome(response), '403 forbidden');
  });

  test('counts toward the member limit', async () => {
    const { owner, childId } = await createOwners();

    const response = await owner.callApi('POST', '/invites', { childId, role: 'viewer' });

    assert.equal(getOutcome(response), '402 plan_limit_exceeded');
  });

  test('gives the child Premium, and the status says whose it is', async () => {
    const { owner, secondOwner } = await createOwners();

    await server.grantPremium(secondOwner.email, '2099-12-31');

    const { ownerPlan, owners } = await fetchChildStatus(owner);
    assert.equal(ownerPlan, 'premium');
    assert.deepEqual(owners, [
      { userId: owner.id, displayName: null, plan: 'free' },
      { userId: secondOwner.id, displayName: null, plan: 'premium' },
    ]);
  });

  test('raises the member limit with their Premium', async () => {
    const { owner, secondOwner, childId } = await createOwners();
    await server.grantPremium(secondOwner.email, '2099-12-31');

    const response = await owner.callApi('POST', '/invites', { childId, role: 'viewer' });

    assert.equal(getOutcome(response), '200');
  });
});

test("an owner shares a memory again that they hid before its author's promotion", async () => {
  const family = await createOwner(server);
  const { owner, childId } = family;
  const author = await addMember(server, family, 'contributor');
  const memory = await author.createMemory(childId);
  const hiddenMemory = await owner.moveToPrivate(memory);
  await owner.fetchBody('PATCH', `/members/${author.membershipId}`, { role: 'owner' });

  const result = await owner.pushChange(
    childId,
    buildChange('move', hiddenMemory, { isPrivate: false }),
  );

  assert.equal(getChangeOutcome(result), 'applied');
});

describe('a sent recap', () => {
  test('prevents sharing a second recap of its period', async () => {
    const { owner, secondOwner, childId } = await createOwners();
    await owner.applyChange(childId, buildRecap(childId));
    const recap = await secondOwner.applyChange(null, buildRecap(childId, { sentAt: null }));

    const result = await secondOwner.pushChange(
      childId,
      buildChange('move', recap, { sentAt: TIMESTAMP }),
    );

    assert.equal(getChangeOutcome(result), 'rejected already_shared');
  });

  test('frees its period when it is withdrawn', async () => {
    const { owner, secondOwner, childId } = await createOwners();
    const recap = await owner.applyChange(childId, buildRecap(childId));
    await owner.applyChange(null, buildChange('hide', recap, { sentAt: null }));

    const result = await secondOwner.pushChange(childId, buildRecap(childId));

    assert.equal(getChangeOutcome(result), 'applied');
  });

  test('returns to its sender when another owner hides one of its memories', async () => {
    const { owner, secondOwner, childId } = await createOwners();
    const memory = await owner.createMemory(childId);
    const recap = await secondOwner.applyChange(
      childId,
      buildRecap(childId, { memoryIds: [memory.id] }),
    );

    await owner.applyChange(null, buildChange('hide', memory, { isPrivate: true }));

    assert.equal((await secondOwner.pullRecord(null, recap.id)).data.sentAt, null);
    assert.equal(await owner.pullRecord(null, recap.id), undefined);
  });

  for (const [description, getPath, expectedHolder] of [
    ['has left', ({ membershipId }) => `/members/${membershipId}`, 'secondOwner'],
    ['has deleted their account', () => '/account/data', 'owner'],
  ]) {
    test(`goes to the ${expectedHolder} when it is withdrawn after its sender ${description}`, async () => {
      const family = await createOwners();
      const { owner, secondOwner, childId } = family;
      const recap = await secondOwner.applyChange(childId, buildRecap(childId));
      await secondOwner.fetchBody('DELETE', getPath(secondOwner));

      await owner.applyChange(null, buildChange('hide', recap, { sentAt: null }));

      assert.equal((await family[expectedHolder].pullRecord(null, recap.id)).data.sentAt, null);
    });
  }

  test('is emailed to the other owner', async () => {
    const { secondOwner, childId } = await createOwners();
    const recap = await secondOwner.applyChange(childId, buildRecap(childId));

    const result = await secondOwner.fetchBody('POST', `/recaps/${recap.id}/email`, { childId });

    assert.deepEqual(result, { recipientCount: 1 });
  });
});
