import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  createFamily,
  createOwner,
  getChangeOutcome,
  getOutcome,
  PHOTO_CONTENT,
} from '../../support/server/serverClient.js';
import { buildChange, buildMemory, buildPhotoItem } from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

/** Returns the stored memory, with the `remoteKey` that the client has not uploaded. */
async function pushWithoutFile(client, childId, { remoteKey = randomUUID(), ...fields } = {}) {
  const change = buildMemory(childId, { media: [buildPhotoItem(remoteKey)], ...fields });
  const partitionId = fields.isPrivate ? null : childId;
  const memory = await client.applyChange(partitionId, { ...change, missingKeys: [remoteKey] });
  return { ...memory, remoteKey };
}

async function listMissingFiles(client) {
  return (await client.fetchBody('GET', '/media/missing')).files;
}

describe('missingKeys', () => {
  test('keeps the reference to a file without an upload', async () => {
    const { owner, childId } = await createOwner(server);

    const memory = await pushWithoutFile(owner, childId);

    assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
  });

  test('covers no other key of the change', async () => {
    const { owner, childId } = await createOwner(server);
    const item = buildPhotoItem(randomUUID(), randomUUID());
    const change = { ...buildMemory(childId, { media: [item] }), missingKeys: [item.remoteKey] };

    const result = await owner.pushChange(childId, change);

    assert.equal(getChangeOutcome(result), 'rejected media_missing');
  });

  test('takes the file from another partition that the caller can read', async () => {
    const { owner, childId } = await createOwner(server);
    const { remoteKey } = await owner.createPhotoMemory(childId);

    await pushWithoutFile(owner, childId, { remoteKey, isPrivate: true });

    assert.equal(await owner.downloadText(null, remoteKey), PHOTO_CONTENT);
  });

  test("does not take the file from another account's private scope", async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const { remoteKey } = await owner.createPhotoMemory(childId, { isPrivate: true });

    await pushWithoutFile(contributor, childId, { remoteKey });

    assert.equal(await contributor.fetchMediaUrl(childId, remoteKey), undefined);
  });
});

describe('GET /media/missing', () => {
  test('lists a shared reference for every member', async () => {
    const { owner, contributor, childId } = await createFamily(server);

    const { id: recordId, remoteKey } = await pushWithoutFile(owner, childId);

    assert.deepEqual(await listMissingFiles(contributor), [
      { type: 'memory', recordId, remoteKey },
    ]);
  });

  test('lists a private reference only for its account', async () => {
    const { owner, contributor, childId } = await createFamily(server);

    await pushWithoutFile(contributor, childId, { isPrivate: true });

    assert.equal((await listMissingFiles(contributor)).length, 1);
    assert.deepEqual(await listMissingFiles(owner), []);
  });

  test('lists no shared reference for a removed member', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    await pushWithoutFile(contributor, childId);

    await owner.fetchBody('DELETE', `/members/${contributor.membershipId}`);

    assert.deepEqual(await listMissingFiles(contributor), []);
  });

  test('omits a file once it is uploaded', async () => {
    const { owner, childId } = await createOwner(server);
    const { remoteKey } = await pushWithoutFile(owner, childId);

    await owner.putMedia(childId, remoteKey);

    assert.deepEqual(await listMissingFiles(owner), []);
    assert.equal(await owner.downloadText(childId, remoteKey), PHOTO_CONTENT);
  });

  test('omits the file of a purged record', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await pushWithoutFile(owner, childId);

    await owner.applyChange(childId, buildChange('delete', memory));

    assert.deepEqual(await listMissingFiles(owner), []);
  });
});

test("a contributor cannot supply the file of the owner's memory", async () => {
  const { owner, contributor, childId } = await createFamily(server);
  const { remoteKey } = await pushWithoutFile(owner, childId);

  assert.equal(getOutcome(await contributor.putMedia(childId, remoteKey)), '403 forbidden');
});

test('missingFilesVersion changes with the list', async () => {
  const { owner, childId } = await createOwner(server);
  await pushWithoutFile(owner, childId);
  const { missingFilesVersion } = await owner.fetchStatus();

  await pushWithoutFile(owner, childId);

  assert.notEqual((await owner.fetchStatus()).missingFilesVersion, missingFilesVersion);
});
