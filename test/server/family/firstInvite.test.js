import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOwner, getChangeOutcome } from '../../support/server/serverClient.js';
import { buildMemory, buildRecap, TIMESTAMP } from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

function createInvite(owner, childId, earlierVisibility) {
  return owner.fetchBody('POST', '/invites', { childId, role: 'viewer', earlierVisibility });
}

async function listSharedTypes(owner, childId) {
  return (await owner.pullRecords(childId)).map(({ type }) => type);
}

for (const [earlierVisibility, expectedTypes] of [
  ['private', ['child']],
  ['shared', ['child', 'memory', 'recap']],
  [undefined, ['child', 'memory', 'recap']],
]) {
  test(`earlierVisibility ${earlierVisibility} leaves [${expectedTypes}] shared`, async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    await owner.applyChange(childId, buildRecap(childId, { memoryIds: [memory.id] }));

    await createInvite(owner, childId, earlierVisibility);

    assert.deepEqual(await listSharedTypes(owner, childId), expectedTypes);
  });
}

test('earlierVisibility private covers Recently deleted', async () => {
  const { owner, childId } = await createOwner(server);
  const memory = await owner.applyChange(null, buildMemory(childId, { deletedAt: TIMESTAMP }));

  await createInvite(owner, childId, 'private');

  const { data } = await owner.pullRecord(null, memory.id);
  assert.deepEqual(data, { ...memory.data, isPrivate: true });
});

test('a later invite does not change earlierVisibility', async () => {
  const { owner, childId } = await createOwner(server, { isPremium: true });
  await owner.createMemory(childId);
  await createInvite(owner, childId, 'shared');

  await createInvite(owner, childId, 'private');

  assert.equal((await owner.fetchStatus()).children[0].earlierVisibility, 'shared');
  assert.deepEqual(await listSharedTypes(owner, childId), ['child', 'memory']);
});

for (const [earlierVisibility, sharedCloud, expectedOutcome] of [
  ['private', false, 'conflict'],
  [undefined, false, 'conflict'],
  ['shared', false, 'applied'],
  ['private', true, 'applied'],
]) {
  test(`a push with sharedCloud ${sharedCloud} after earlierVisibility ${earlierVisibility}: ${expectedOutcome}`, async () => {
    const { owner, childId } = await createOwner(server);
    await createInvite(owner, childId, earlierVisibility);

    const body = { childId, sharedCloud, changes: [buildMemory(childId)] };
    const { results } = await owner.fetchBody('POST', '/sync/push', body);

    assert.deepEqual(results.map(getChangeOutcome), [expectedOutcome]);
  });
}
