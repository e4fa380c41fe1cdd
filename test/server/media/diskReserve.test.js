import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fsPromises from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { beforeEach, test } from 'node:test';
import {
  createEmail,
  createOwner,
  getOutcome,
  PHOTO_CONTENT,
} from '../../support/server/serverClient.js';
import { buildMemory } from '../../support/server/serverFixtures.js';
import {
  listMediaFiles,
  startUpload,
  waitForFileCount,
} from '../../support/server/serverInspection.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();
beforeEach(() => {
  server.config.diskReserveBytes = 0;
});

function raiseReserveAboveFreeSpace() {
  server.config.diskReserveBytes = Number.MAX_SAFE_INTEGER;
}

function mockInodeCounts(testContext, { totalCount, freeCount }) {
  const stats = { bavail: 1000, bsize: 4096, files: totalCount, ffree: freeCount };
  const { mock } = testContext.mock.method(fsPromises, 'statfs', async () => stats);
  syncBuiltinESMExports();
  testContext.after(() => {
    mock.restore();
    syncBuiltinESMExports();
  });
}

test('refuses an upload at the reserve', async () => {
  const { owner, childId } = await createOwner(server);
  raiseReserveAboveFreeSpace();

  const response = await owner.putMedia(childId, randomUUID());

  assert.equal(getOutcome(response), '507 internal_error');
  assert.deepEqual(listMediaFiles(server, owner.id), []);
});

for (const [totalCount, freeCount, expectedOutcome] of [
  [1_000_000, 999, '507 internal_error'],
  [1_000_000, 1000, '200'],
  [0, 0, '200'],
]) {
  test(`answers an upload with ${expectedOutcome} at ${freeCount} of ${totalCount} inodes free`, async (testContext) => {
    const { owner, childId } = await createOwner(server);
    mockInodeCounts(testContext, { totalCount, freeCount });

    assert.equal(getOutcome(await owner.putMedia(childId, randomUUID())), expectedOutcome);
  });
}

test('stops a running upload at the reserve', async () => {
  const { owner, childId } = await createOwner(server);
  const upload = { client: owner, childId, remoteKey: randomUUID(), firstBytes: 'abc' };
  const request = await startUpload(server, upload);
  raiseReserveAboveFreeSpace();

  const [response] = await once(request.end(Buffer.alloc(5 * 1024 ** 2)), 'response');

  assert.equal(response.statusCode, 507);
});

test('signs in at the reserve', async () => {
  const email = createEmail();
  raiseReserveAboveFreeSpace();

  assert.equal((await server.signIn(email)).account.email, email);
});

test('stores a text memory at the reserve', async () => {
  const { owner, childId } = await createOwner(server);
  raiseReserveAboveFreeSpace();

  assert.equal((await owner.pushChange(childId, buildMemory(childId))).status, 'applied');
});

test('serves a download at the reserve', async () => {
  const { owner, childId } = await createOwner(server);
  const { remoteKey } = await owner.createPhotoMemory(childId);
  raiseReserveAboveFreeSpace();

  assert.equal(await owner.downloadText(childId, remoteKey), PHOTO_CONTENT);
});

test('deletes an account and its files at the reserve', async () => {
  const { owner, childId } = await createOwner(server);
  await owner.createPhotoMemory(childId);
  raiseReserveAboveFreeSpace();

  await owner.fetchBody('DELETE', '/account/data');

  await waitForFileCount(server, owner.id, 0);
});

test('reports low space in /health', async () => {
  raiseReserveAboveFreeSpace();

  const { status, body } = await sendRequest(`${server.url}/health`);

  assert.deepEqual([status, body], [200, { status: 'low_disk_space' }]);
});
