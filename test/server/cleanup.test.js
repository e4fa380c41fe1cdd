import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../server/src/utils/time.js';
import {
  addMember,
  createOwner,
  PHOTO_CONTENT,
  signInClient,
} from '../support/server/serverClient.js';
import {
  buildChange,
  buildLetter,
  buildMemory,
  SERVER_NOW,
} from '../support/server/serverFixtures.js';
import {
  createLogCollector,
  listMediaFiles,
  waitForEmptyDeletionQueue,
  waitUntil,
} from '../support/server/serverInspection.js';
import { startServerForFile } from './support/server.js';

const { entries: logEntries, logger } = createLogCollector();
const server = await startServerForFile({ now: SERVER_NOW, logger });

async function runStartupCleanup() {
  await server.runWhileStopped(() => logEntries.splice(0));
  await waitUntil(() => logEntries.some(({ msg }) => msg === 'cleanup completed'));
  await waitForEmptyDeletionQueue(server);
}

for (const [ageMs, expectedFileCount] of [
  [7 * DAY_MS - 1, 2],
  [7 * DAY_MS, 0],
]) {
  test(`keeps ${expectedFileCount} of 2 unreferenced uploads after ${ageMs} ms`, async () => {
    const { owner, childId } = await createOwner(server);
    await owner.uploadPhoto(childId);
    await owner.putMedia(childId, randomUUID(), { range: '0-9/20' });

    server.clock.advanceTime(ageMs);
    await runStartupCleanup();

    assert.equal(listMediaFiles(server, owner.id).length, expectedFileCount);
  });
}

test('keeps referenced files in both scopes', async () => {
  const { owner, childId } = await createOwner(server);
  const sharedMemory = await owner.createPhotoMemory(childId);
  const privateMemory = await owner.createPhotoMemory(childId, { isPrivate: true });

  server.clock.advanceTime(300 * DAY_MS);
  await runStartupCleanup();

  assert.equal(await owner.downloadText(childId, sharedMemory.remoteKey), PHOTO_CONTENT);
  assert.equal(await owner.downloadText(null, privateMemory.remoteKey), PHOTO_CONTENT);
});

test('keeps a member whose accepted invite has expired', async () => {
  const viewer = await addMember(server, await createOwner(server), 'viewer');

  server.clock.advanceTime(300 * DAY_MS);
  await runStartupCleanup();

  assert.equal((await viewer.fetchStatus()).children[0].status, 'active');
});

for (const [ageMs, expectedFileCount] of [
  [30 * DAY_MS - 1, 2],
  [30 * DAY_MS, 0],
]) {
  test(`keeps ${expectedFileCount} of a deleted child's 2 files after ${ageMs} ms`, async () => {
    const { owner, childId } = await createOwner(server);
    await owner.createPhotoMemory(childId);
    await owner.createPhotoMemory(childId, { isPrivate: true });
    await owner.fetchBody('DELETE', `/children/${childId}`);

    server.clock.advanceTime(ageMs);
    await runStartupCleanup();

    assert.equal(listMediaFiles(server, owner.id).length, expectedFileCount);
  });
}

test("purges the owner's private records of a deleted child only", async () => {
  const { owner, childId } = await createOwner(server);
  await owner.applyChange(null, buildLetter(childId));
  const siblingLetter = await owner.applyChange(null, buildLetter(await owner.createChild()));
  await owner.fetchBody('DELETE', `/children/${childId}`);

  server.clock.advanceTime(30 * DAY_MS);
  await runStartupCleanup();

  assert.deepEqual(
    (await owner.pullRecords(null)).map(({ id }) => id),
    [siblingLetter.id],
  );
});

for (const [deletedAt, ageMs, isPurgeExpected] of [
  ['2020-01-01T00:00:00.000Z', 30 * DAY_MS - 1, false],
  ['2040-01-01T00:00:00.000Z', 30 * DAY_MS, true],
]) {
  test(`isPurged is ${isPurgeExpected} ${ageMs} ms after receiving deletedAt ${deletedAt}`, async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createPhotoMemory(childId);
    await owner.applyChange(null, buildChange('hide', memory, { deletedAt }));

    server.clock.advanceTime(ageMs);
    await runStartupCleanup();

    assert.equal((await owner.pullRecord(null, memory.id)).data === null, isPurgeExpected);
  });
}

for (const [ageMs, expectedStatus] of [
  [365 * DAY_MS - 1, 'applied'],
  [365 * DAY_MS, 'conflict'],
]) {
  test(`a retry after ${ageMs} ms gets ${expectedStatus} and keeps a later edit`, async () => {
    const { owner, childId } = await createOwner(server);
    const change = buildMemory(childId);
    const memory = await owner.applyChange(childId, change);
    await owner.applyChange(childId, buildChange('put', memory, { title: 'Edited' }));
    server.clock.advanceTime(ageMs);
    await runStartupCleanup();
    const newSession = await signInClient(server, owner.email);

    const result = await newSession.pushChange(childId, change);

    assert.equal(result.status, expectedStatus);
    assert.equal((await newSession.pullRecord(childId, memory.id)).data.title, 'Edited');
  });
}

test('a retry after a year does not delete an undeleted child again', async () => {
  const { owner, childId } = await createOwner(server);
  const deletion = buildChange('delete', await owner.pullRecord(childId, childId));
  await owner.applyChange(childId, deletion);
  await owner.callApi('POST', `/children/${childId}/undelete`);
  server.clock.advanceTime(365 * DAY_MS);
  await runStartupCleanup();
  const newSession = await signInClient(server, owner.email);

  const result = await newSession.pushChange(childId, deletion);

  assert.equal(result.status, 'conflict');
});
