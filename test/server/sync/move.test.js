import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import {
  addMember,
  createOwner,
  getChangeOutcome,
  PHOTO_CONTENT,
  signInClient,
} from '../../support/server/serverClient.js';
import {
  buildChange,
  buildMemory,
  buildPhotoItem,
  buildReport,
  TIMESTAMP,
} from '../../support/server/serverFixtures.js';
import {
  containsText,
  listMediaFiles,
  startUpload,
  waitForEmptyDeletionQueue,
} from '../../support/server/serverInspection.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

function moveToPrivate(client, memory, fields) {
  return client.applyChange(null, buildChange('move', memory, { isPrivate: true, ...fields }));
}

function moveToShared(client, memory) {
  return client.applyChange(memory.data.childId, buildChange('move', memory, { isPrivate: false }));
}

describe('records', () => {
  test('the target scope stores the data of the move', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);

    await moveToPrivate(owner, memory, { title: 'Edited' });

    assert.equal((await owner.pullRecord(null, memory.id)).data.title, 'Edited');
  });

  test('the family pulls a tombstone for a memory that became private', async () => {
    const { owner, childId } = await createOwner(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    const memory = await owner.createMemory(childId);

    await moveToPrivate(owner, memory);

    assert.equal((await viewer.pullRecord(childId, memory.id)).data, null);
  });

  test('a shared pull skips the tombstone of a record in the private scope', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);

    await moveToPrivate(owner, memory);

    assert.deepEqual(await owner.pullPage(childId, 2), { records: [], cursor: 3, hasMore: false });
  });

  test('a private pull skips the tombstone of a record in the shared scope', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId, { isPrivate: true });

    await moveToShared(owner, memory);

    assert.deepEqual(await owner.pullPage(null, 1), { records: [], cursor: 2, hasMore: false });
  });

  test('both scopes return a tombstone after the moved record is purged', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    const deletedMemory = await owner.applyChange(
      null,
      buildChange('move', memory, { deletedAt: TIMESTAMP }),
    );

    await owner.applyChange(null, buildChange('delete', deletedMemory));

    assert.equal((await owner.pullRecord(childId, memory.id)).data, null);
    assert.equal((await owner.pullRecord(null, memory.id)).data, null);
  });

  test('a stale source revision conflicts', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    await owner.applyChange(childId, buildChange('put', memory, { title: 'Edited' }));

    const result = await owner.pushChange(null, buildChange('move', memory, { isPrivate: true }));

    assert.equal(getChangeOutcome(result), 'conflict');
  });

  test('moving a record that has already moved conflicts', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    await moveToPrivate(owner, memory);

    const result = await owner.pushChange(null, buildChange('move', memory, { isPrivate: true }));

    assert.equal(getChangeOutcome(result), 'conflict');
  });

  test('a repeated changeId does not share a memory again', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId, { isPrivate: true });
    const sharingChange = buildChange('move', memory, { isPrivate: false });
    await moveToPrivate(owner, await owner.applyChange(childId, sharingChange));

    await owner.applyChange(childId, sharingChange);

    assert.deepEqual(await owner.pullRecords(childId, 1), []);
  });
});

describe('media', () => {
  test('moves with its record', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);

    await moveToPrivate(owner, memory);

    assert.equal(await owner.downloadText(null, memory.remoteKey), PHOTO_CONTENT);
    assert.equal(await owner.fetchMediaUrl(childId, memory.remoteKey), undefined);
  });

  test('survives a move and its reversal', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);

    await moveToShared(owner, await moveToPrivate(owner, memory));

    assert.equal(await owner.downloadText(childId, memory.remoteKey), PHOTO_CONTENT);
  });

  test('a move can add a file that was uploaded to the target', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);
    const addedKey = await owner.uploadPhoto(null, 'added photo');

    await moveToPrivate(owner, memory, { media: [...memory.data.media, buildPhotoItem(addedKey)] });

    assert.equal(await owner.downloadText(null, addedKey), 'added photo');
  });

  test('a file that the move drops is in neither scope', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);

    await moveToPrivate(owner, memory, { media: [] });

    await waitForEmptyDeletionQueue(server);
    assert.deepEqual(listMediaFiles(server, owner.id), []);
  });

  test('the moved file replaces a partial upload with its key', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);
    await owner.putMedia(null, memory.remoteKey, { body: 'abc', range: '0-2/10' });

    await moveToPrivate(owner, memory);

    assert.equal(await owner.downloadText(null, memory.remoteKey), PHOTO_CONTENT);
  });

  test('a running upload does not overwrite the moved file with its key', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId, { isPrivate: true });
    const { remoteKey } = memory;
    const request = await startUpload(server, {
      client: owner,
      childId,
      remoteKey,
      firstBytes: 'abc',
    });

    await moveToShared(owner, memory);
    await once(request.end('def'), 'response');

    assert.equal(await owner.downloadText(childId, remoteKey), PHOTO_CONTENT);
  });

  test('a move with a missing file leaves the source intact', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);
    const media = [...memory.data.media, buildPhotoItem(randomUUID())];

    const result = await owner.pushChange(
      null,
      buildChange('move', memory, { isPrivate: true, media }),
    );

    assert.equal(getChangeOutcome(result), 'rejected media_missing');
    assert.equal(await owner.downloadText(childId, memory.remoteKey), PHOTO_CONTENT);
  });
});

describe('shared storage', () => {
  test('holds nothing of a memory that was created private', async () => {
    const { owner, childId } = await createOwner(server);

    const memory = await owner.createPhotoMemory(childId, {
      isPrivate: true,
      body: 'Created private',
    });

    assert.equal(containsText(server, 'private.db', 'Created private'), true);
    assert.equal(containsText(server, 'shared.db', 'Created private'), false);
    assert.equal(containsText(server, 'shared.db', memory.remoteKey), false);
  });

  test('holds no text of a private memory that it rejected', async () => {
    const { owner, childId } = await createOwner(server);

    await owner.pushChange(childId, buildMemory(childId, { isPrivate: true, body: 'Misrouted' }));

    assert.equal(containsText(server, 'shared.db', 'Misrouted'), false);
  });

  test('holds no version of the text of a memory that became private', async () => {
    const { owner, childId } = await createOwner(server);
    const body = 'Formerly shared. '.repeat(280);
    const memory = await owner.createMemory(childId, { body });
    const editedMemory = await owner.applyChange(
      childId,
      buildChange('put', memory, { body: 'Formerly shared.' }),
    );

    await moveToPrivate(owner, editedMemory);

    assert.equal(containsText(server, 'shared.db', 'Formerly shared'), false);
    assert.equal(containsText(server, 'shared.db-journal', 'Formerly shared'), false);
  });

  test('holds no text of a report', async () => {
    const client = await signInClient(server);

    await client.fetchBody(
      'POST',
      '/reports',
      buildReport({ content: { title: '', body: 'Reported text' } }),
    );

    assert.equal(containsText(server, 'shared.db', 'Reported text'), false);
  });
});
