import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  addMember,
  createFamily,
  getChangeOutcome,
  getOutcome,
} from '../support/server/serverClient.js';
import {
  buildChange,
  buildPhotoItem,
  buildRecap,
  TIMESTAMP,
} from '../support/server/serverFixtures.js';
import { startServerForFile } from './support/server.js';

const server = await startServerForFile();

async function createOccasion(owner, childId, thumbnails) {
  const media = [];
  for (const thumbnail of thumbnails) {
    const thumbnailKey = await owner.uploadPhoto(childId, thumbnail);
    media.push(buildPhotoItem(await owner.uploadPhoto(childId), thumbnailKey));
  }
  return (await owner.createMemory(childId, { kind: 'occasion', media })).id;
}

function emailRecap(owner, { id, data }) {
  return owner.callApi('POST', `/recaps/${id}/email`, { childId: data.childId });
}

function listMessages({ email }) {
  return server.messages.filter(({ recipient }) => recipient === email);
}

describe('a sent recap', () => {
  const MEMORY_REMOVALS = {
    'becomes private': (client, memory) => client.moveToPrivate(memory),
    'is deleted': (client, memory) =>
      client.applyChange(memory.data.childId, buildChange('delete', memory)),
  };
  for (const [event, removeMemory] of Object.entries(MEMORY_REMOVALS)) {
    test(`returns to the owner's private scope when its memory ${event}`, async () => {
      const { owner, contributor, childId } = await createFamily(server);
      const memory = await contributor.createMemory(childId);
      const recap = await owner.applyChange(
        childId,
        buildRecap(childId, { memoryIds: [memory.id] }),
      );

      await removeMemory(contributor, memory);

      assert.equal((await contributor.pullRecord(childId, recap.id)).data, null);
      assert.deepEqual((await owner.pullRecord(null, recap.id)).data, {
        ...recap.data,
        sentAt: null,
        isOutdated: false,
      });
    });
  }

  async function editQuotedMemory(changes) {
    const { owner, contributor, childId } = await createFamily(server);
    const memory = await contributor.createMemory(childId, { title: 'A fever' });
    const fields = { story: 'Then came “A fever”.', memoryIds: [memory.id] };
    const recap = await owner.applyChange(childId, buildRecap(childId, fields));
    await contributor.applyChange(childId, buildChange('put', memory, changes));
    return { owner, contributor, childId, recap };
  }

  test('is withdrawn as outdated when a contributor removes quoted words', async () => {
    const { owner, contributor, childId, recap } = await editQuotedMemory({ title: 'At home' });

    assert.equal((await contributor.pullRecord(childId, recap.id)).data, null);
    assert.equal((await owner.pullRecord(null, recap.id)).data.isOutdated, true);
  });

  test('cannot be emailed after quoted words are removed', async () => {
    const { owner, recap } = await editQuotedMemory({ title: 'At home' });

    assert.equal(getOutcome(await emailRecap(owner, recap)), '404 not_found');
  });

  test('stays shared when other words are removed', async () => {
    const { owner, childId, recap } = await editQuotedMemory({ body: 'Rewritten.' });

    assert.deepEqual((await owner.pullRecord(childId, recap.id)).data, recap.data);
  });

  test('loses isOutdated when an app that omits the field sends it again', async () => {
    const { owner, childId, recap } = await editQuotedMemory({ title: 'At home' });
    const withdrawnRecap = await owner.pullRecord(null, recap.id);

    await owner.applyChange(childId, buildChange('move', { ...withdrawnRecap, data: recap.data }));

    assert.equal((await owner.pullRecord(childId, recap.id)).data.isOutdated, false);
  });

  test('stays shared when a memory that it does not list is deleted', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const memory = await owner.createMemory(childId);
    const recap = await owner.applyChange(
      childId,
      buildRecap(childId, { memoryIds: [randomUUID()] }),
    );

    await owner.applyChange(childId, buildChange('delete', memory));

    assert.deepEqual((await contributor.pullRecord(childId, recap.id)).data, recap.data);
  });

  test('cannot list a private memory', async () => {
    const { owner, childId } = await createFamily(server);
    const memory = await owner.createMemory(childId, { isPrivate: true });
    const recap = await owner.applyChange(
      null,
      buildRecap(childId, { memoryIds: [memory.id], sentAt: null }),
    );

    const result = await owner.pushChange(
      childId,
      buildChange('move', recap, { sentAt: TIMESTAMP }),
    );

    assert.equal(getChangeOutcome(result), 'rejected invalid_record');
  });
});

describe('the recap email', () => {
  test('goes to each active member except the owner', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    const removedMember = await addMember(server, { owner, childId }, 'viewer');
    await owner.fetchBody('DELETE', `/members/${removedMember.membershipId}`);
    await owner.createInvite(childId);
    const recap = await owner.applyChange(childId, buildRecap(childId));

    const { body } = await emailRecap(owner, recap);

    const messageCounts = [owner, contributor, viewer, removedMember].map(
      (client) => listMessages(client).length,
    );
    assert.deepEqual(messageCounts, [0, 1, 1, 0]);
    assert.deepEqual(body, { recipientCount: 2 });
  });

  test("uses the recipient's language", async () => {
    const { owner, contributor, childId } = await createFamily(server);
    await contributor.fetchBody('PATCH', '/account', { language: 'sv' });

    await emailRecap(owner, await owner.applyChange(childId, buildRecap(childId)));

    assert.match(listMessages(contributor)[0].subject, /^Miras vecka/);
  });

  test('keeps markup in the story as text', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const story = '<b>Åsa & "Bo"</b>';

    await emailRecap(owner, await owner.applyChange(childId, buildRecap(childId, { story })));

    const [{ text, html }] = listMessages(contributor);
    assert.match(text, /<b>Åsa & "Bo"<\/b>/);
    assert.match(html, /&lt;b&gt;Åsa &amp; &quot;Bo&quot;&lt;\/b&gt;/);
  });

  test("attaches 6 thumbnails, starting with each memory's first", async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const memoryIds = [
      await createOccasion(owner, childId, ['a1', 'a2', 'a3', 'a4', 'a5', 'a6']),
      await createOccasion(owner, childId, ['b1']),
    ];

    await emailRecap(owner, await owner.applyChange(childId, buildRecap(childId, { memoryIds })));

    const contents = listMessages(contributor)[0].attachments.map(({ content }) =>
      content.toString(),
    );
    assert.deepEqual(contents, ['a1', 'b1', 'a2', 'a3', 'a4', 'a5']);
  });

  test('spreads the thumbnails over the period', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const memoryIds = [];
    for (const name of 'abcdefghijkl') memoryIds.push(await createOccasion(owner, childId, [name]));

    await emailRecap(owner, await owner.applyChange(childId, buildRecap(childId, { memoryIds })));

    const contents = listMessages(contributor)[0].attachments.map(({ content }) =>
      content.toString(),
    );
    assert.deepEqual(contents, ['b', 'd', 'f', 'h', 'j', 'l']);
  });

  test('is sent once for two concurrent requests', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const recap = await owner.applyChange(childId, buildRecap(childId));

    await Promise.all([emailRecap(owner, recap), emailRecap(owner, recap)]);

    assert.equal(listMessages(contributor).length, 1);
  });

  test('is sent again for a new revision', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const recap = await owner.applyChange(childId, buildRecap(childId));
    await emailRecap(owner, recap);
    await owner.applyChange(childId, buildChange('put', recap, { story: 'Edited' }));

    await emailRecap(owner, recap);

    assert.equal(listMessages(contributor).length, 2);
  });

  test('a retry after a partial failure reaches only the remaining recipient', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    const recap = await owner.applyChange(childId, buildRecap(childId));
    server.inbox.rejectedRecipients.add(viewer.email);
    const failedResponse = await emailRecap(owner, recap);
    server.inbox.rejectedRecipients.delete(viewer.email);

    await emailRecap(owner, recap);

    assert.equal(getOutcome(failedResponse), '503 service_unavailable');
    assert.deepEqual([listMessages(contributor).length, listMessages(viewer).length], [1, 1]);
  });

  test('a partial failure names the missed recipient', async () => {
    const { owner, childId } = await createFamily(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    await viewer.fetchBody('PATCH', '/account', { displayName: 'Birgitta' });
    server.inbox.rejectedRecipients.add(viewer.email);

    const { body } = await emailRecap(owner, await owner.applyChange(childId, buildRecap(childId)));

    assert.equal(body.error.recipientCount, 1);
    assert.deepEqual(body.error.missedRecipients, [
      { displayName: 'Birgitta', email: viewer.email },
    ]);
  });

  test('an unsent recap is not_found', async () => {
    const { owner, childId } = await createFamily(server);
    const recap = await owner.applyChange(null, buildRecap(childId, { sentAt: null }));

    assert.equal(getOutcome(await emailRecap(owner, recap)), '404 not_found');
  });
});
