import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR_MS } from '../../../server/src/utils/time.js';
import { createOwner, getChangeOutcome } from '../../support/server/serverClient.js';
import {
  buildChange,
  buildChild,
  buildLetter,
  buildMemory,
  buildPhotoItem,
  buildRecap,
  SERVER_NOW,
  TIMESTAMP,
} from '../../support/server/serverFixtures.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });

describe('revisions', () => {
  test('each change gets the next revision, in order', async () => {
    const { owner, childId } = await createOwner(server);
    const changes = [buildMemory(childId), buildMemory(childId)];

    const { body } = await owner.pushChanges(childId, changes);

    assert.deepEqual(body.results, [
      { changeId: changes[0].changeId, status: 'applied', revision: 2 },
      { changeId: changes[1].changeId, status: 'applied', revision: 3 },
    ]);
  });

  test('a repeated changeId returns its first revision and changes nothing', async () => {
    const { owner, childId } = await createOwner(server);
    const creation = buildMemory(childId);
    const memory = await owner.applyChange(childId, creation);
    await owner.applyChange(childId, buildChange('put', memory, { title: 'Edited' }));

    const result = await owner.pushChange(childId, creation);

    assert.deepEqual(result, { changeId: creation.changeId, status: 'applied', revision: 2 });
    assert.equal((await owner.pullRecord(childId, memory.id)).data.title, 'Edited');
  });

  for (const operation of ['put', 'delete']) {
    test(`a ${operation} with a stale baseRevision conflicts`, async () => {
      const { owner, childId } = await createOwner(server);
      const memory = await owner.createMemory(childId);
      await owner.applyChange(childId, buildChange('put', memory, { title: 'Edited' }));
      const staleChange = buildChange(operation, memory);

      const result = await owner.pushChange(childId, staleChange);

      assert.deepEqual(result, { changeId: staleChange.changeId, status: 'conflict' });
    });
  }

  test('only one of several concurrent edits applies', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId);
    const edits = ['A', 'B', 'C'].map((title) => buildChange('put', memory, { title }));

    const results = await Promise.all(edits.map((edit) => owner.pushChange(childId, edit)));

    assert.deepEqual(results.map(getChangeOutcome).sort(), ['applied', 'conflict', 'conflict']);
  });

  for (const baseRevision of [0, 2, 3]) {
    test(`a put with baseRevision ${baseRevision} does not replace tombstone 3`, async () => {
      const { owner, childId } = await createOwner(server);
      const memory = await owner.createMemory(childId);
      await owner.applyChange(childId, buildChange('delete', memory));

      const result = await owner.pushChange(childId, {
        ...buildChange('put', memory),
        baseRevision,
      });

      assert.equal(getChangeOutcome(result), 'conflict');
    });
  }
});

describe('record IDs', () => {
  test("creating a shared record that the caller's private scope holds conflicts", async () => {
    const { owner, childId } = await createOwner(server);
    const { id } = await owner.createMemory(childId, { isPrivate: true });

    const result = await owner.pushChange(childId, { ...buildMemory(childId), id });

    assert.equal(getChangeOutcome(result), 'conflict');
  });

  test("creating a private record that the caller's shared scope holds conflicts", async () => {
    const { owner, childId } = await createOwner(server);
    const { id } = await owner.applyChange(childId, buildRecap(childId));

    const result = await owner.pushChange(null, { ...buildRecap(childId, { sentAt: null }), id });

    assert.equal(getChangeOutcome(result), 'conflict');
  });

  test('creating a record that only another partition holds is forbidden', async () => {
    const other = await createOwner(server);
    const { id } = await other.owner.createMemory(other.childId);
    const { owner, childId } = await createOwner(server);

    const result = await owner.pushChange(childId, { ...buildMemory(childId), id });

    assert.equal(getChangeOutcome(result), 'rejected forbidden');
  });

  test("a change cannot alter a record's type", async () => {
    const { owner, childId } = await createOwner(server);

    const result = await owner.pushChange(childId, {
      ...buildMemory(childId),
      id: childId,
      baseRevision: 1,
    });

    assert.equal(getChangeOutcome(result), 'rejected invalid_record');
  });
});

describe('validation', () => {
  const INVALID_SHARED_CHANGES = {
    'a private memory': (childId) => buildMemory(childId, { isPrivate: true }),
    'a deleted memory': (childId) => buildMemory(childId, { deletedAt: TIMESTAMP }),
    "another child's memory": () => buildMemory(randomUUID()),
    'another child': () => buildChild(randomUUID()),
    'an unsent recap': (childId) => buildRecap(childId, { sentAt: null }),
    'a letter': (childId) => buildLetter(childId),
    'a date before birthDate': (childId) => buildMemory(childId, { date: '2025-03-13' }),
    'a nonexistent date': (childId) => buildMemory(childId, { date: '2026-02-31' }),
    'a body of 5001 characters': (childId) => buildMemory(childId, { body: 'a'.repeat(5001) }),
    'an unknown type': (childId) => ({ ...buildMemory(childId), type: 'constructor' }),
    'an unknown operation': (childId) => ({ ...buildMemory(childId), operation: 'patch' }),
    'an ID that is not a UUID': (childId) => ({ ...buildMemory(childId), id: '","x":"' }),
    'a put without data': (childId) => ({ ...buildMemory(childId), data: null }),
  };
  for (const [description, buildInvalidChange] of Object.entries(INVALID_SHARED_CHANGES)) {
    test(`the shared scope rejects ${description}`, async () => {
      const { owner, childId } = await createOwner(server);

      const result = await owner.pushChange(childId, buildInvalidChange(childId));

      assert.equal(getChangeOutcome(result), 'rejected invalid_record');
      assert.deepEqual(await owner.pullRecords(childId, 1), []);
    });
  }

  for (const [description, buildInvalidChange] of [
    ['a shared memory', buildMemory],
    ['a sent recap', buildRecap],
    ['a child', buildChild],
  ]) {
    test(`the private scope rejects ${description}`, async () => {
      const { owner, childId } = await createOwner(server);

      const result = await owner.pushChange(null, buildInvalidChange(childId));

      assert.equal(getChangeOutcome(result), 'rejected invalid_record');
    });
  }

  test('an invalid change does not block the others', async () => {
    const { owner, childId } = await createOwner(server);
    const changes = ['Short', 'a'.repeat(81), 'Short'].map((title) =>
      buildMemory(childId, { title }),
    );

    const { body } = await owner.pushChanges(childId, changes);

    assert.deepEqual(body.results.map(getChangeOutcome), [
      'applied',
      'rejected invalid_record',
      'applied',
    ]);
  });

  test('a rejection names the invalid field', async () => {
    const { owner, childId } = await createOwner(server);

    const { error } = await owner.pushChange(childId, buildMemory(childId, { title: 5 }));

    assert.match(error.message, /^title: /);
  });

  test('reports a million invalid memoryIds as one error', async () => {
    const { owner, childId } = await createOwner(server);
    const memoryIds = Array(1_000_000).fill(0);

    const { error } = await owner.pushChange(childId, buildRecap(childId, { memoryIds }));

    assert.equal(error.message, 'memoryIds: expected an array of UUIDs');
  });

  test('drops fields that the schema does not list', async () => {
    const { owner, childId } = await createOwner(server);

    const { id } = await owner.createMemory(childId, { localPath: 'a.jpg' });

    assert.deepEqual((await owner.pullRecord(childId, id)).data, buildMemory(childId).data);
  });

  test('accepts Premium content on the free plan', async () => {
    const { owner, childId } = await createOwner(server);
    const remoteKeys = [await owner.uploadPhoto(childId), await owner.uploadPhoto(childId)];
    const media = remoteKeys.map((remoteKey) => buildPhotoItem(remoteKey));

    const result = await owner.pushChange(
      childId,
      buildMemory(childId, { kind: 'occasion', media }),
    );

    assert.equal(getChangeOutcome(result), 'applied');
  });

  test('accepts a date from the moment that it begins in UTC+14', async () => {
    const { owner, childId } = await createOwner(server);
    const change = buildMemory(childId, { date: '2026-06-16' });

    server.clock.advanceTime(HOUR_MS - 1);
    const resultBefore = await owner.pushChange(childId, change);
    server.clock.advanceTime(1);
    const resultAfter = await owner.pushChange(childId, change);

    assert.equal(getChangeOutcome(resultBefore), 'rejected invalid_record');
    assert.equal(getChangeOutcome(resultAfter), 'applied');
  });

  test('checks a date against a birthDate that the same push has changed', async () => {
    const { owner, childId } = await createOwner(server);
    const child = await owner.pullRecord(childId, childId);

    const { body } = await owner.pushChanges(childId, [
      buildChange('put', child, { birthDate: '2024-03-14' }),
      buildMemory(childId, { date: '2024-06-01' }),
    ]);

    assert.deepEqual(body.results.map(getChangeOutcome), ['applied', 'applied']);
  });

  test('does not recheck an unchanged date', async () => {
    const { owner, childId } = await createOwner(server);
    const memory = await owner.createMemory(childId, { date: '2025-03-14' });
    await owner.applyChange(childId, {
      ...buildChild(childId, { birthDate: '2025-04-01' }),
      baseRevision: 1,
    });

    const result = await owner.pushChange(childId, buildChange('put', memory, { title: 'Edited' }));

    assert.equal(getChangeOutcome(result), 'applied');
  });
});
