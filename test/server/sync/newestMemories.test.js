import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createOwner } from '../../support/server/serverClient.js';
import { buildChange, buildMemory, TIMESTAMP } from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

function fetchNewest(client, childId) {
  return client.fetchBody('GET', `/sync/newest?childId=${childId}`);
}

function listDates(records) {
  return records.map((record) => record.data.date);
}

test('orders the memories by date, not by revision', async () => {
  const { owner, childId } = await createOwner(server);
  const dates = ['2026-02-01', '2026-03-01', '2026-01-01'];
  for (const date of dates) await owner.createMemory(childId, { date });

  const { sharedRecords } = await fetchNewest(owner, childId);

  assert.deepEqual(listDates(sharedRecords), ['2026-03-01', '2026-02-01', '2026-01-01']);
});

test('returns at most 30 memories of a scope', async () => {
  const { owner, childId } = await createOwner(server);
  const changes = Array.from({ length: 31 }, () => buildMemory(childId));
  await owner.pushChanges(childId, changes);

  assert.equal((await fetchNewest(owner, childId)).sharedRecords.length, 30);
});

test('returns the child and its members', async () => {
  const family = await createOwner(server);
  const viewer = await addMember(server, family, 'viewer');

  const { child, members } = await fetchNewest(viewer, family.childId);

  assert.equal(child.data.name, 'Mira');
  assert.deepEqual(members, await viewer.listMembers(family.childId));
});

test('returns a private memory only to its account', async () => {
  const { owner, childId } = await createOwner(server);
  const viewer = await addMember(server, { owner, childId }, 'viewer');
  await owner.createMemory(childId, { isPrivate: true });

  const { sharedRecords, privateRecords } = await fetchNewest(viewer, childId);

  assert.deepEqual([sharedRecords, privateRecords], [[], []]);
  assert.deepEqual(listDates((await fetchNewest(owner, childId)).privateRecords), ['2026-01-02']);
});

test("omits deleted memories, tombstones and another child's memories", async () => {
  const { owner, childId } = await createOwner(server, { isPremium: true });
  const memory = await owner.createMemory(childId);
  await owner.applyChange(null, buildChange('move', memory, { deletedAt: TIMESTAMP }));
  await owner.applyChange(null, buildMemory(await owner.createChild(), { isPrivate: true }));

  const { sharedRecords, privateRecords } = await fetchNewest(owner, childId);

  assert.deepEqual([sharedRecords, privateRecords], [[], []]);
});
