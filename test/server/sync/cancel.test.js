import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFamily, createOwner } from '../../support/server/serverClient.js';
import { buildMemory } from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

function cancelChange(client, { changeId }) {
  return client.pushChange(null, { changeId, operation: 'cancel' });
}

for (const isPrivate of [false, true]) {
  test(`returns the result of an applied change with isPrivate ${isPrivate}`, async () => {
    const { owner, childId } = await createOwner(server);
    const change = buildMemory(childId, { isPrivate });
    const { revision } = await owner.applyChange(isPrivate ? null : childId, change);

    const result = await cancelChange(owner, change);

    assert.deepEqual(result, { changeId: change.changeId, status: 'applied', revision });
  });

  test(`stops a change with isPrivate ${isPrivate} that arrives later`, async () => {
    const { owner, childId } = await createOwner(server);
    const partitionId = isPrivate ? null : childId;
    const change = buildMemory(childId, { isPrivate });

    assert.equal((await cancelChange(owner, change)).status, 'cancelled');

    assert.equal((await owner.pushChange(partitionId, change)).status, 'cancelled');
    assert.equal(await owner.pullRecord(partitionId, change.id), undefined);
  });
}

test('can be repeated', async () => {
  const { owner, childId } = await createOwner(server);
  const change = buildMemory(childId);
  await cancelChange(owner, change);

  assert.equal((await cancelChange(owner, change)).status, 'cancelled');
});

test('answers a member who has since been removed', async () => {
  const { owner, contributor, childId } = await createFamily(server);
  const change = buildMemory(childId);
  await contributor.applyChange(childId, change);
  await owner.fetchBody('DELETE', `/members/${contributor.membershipId}`);

  assert.equal((await cancelChange(contributor, change)).status, 'applied');
});

test("does not stop another account's change", async () => {
  const { owner, contributor, childId } = await createFamily(server);
  const change = buildMemory(childId);

  await cancelChange(contributor, change);

  assert.equal((await owner.pushChange(childId, change)).status, 'applied');
});
