import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  addMember,
  createOwner,
  getChangeOutcome,
  getOutcome,
  PHOTO_CONTENT,
  signInClient,
} from '../support/server/serverClient.js';
import {
  buildChange,
  buildChild,
  buildMemory,
  buildPhotoItem,
  SERVER_NOW,
  TIMESTAMP,
} from '../support/server/serverFixtures.js';
import { startServerForFile } from './support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });

function buildChildDeletion(childId) {
  return buildChange('delete', { type: 'child', id: childId, revision: 1 });
}

async function listChildren(client) {
  return (await client.fetchBody('GET', '/children')).children;
}

describe('creating a child', () => {
  test('the first push makes the caller the owner', async () => {
    const client = await signInClient(server);
    const childId = randomUUID();

    await client.pushChanges(childId, [buildChild(childId), buildMemory(childId)]);

    assert.deepEqual((await client.fetchStatus()).children, [
      {
        id: childId,
        role: 'owner',
        status: 'active',
        revision: 2,
        ownerId: client.id,
        owners: [{ userId: client.id, displayName: null, plan: 'free' }],
        ownerPlan: 'free',
        sharedCloud: false,
        earlierVisibility: null,
      },
    ]);
  });

  test('a first push that does not start with the child is not_found', async () => {
    const client = await signInClient(server);
    const childId = randomUUID();

    const response = await client.pushChanges(childId, [buildMemory(childId), buildChild(childId)]);

    assert.equal(getOutcome(response), '404 not_found');
  });

  test('a rejected child record creates nothing', async () => {
    const client = await signInClient(server);
    const childId = randomUUID();
    const childWithAvatar = buildChild(childId, { media: [buildPhotoItem(randomUUID())] });

    const { body } = await client.pushChanges(childId, [childWithAvatar, buildMemory(childId)]);

    assert.deepEqual(body.results.map(getChangeOutcome), [
      'rejected media_missing',
      'rejected invalid_record',
    ]);
    assert.deepEqual((await client.fetchStatus()).children, []);
  });

  test('the avatar follows in a later change', async () => {
    const { owner, childId } = await createOwner(server);
    const remoteKey = await owner.uploadPhoto(childId);
    const change = buildChild(childId, { media: [buildPhotoItem(remoteKey)] });

    await owner.applyChange(childId, { ...change, baseRevision: 1 });

    assert.equal(await owner.downloadText(childId, remoteKey), PHOTO_CONTENT);
  });

  test("another family's childId is a child_id_conflict", async () => {
    const { childId } = await createOwner(server);
    const unrelatedClient = await signInClient(server);

    const response = await unrelatedClient.pushChanges(childId, [buildChild(childId)]);

    assert.equal(getOutcome(response), '409 child_id_conflict');
  });

  test("a deleted child's ID is a child_id_conflict", async () => {
    const { owner, childId } = await createOwner(server);
    await owner.applyChange(childId, buildChildDeletion(childId));

    const response = await owner.pushChanges(childId, [buildChild(childId)]);

    assert.equal(getOutcome(response), '409 child_id_conflict');
  });

  test("creating one's own child again is an ordinary conflict", async () => {
    const { owner, childId } = await createOwner(server);

    const result = await owner.pushChange(childId, buildChild(childId));

    assert.equal(getChangeOutcome(result), 'conflict');
  });
});

describe('deleting a child', () => {
  test('removes every member, the owner included', async () => {
    const { owner, childId } = await createOwner(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');

    await owner.applyChange(childId, buildChildDeletion(childId));

    for (const client of [owner, viewer]) {
      assert.equal((await client.fetchStatus()).children[0].status, 'removed');
    }
  });

  test('a later edit of the child gets access_removed', async () => {
    const { owner, childId } = await createOwner(server);
    await owner.applyChange(childId, buildChildDeletion(childId));

    const response = await owner.pushChanges(childId, [
      { ...buildChild(childId), baseRevision: 1 },
    ]);

    assert.equal(getOutcome(response), '403 access_removed');
  });

  test('rejects the later changes of the same push', async () => {
    const { owner, childId } = await createOwner(server);
    const changes = [buildChildDeletion(childId), buildMemory(childId), buildChild(childId)];

    const { body } = await owner.pushChanges(childId, changes);

    assert.deepEqual(
      body.results.map(({ status }) => status),
      ['applied', 'rejected', 'rejected'],
    );
  });

  test("keeps a contributor's private memories", async () => {
    const { owner, childId } = await createOwner(server);
    const contributor = await addMember(server, { owner, childId }, 'contributor');
    const memory = await contributor.createMemory(childId, { isPrivate: true });

    await owner.applyChange(childId, buildChildDeletion(childId));

    assert.deepEqual((await contributor.pullRecord(null, memory.id)).data, memory.data);
  });

  test('cancels its pending invites', async () => {
    const { owner, childId } = await createOwner(server);
    const { inviteCode } = await owner.createInvite(childId);
    const relative = await signInClient(server);

    await owner.applyChange(childId, buildChildDeletion(childId));

    assert.equal(getOutcome(await relative.joinChild(inviteCode)), '400 invalid_invite');
  });
});

describe('GET /children', () => {
  test('counts the undeleted memories that the owner can read', async () => {
    const { owner, childId } = await createOwner(server);
    const contributor = await addMember(server, { owner, childId }, 'contributor');
    await contributor.createMemory(childId);
    await contributor.createMemory(childId, { isPrivate: true });
    await owner.createMemory(childId, { isPrivate: true });
    await owner.applyChange(null, buildMemory(childId, { deletedAt: TIMESTAMP }));

    assert.deepEqual(await listChildren(owner), [
      { id: childId, name: 'Mira', memoryCount: 2, purgeAt: null },
    ]);
  });

  test('omits a joined child', async () => {
    const viewer = await addMember(server, await createOwner(server), 'viewer');

    assert.deepEqual(await listChildren(viewer), []);
  });

  test('gives a deleted child a purgeAt in 30 days', async () => {
    const { owner, childId } = await createOwner(server);

    await owner.fetchBody('DELETE', `/children/${childId}`);

    assert.equal((await listChildren(owner))[0].purgeAt, '2026-07-15T09:00:00.000Z');
  });
});

describe('POST /children/:id/undelete', () => {
  test('makes the records and files readable for the owner', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);
    await owner.fetchBody('DELETE', `/children/${childId}`);

    await owner.fetchBody('POST', `/children/${childId}/undelete`);

    assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
    assert.equal(await owner.downloadText(childId, memory.remoteKey), PHOTO_CONTENT);
    assert.equal((await listChildren(owner))[0].purgeAt, null);
  });

  test('leaves the members removed', async () => {
    const { owner, childId } = await createOwner(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    await owner.fetchBody('DELETE', `/children/${childId}`);

    await owner.fetchBody('POST', `/children/${childId}/undelete`);

    assert.equal((await viewer.fetchStatus()).children[0].status, 'removed');
  });
});
