import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { DAY_MS } from '../../server/src/utils/time.js';
import { createFakeClock } from '../fakes/clock.js';
import { startTestServer } from '../support/server.js';
import { addMember, createOwner, PHOTO_CONTENT } from '../support/serverClient.js';
import { buildChange, SERVER_NOW } from '../support/serverFixtures.js';
import { createLogCollector, getMediaEntryPath, waitUntil } from '../support/serverInspection.js';

const clock = createFakeClock(SERVER_NOW);
const { entries: logEntries, logger } = createLogCollector();
const server = await startTestServer({ getNow: clock.getNow, logger });
after(server.stopServer);

async function runStartupCleanup() {
  await server.runWhileStopped(() => logEntries.splice(0));
  await waitUntil(() => logEntries.some(({ msg }) => msg === 'cleanup completed'));
}

for (const [ageMs, expectedFileCount] of [
  [7 * DAY_MS - 1, 2],
  [7 * DAY_MS, 0],
]) {
  test(`keeps ${expectedFileCount} of 2 unreferenced uploads after ${ageMs} ms`, async () => {
    const { owner, childId } = await createOwner(server);
    await owner.uploadPhoto(childId);
    await owner.putMedia(childId, randomUUID(), { range: '0-9/20' });

    clock.advanceTime(ageMs);
    await runStartupCleanup();

    const fileNames = fs.readdirSync(getMediaEntryPath(server, 'shared', childId));
    assert.equal(fileNames.length, expectedFileCount);
  });
}

test('keeps referenced files in both scopes', async () => {
  const { owner, childId } = await createOwner(server);
  const sharedMemory = await owner.createPhotoMemory(childId);
  const privateMemory = await owner.createPhotoMemory(childId, { isPrivate: true });

  clock.advanceTime(365 * DAY_MS);
  await runStartupCleanup();

  assert.equal(await owner.downloadText(childId, sharedMemory.remoteKey), PHOTO_CONTENT);
  assert.equal(await owner.downloadText(null, privateMemory.remoteKey), PHOTO_CONTENT);
});

test('keeps a member whose accepted invite has expired', async () => {
  const viewer = await addMember(server, await createOwner(server), 'viewer');

  clock.advanceTime(365 * DAY_MS);
  await runStartupCleanup();

  assert.equal((await viewer.fetchStatus()).children[0].status, 'active');
});

test('deletes the source link that a crash after a move left behind', async () => {
  const { owner, childId } = await createOwner(server);
  const memory = await owner.createPhotoMemory(childId);
  await owner.applyChange(null, buildChange('move', memory, { isPrivate: true }));
  const sourcePath = getMediaEntryPath(server, 'shared', childId, memory.remoteKey);
  fs.linkSync(getMediaEntryPath(server, 'private', owner.id, memory.remoteKey), sourcePath);

  await runStartupCleanup();

  assert.equal(fs.existsSync(sourcePath), false);
});

test('deletes the directory of a partition that no longer exists', async () => {
  const directory = getMediaEntryPath(server, 'private', randomUUID());
  fs.mkdirSync(directory, { recursive: true });

  await runStartupCleanup();

  assert.equal(fs.existsSync(directory), false);
});
