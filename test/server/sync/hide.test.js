import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createFamily,
  createOwner,
  getChangeOutcome,
  PHOTO_CONTENT,
  signInClient,
} from '../../support/server/serverClient.js';
import { buildChange, buildRecap, TIMESTAMP } from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const PRIVATE = { isPrivate: true, deletedAt: null };
const DELETED = { isPrivate: false, deletedAt: TIMESTAMP };

function buildHiding(record, visibility = PRIVATE) {
  return { ...buildChange('hide', record), data: visibility };
}

async function pushHiding(client, record, visibility) {
  return getChangeOutcome(await client.pushChange(null, buildHiding(record, visibility)));
}

describe('hide', () => {
  for (const visibility of [PRIVATE, DELETED]) {
    test(`moves the stored version with ${JSON.stringify(visibility)}`, async () => {
      const { owner, contributor, childId } = await createFamily(server);
      const memory = await owner.createMemory(childId);

      await pushHiding(owner, memory, visibility);

      const { data } = await owner.pullRecord(null, memory.id);
      assert.deepEqual(data, { ...memory.data, ...visibility });
      assert.equal((await contributor.pullRecord(childId, memory.id)).data, null);
    });
  }

  test('moves the files', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);

    await pushHiding(owner, memory);

    assert.equal(await owner.fetchMediaUrl(childId, memory.remoteKey), undefined);
    assert.equal(await owner.downloadText(null, memory.remoteKey), PHOTO_CONTENT);
  });

  test('only hides when a deletion has a stale base', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    await owner.applyChange(childId, buildChange('put', memory, { body: 'New words' }));

    await pushHiding(owner, memory, DELETED);

    const { data } = await owner.pullRecord(null, memory.id);
    assert.deepEqual(data, { ...memory.data, body: 'New words', ...PRIVATE });
  });

  test("moves a recap that lists a contributor's memory to the owner's private scope", async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const memory = await contributor.createMemory(childId);
    const recap = await owner.applyChange(childId, buildRecap(childId, { memoryIds: [memory.id] }));

    await pushHiding(contributor, memory);

    assert.equal((await contributor.pullRecord(childId, recap.id)).data, null);
    assert.equal((await owner.pullRecord(null, recap.id)).data.sentAt, null);
  });

  test('conflicts for a record that has left the shared scope', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    await pushHiding(owner, memory);

    assert.equal(await pushHiding(owner, memory, DELETED), 'conflict');
  });

  test('rejects a visibility of the shared scope', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);

    const outcome = await pushHiding(owner, memory, { isPrivate: false, deletedAt: null });

    assert.equal(outcome, 'rejected invalid_record');
  });

  test('rejects a type without a visibility', async () => {
    const { owner, childId } = await createOwner(server);

    const outcome = await pushHiding(owner, { type: 'child', id: childId, revision: 1 });

    assert.equal(outcome, 'rejected invalid_record');
  });

  test("tells a contributor that the owner's memory is still shared", async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const memory = await owner.createMemory(childId);

    assert.equal(await pushHiding(contributor, memory), 'rejected still_shared');
  });

  test('is forbidden to a non-member', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);

    assert.equal(await pushHiding(await signInClient(server), memory), 'rejected forbidden');
  });

  for (const [callerRole, expectedOutcome] of [
    ['owner', 'applied'],
    ['contributor', 'rejected still_shared'],
  ]) {
    test(`by the ${callerRole} of a deleted child is ${expectedOutcome}`, async () => {
      const { childId, ...clients } = await createFamily(server);
      const memory = await clients.contributor.createMemory(childId);
      await clients.owner.fetchBody('DELETE', `/children/${childId}`);

      assert.equal(await pushHiding(clients[callerRole], memory), expectedOutcome);
    });
  }
});

describe('still_shared', () => {
  // A device has no baseVersion for a version that a server rollback has lost.
  const CHANGE_BUILDERS = {
    hide: (memory) => buildHiding(memory),
    'private put': (memory) => buildChange('put', { ...memory, revision: 0 }, PRIVATE),
    'private delete': (memory) => buildChange('delete', { ...memory, revision: 0 }),
  };

  const MEMBER_REQUESTS = { demoted: ['PATCH', { role: 'viewer' }], removed: ['DELETE'] };

  for (const [status, operation] of [
    ['demoted', 'hide'],
    ['removed', 'hide'],
    ['removed', 'private put'],
    ['removed', 'private delete'],
  ]) {
    test(`answers a ${status} author's ${operation} of a shared memory`, async () => {
      const { owner, contributor, childId } = await createFamily(server);
      const memory = await contributor.createMemory(childId);
      const [method, body] = MEMBER_REQUESTS[status];
      await owner.fetchBody(method, `/members/${contributor.membershipId}`, body);

      const result = await contributor.pushChange(null, CHANGE_BUILDERS[operation](memory));

      assert.equal(getChangeOutcome(result), 'rejected still_shared');
      assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
    });
  }
});
