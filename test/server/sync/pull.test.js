import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createOwner } from '../../support/server/serverClient.js';
import {
  buildChange,
  buildLetter,
  buildMemory,
  buildRecaps,
} from '../../support/server/serverFixtures.js';
import { getSuccessBody, sendRequest } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

async function createMemories(owner, childId, memoryCount) {
  for (let offset = 0; offset < memoryCount; offset += 200) {
    const length = Math.min(200, memoryCount - offset);
    const changes = Array.from({ length }, () => buildMemory(childId));
    getSuccessBody(await owner.pushChanges(childId, changes));
  }
}

test('returns a record with its text unchanged', async () => {
  const { owner, childId } = await createOwner(server);
  const body = '<b>Åsa & "Bo"</b> \\ \'); -- \n\u0000\ud83d 👶';
  const { id, data } = await owner.createMemory(childId, { body });

  const page = await owner.pullPage(childId, 1);

  assert.deepEqual(page, {
    records: [{ type: 'memory', id, revision: 2, authorId: owner.id, data }],
    cursor: 2,
    hasMore: false,
  });
});

test('returns each record once, ordered by its latest revision', async () => {
  const { owner, childId } = await createOwner(server);
  const firstMemory = await owner.createMemory(childId);
  const secondMemory = await owner.createMemory(childId);
  await owner.applyChange(childId, buildChange('put', firstMemory, { title: 'Edited' }));

  const records = await owner.pullRecords(childId);

  assert.deepEqual(
    records.map(({ id }) => id),
    [childId, secondMemory.id, firstMemory.id],
  );
});

test('returns a deleted record as a tombstone', async () => {
  const { owner, childId } = await createOwner(server);
  const letter = await owner.applyChange(null, buildLetter(childId));
  await owner.applyChange(null, buildChange('delete', letter));

  const records = await owner.pullRecords(null);

  assert.deepEqual(records, [
    { type: 'letter', id: letter.id, revision: 2, authorId: owner.id, data: null },
  ]);
});

for (const [recordCount, expectedHasMore] of [
  [500, false],
  [501, true],
]) {
  test(`the first page of ${recordCount} records has hasMore ${expectedHasMore}`, async () => {
    const { owner, childId } = await createOwner(server);
    await createMemories(owner, childId, recordCount - 1);

    const { records, cursor, hasMore } = await owner.pullPage(childId);

    assert.deepEqual([records.length, cursor, hasMore], [500, 500, expectedHasMore]);
  });
}

test('ends a page of very large records at about 8 MiB', async () => {
  const { owner, childId } = await createOwner(server);
  const recaps = buildRecaps(childId, 180, { story: 'a'.repeat(50_000) });
  while (recaps.length > 0) await owner.pushChanges(childId, recaps.splice(0, 60));

  const { records, cursor, hasMore } = await owner.pullPage(childId);

  assert.deepEqual([records.length, cursor, hasMore], [169, 169, true]);
});

test('a member who joins after 1,200 memories gets all the shared ones', async () => {
  const { owner, childId } = await createOwner(server);
  await createMemories(owner, childId, 1200);
  await owner.createMemory(childId, { isPrivate: true });
  const viewer = await addMember(server, { owner, childId }, 'viewer');

  const records = await viewer.pullRecords(childId);

  const memoryIds = records.filter(({ type }) => type === 'memory').map(({ id }) => id);
  assert.equal(new Set(memoryIds).size, 1200);
});

test('the status reports the private revision', async () => {
  const { owner, childId } = await createOwner(server);

  await owner.pushChanges(null, [buildLetter(childId), buildLetter(childId)]);

  assert.equal((await owner.fetchStatus()).privateRevision, 2);
});

test("a member's status has their role and the owner's plan", async () => {
  const family = await createOwner(server, { isPremium: true });
  const viewer = await addMember(server, family, 'viewer');

  const { children } = await viewer.fetchStatus();

  assert.deepEqual(children, [
    {
      id: family.childId,
      role: 'viewer',
      status: 'active',
      revision: 1,
      ownerId: family.owner.id,
      owners: [{ userId: family.owner.id, displayName: null, plan: 'premium' }],
      ownerPlan: 'premium',
      sharedCloud: true,
      earlierVisibility: null,
    },
  ]);
});

test('a restart keeps the token, serverEpoch and revisions', async () => {
  const { owner } = await createOwner(server);
  const statusBefore = await owner.fetchStatus();

  await server.restartServer();

  assert.deepEqual(await owner.fetchStatus(), statusBefore);
});

test('forbids caching a page', async () => {
  const { owner } = await createOwner(server);

  const { headers } = await owner.callApi('GET', '/sync/private/pull');

  assert.equal(headers.get('Cache-Control'), 'private, no-store');
});

for (const [acceptedEncoding, expectedEncoding] of [
  ['gzip, deflate, br', 'gzip'],
  ['identity', null],
]) {
  test(`a client that accepts ${acceptedEncoding} gets the encoding ${expectedEncoding}`, async () => {
    const { owner, childId } = await createOwner(server);
    await createMemories(owner, childId, 200);

    const { headers, body } = await sendRequest(`${server.url}/sync/pull?childId=${childId}`, {
      token: owner.token,
      headers: { 'Accept-Encoding': acceptedEncoding },
    });

    assert.equal(headers.get('Content-Encoding'), expectedEncoding);
    assert.equal(body.records.length, 201);
  });
}
