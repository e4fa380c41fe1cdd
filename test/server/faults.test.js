import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { test } from 'node:test';
import { startServerForTest } from '../support/server/server.js';
import {
  createClient,
  createEmail,
  createOwner,
  getOutcome,
  PHOTO_CONTENT,
  signInClient,
} from '../support/server/serverClient.js';
import { buildChange, buildMemory } from '../support/server/serverFixtures.js';
import { countMediaRows, waitForFileCount } from '../support/server/serverInspection.js';

const DISK_FULL_BODY = { error: { code: 'internal_error', message: 'server storage is full' } };

/** Makes SQLite fail with SQLITE_FULL when it needs another page, as it does on a full disk. */
function limitDatabaseSize(server, schema) {
  server.getDatabase().connection.exec(`VACUUM ${schema}; PRAGMA ${schema}.max_page_count = 1`);
}

function failFileWrites(testContext) {
  const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  for (const methodName of ['write', 'writev']) {
    testContext.mock.method(fs, methodName, (...parameters) => parameters.at(-1)(error));
  }
}

test('an unreachable SMTP server gives service_unavailable', async (testContext) => {
  const server = await startServerForTest(testContext);
  await server.inbox.stopInbox();

  const response = await createClient(server.url).callApi('POST', '/auth/request', {
    email: createEmail(),
  });

  assert.equal(getOutcome(response), '503 service_unavailable');
});

test('a push to a full disk stores none of its changes', async (testContext) => {
  const server = await startServerForTest(testContext);
  const { owner, childId } = await createOwner(server);
  const changes = [buildMemory(childId), buildMemory(childId, { body: 'a'.repeat(5000) })];
  limitDatabaseSize(server, 'main');

  const { status, body } = await owner.pushChanges(childId, changes);

  assert.deepEqual([status, body], [507, DISK_FULL_BODY]);
  assert.deepEqual(await owner.pullPage(childId, 1), { records: [], cursor: 1, hasMore: false });
});

test('a move on a full disk leaves the memory and its file in the source', async (testContext) => {
  const server = await startServerForTest(testContext);
  const { owner, childId } = await createOwner(server);
  const memory = await owner.createPhotoMemory(childId, { body: 'a'.repeat(5000) });
  limitDatabaseSize(server, 'private');

  await owner.pushChanges(null, [buildChange('move', memory, { isPrivate: true })]);

  assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
  assert.equal(await owner.downloadText(childId, memory.remoteKey), PHOTO_CONTENT);
  assert.equal(countMediaRows(server, 'private'), 0);
});

test('an upload to a full disk leaves no file', async (testContext) => {
  const server = await startServerForTest(testContext);
  const { owner, childId } = await createOwner(server);
  failFileWrites(testContext);

  const { status, body } = await owner.putMedia(childId, randomUUID(), {
    body: Buffer.alloc(8 * 1024 ** 2),
  });

  assert.deepEqual([status, body], [507, DISK_FULL_BODY]);
  await waitForFileCount(server, owner.id, 0);
});

test('an upload fails when a flush during its transfer fails', async (testContext) => {
  const server = await startServerForTest(testContext);
  const { owner, childId } = await createOwner(server);
  testContext.mock.method(fs, 'fdatasync', (_descriptor, callback) => callback(new Error('EIO')));

  const response = await owner.putMedia(childId, randomUUID(), {
    body: Buffer.alloc(12 * 1024 ** 2),
  });

  assert.equal(getOutcome(response), '500 internal_error');
});

test('an unexpected error reveals no internal detail', async (testContext) => {
  const server = await startServerForTest(testContext);
  const client = await signInClient(server);
  server.getDatabase().connection.exec('DROP TABLE server_state');

  const { status, body } = await client.callApi('GET', '/sync/status');

  assert.equal(status, 500);
  assert.deepEqual(body, { error: { code: 'internal_error', message: 'internal server error' } });
});
