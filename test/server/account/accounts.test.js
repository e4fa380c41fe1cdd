import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addMember,
  createOwner,
  getOutcome,
  PHOTO_CONTENT,
  signInClient,
} from '../../support/server/serverClient.js';
import { buildReport } from '../../support/server/serverFixtures.js';
import {
  containsText,
  listMediaFiles,
  waitForEmptyDeletionQueue,
} from '../../support/server/serverInspection.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

describe('PATCH /account', () => {
  test('normalizes displayName', async () => {
    const client = await signInClient(server);

    const account = await client.fetchBody('PATCH', '/account', {
      displayName: ' Mormor  A\u030asa ',
    });

    assert.deepEqual(account, { id: client.id, email: client.email, displayName: 'Mormor Åsa' });
  });

  test('keeps an omitted field', async () => {
    const client = await signInClient(server);
    await client.fetchBody('PATCH', '/account', { displayName: 'Mormor' });

    const account = await client.fetchBody('PATCH', '/account', { language: 'sv' });

    assert.equal(account.displayName, 'Mormor');
  });

  for (const fields of [
    { displayName: '  ' },
    { displayName: 'a'.repeat(41) },
    { language: 'de' },
  ]) {
    test(`rejects ${JSON.stringify(fields)}`, async () => {
      const client = await signInClient(server);

      const response = await client.callApi('PATCH', '/account', fields);

      assert.equal(getOutcome(response), '400 invalid_request');
    });
  }
});

describe('DELETE /account/data', () => {
  test("revokes the tokens of the account's other devices", async () => {
    const firstDevice = await signInClient(server);
    const secondDevice = await signInClient(server, firstDevice.email);

    await firstDevice.fetchBody('DELETE', '/account/data');

    assert.equal(
      getOutcome(await secondDevice.callApi('GET', '/sync/status')),
      '401 unauthenticated',
    );
  });

  test('erases the email, records and reports from both database files', async () => {
    const { owner, childId } = await createOwner(server, { isPremium: true });
    const text = 'Text of a deleted account';
    await owner.createMemory(childId, { body: text });
    await owner.createMemory(childId, { body: text, isPrivate: true });
    await owner.fetchBody('POST', '/reports', buildReport({ note: text }));

    await owner.fetchBody('DELETE', '/account/data');

    for (const fileName of ['shared.db', 'private.db']) {
      const remainingValues = [text, owner.email, owner.id].filter((value) =>
        containsText(server, fileName, value),
      );
      assert.deepEqual(remainingValues, []);
    }
  });

  test('deletes the media of both scopes', async () => {
    const { owner, childId } = await createOwner(server);
    await owner.createPhotoMemory(childId);
    await owner.createPhotoMemory(childId, { isPrivate: true });

    await owner.fetchBody('DELETE', '/account/data');

    await waitForEmptyDeletionQueue(server);
    assert.deepEqual(listMediaFiles(server, owner.id), []);
  });

  test('removes the members of owned children', async () => {
    const { owner, childId } = await createOwner(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');

    await owner.fetchBody('DELETE', '/account/data');

    assert.deepEqual((await viewer.fetchStatus()).children, [
      { id: childId, role: 'viewer', status: 'removed', profile: null },
    ]);
  });

  test('leaves contributed memories with the owner', async () => {
    const { owner, childId } = await createOwner(server);
    const contributor = await addMember(server, { owner, childId }, 'contributor');
    const memory = await contributor.createPhotoMemory(childId);

    await contributor.fetchBody('DELETE', '/account/data');

    assert.deepEqual((await owner.pullRecord(childId, memory.id)).data, memory.data);
    assert.equal(await owner.downloadText(childId, memory.remoteKey), PHOTO_CONTENT);
  });

  test("drops a contributor's name from the member list", async () => {
    const { owner, childId } = await createOwner(server);
    const contributor = await addMember(server, { owner, childId }, 'contributor');

    await contributor.fetchBody('DELETE', '/account/data');

    const members = await owner.listMembers(childId);
    assert.deepEqual(
      members.map(({ role }) => role),
      ['owner'],
    );
  });

  test('lets the email start a new, empty account', async () => {
    const { owner } = await createOwner(server);
    await owner.fetchBody('DELETE', '/account/data');

    const newAccount = await signInClient(server, owner.email);

    assert.deepEqual((await newAccount.fetchStatus()).children, []);
  });
});
