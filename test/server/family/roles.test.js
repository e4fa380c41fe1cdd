import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createFamily, getChangeOutcome } from '../../support/server/serverClient.js';
import {
  buildChange,
  buildChild,
  buildMemory,
  buildRecap,
  TIMESTAMP,
} from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const MEMORY_ACTIONS = {
  edits: (client, memory) => client.pushChange(memory.data.childId, buildChange('put', memory)),
  deletes: (client, memory) =>
    client.pushChange(memory.data.childId, buildChange('delete', memory)),
  moves: (client, memory) =>
    client.pushChange(null, buildChange('move', memory, { isPrivate: true })),
};

for (const [action, pushAction] of Object.entries(MEMORY_ACTIONS)) {
  for (const [callerRole, authorRole, expectedOutcome] of [
    ['owner', 'contributor', 'applied'],
    ['owner', 'secondOwner', 'rejected forbidden'],
    ['secondOwner', 'owner', 'rejected forbidden'],
    ['secondOwner', 'secondOwner', 'applied'],
    ['secondOwner', 'contributor', 'applied'],
    ['contributor', 'contributor', 'applied'],
    ['contributor', 'owner', 'rejected forbidden'],
  ]) {
    test(`the ${callerRole} ${action} the ${authorRole}'s memory: ${expectedOutcome}`, async () => {
      const family = await createFamily(server);
      const { childId } = family;
      const clients = { ...family, secondOwner: await addMember(server, family, 'owner') };
      const memory = await clients[authorRole].createMemory(childId);

      const result = await pushAction(clients[callerRole], memory);

      assert.equal(getChangeOutcome(result), expectedOutcome);
    });
  }
}

const OWNER_CHANGES = {
  'edit the child': (childId) => ({ ...buildChild(childId), baseRevision: 1 }),
  'delete the child': (childId) =>
    buildChange('delete', { type: 'child', id: childId, revision: 1 }),
  'delete the child by calling it a memory': (childId) =>
    buildChange('delete', { type: 'memory', id: childId, revision: 1 }),
  'send a recap': (childId) => buildRecap(childId),
};

for (const [action, buildOwnerChange] of Object.entries(OWNER_CHANGES)) {
  test(`a contributor cannot ${action}`, async () => {
    const { contributor, childId } = await createFamily(server);

    const result = await contributor.pushChange(childId, buildOwnerChange(childId));

    assert.equal(getChangeOutcome(result), 'rejected forbidden');
  });
}

test('a contributor cannot move a recap into the shared scope', async () => {
  const { contributor, childId } = await createFamily(server);
  const recap = await contributor.applyChange(null, buildRecap(childId, { sentAt: null }));

  const result = await contributor.pushChange(
    childId,
    buildChange('move', recap, { sentAt: TIMESTAMP }),
  );

  assert.equal(getChangeOutcome(result), 'rejected forbidden');
});

for (const [status, method, body] of [
  ['demoted', 'PATCH', { role: 'viewer' }],
  ['removed', 'DELETE'],
]) {
  test(`a ${status} contributor cannot move their memory out of the shared scope`, async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const memory = await contributor.createMemory(childId);
    await owner.fetchBody(method, `/members/${contributor.membershipId}`, body);

    const result = await MEMORY_ACTIONS.moves(contributor, memory);

    assert.equal(getChangeOutcome(result), 'rejected forbidden');
    assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
  });
}

test('the owner can supply the authorId of a new record', async () => {
  const { owner, contributor, childId } = await createFamily(server);

  const { id } = await owner.applyChange(childId, {
    ...buildMemory(childId),
    authorId: contributor.id,
  });

  assert.equal((await owner.pullRecord(childId, id)).authorId, contributor.id);
});

test('ignores the authorId that a contributor supplies', async () => {
  const { owner, contributor, childId } = await createFamily(server);

  const { id } = await contributor.applyChange(childId, {
    ...buildMemory(childId),
    authorId: owner.id,
  });

  assert.equal((await owner.pullRecord(childId, id)).authorId, contributor.id);
});

test('an edit keeps the authorId', async () => {
  const { owner, contributor, childId } = await createFamily(server);
  const memory = await contributor.createMemory(childId);

  await owner.applyChange(childId, { ...buildChange('put', memory), authorId: owner.id });

  assert.equal((await owner.pullRecord(childId, memory.id)).authorId, contributor.id);
});

test('a move keeps the authorId', async () => {
  const { owner, contributor, childId } = await createFamily(server);
  const memory = await contributor.createMemory(childId);

  await MEMORY_ACTIONS.moves(owner, memory);

  assert.equal((await owner.pullRecord(null, memory.id)).authorId, contributor.id);
});

test("the owner cannot pull a contributor's private memory", async () => {
  const { owner, contributor, childId } = await createFamily(server);

  await contributor.createMemory(childId, { isPrivate: true });

  assert.deepEqual(await owner.pullRecords(null), []);
  assert.deepEqual(await owner.pullRecords(childId, 1), []);
});
