import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import {
  addMember,
  createOwner,
  getOutcome,
  signInClient,
} from '../../support/server/serverClient.js';
import { buildChange, buildComment, buildRecap } from '../../support/server/serverFixtures.js';
import { waitUntil } from '../../support/server/serverInspection.js';
import { hideMemory, shareMemory } from '../support/attachments.js';
import { setFrequency, startDigestServer } from '../support/digests.js';

const { server, createSubscriber, listMessages, advanceDays } = await startDigestServer();

function listCounts(messages) {
  return messages.flatMap(({ text }) => text.match(/^\d+ new \w+$/gm));
}

describe('the schedule', () => {
  for (const [frequency, dayCount, expectedCount] of [
    ['daily', 0.9, 0],
    ['daily', 1, 1],
    ['daily', 5, 1],
    ['weekly', 6, 0],
    ['weekly', 7, 1],
    ['none', 30, 0],
  ]) {
    test(`frequency ${frequency} gives ${expectedCount} emails after ${dayCount} days`, async () => {
      const { member, addMemory } = await createSubscriber(frequency);
      await addMemory();

      assert.equal((await advanceDays(dayCount, member)).length, expectedCount);
    });
  }

  test('a member who has not chosen gets none', async () => {
    const { owner, childId, addMemory } = await createSubscriber();
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    await addMemory();

    assert.deepEqual(await advanceDays(30, viewer), []);
  });

  test('a viewer of a free journal gets it', async () => {
    const { owner, childId } = await createOwner(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    await setFrequency(viewer, childId, 'daily');
    await owner.createMemory(childId);

    assert.deepEqual(listCounts(await advanceDays(1, viewer)), ['1 new memory']);
  });

  test('a removed member gets none', async () => {
    const { owner, member, addMemory } = await createSubscriber();
    await addMemory();
    await owner.fetchBody('DELETE', `/members/${member.membershipId}`);

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test('an email that became due while the server was stopped is sent at its start', async () => {
    const { member, addMemory } = await createSubscriber();
    await addMemory();

    await server.runWhileStopped(() => server.clock.advanceTime(DAY_MS));

    await waitUntil(() => listMessages(member).length > 0);
    assert.deepEqual(listCounts(listMessages(member)), ['1 new memory']);
  });

  test('a restart sends no duplicate', async () => {
    const { member, addMemory } = await createSubscriber();
    await addMemory();
    await advanceDays(1, member);

    await server.restartServer();
    await advanceDays(1, member);

    assert.equal(listMessages(member).length, 1);
  });

  test('an email that the mail server refused is sent the next day', async () => {
    const { member, addMemory } = await createSubscriber('weekly');
    await addMemory();
    server.inbox.rejectedRecipients.add(member.email);
    await advanceDays(7, member);
    server.inbox.rejectedRecipients.clear();

    assert.deepEqual(listCounts(await advanceDays(1, member)), ['1 new memory']);
  });

  test('a change of frequency keeps what is not yet counted', async () => {
    const { member, childId, addMemory } = await createSubscriber('weekly');
    await addMemory();

    await setFrequency(member, childId, 'daily');

    assert.deepEqual(listCounts(await advanceDays(1, member)), ['1 new memory']);
  });

  test('a restored backup does not undo an unsubscription', async () => {
    const { owner, childId, member } = await createSubscriber();
    await setFrequency(owner, childId, 'daily');
    await member.createMemory(childId);
    const backupDirectory = await server.createBackup();
    await setFrequency(owner, childId, 'none');

    await server.restoreBackup(backupDirectory);

    assert.deepEqual(await advanceDays(1, owner), []);
  });

  test('rejects an unknown frequency', async () => {
    const { member, childId } = await createSubscriber();

    const response = await member.callApi('PUT', `/children/${childId}/digest`, {
      frequency: 'hourly',
    });

    assert.equal(getOutcome(response), '400 invalid_request');
  });
});

describe('what is new', () => {
  test('memories, comments and recaps are counted', async () => {
    const { owner, childId, member, addMemory } = await createSubscriber();
    await addMemory({ date: '2025-03-14' });
    await owner.applyChange(childId, buildComment(await addMemory()));
    await owner.applyChange(childId, buildRecap(childId));

    assert.deepEqual(listCounts(await advanceDays(1, member)), [
      '2 new memories',
      '1 new comment',
      '1 new recap',
    ]);
  });

  test('a memory from before the subscription is not', async () => {
    const { childId, member, addMemory } = await createSubscriber('none');
    await addMemory();
    await setFrequency(member, childId, 'daily');

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test("the member's own memory is not", async () => {
    const { childId, member } = await createSubscriber();
    await member.createMemory(childId);

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test('a memory that was hidden again is not, and neither is its comment', async () => {
    const { owner, childId, member, addMemory } = await createSubscriber();
    const memory = await addMemory();
    await owner.applyChange(childId, buildComment(memory));
    await hideMemory(owner, memory);

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test('a new memory that was edited counts once', async () => {
    const { owner, childId, member, addMemory } = await createSubscriber();
    await owner.applyChange(childId, buildChange('put', await addMemory(), { title: 'Snow' }));

    assert.deepEqual(listCounts(await advanceDays(1, member)), ['1 new memory']);
  });

  test('an edit of an earlier memory is not', async () => {
    const { owner, childId, member, addMemory } = await createSubscriber();
    const memory = await addMemory();
    await advanceDays(1, member);
    await owner.applyChange(childId, buildChange('put', memory, { title: 'Snow' }));

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test('an earlier memory that is hidden and shared again is not', async () => {
    const { owner, member, addMemory } = await createSubscriber();
    const memory = await addMemory();
    await advanceDays(1, member);
    await shareMemory(owner, await hideMemory(owner, memory));

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test('a memory that was kept private at the first invite is new when it is shared', async () => {
    const { owner, childId } = await createOwner(server);
    const { id } = await owner.createMemory(childId);
    const invite = { childId, role: 'viewer', earlierVisibility: 'private' };
    const viewer = await signInClient(server);
    await viewer.joinChild((await owner.fetchBody('POST', '/invites', invite)).inviteCode);
    await setFrequency(viewer, childId, 'daily');

    await shareMemory(owner, await owner.pullRecord(null, id));

    assert.deepEqual(listCounts(await advanceDays(1, viewer)), ['1 new memory']);
  });
});
