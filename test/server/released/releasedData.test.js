import assert from 'node:assert/strict';
import path from 'node:path';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { createFakeReceiptVerifiers } from '../../fakes/receiptVerifiers.js';
import {
  copyFixture,
  EXPECTED,
  loadReleasedServerData,
  readFixture,
  readFixtureJson,
  RELEASED_NOW,
} from '../../support/releasedFixtures.js';
import { startTestServer } from '../../support/server/server.js';
import { createClient } from '../../support/server/serverClient.js';
import { buildPhotoItem } from '../../support/server/serverFixtures.js';
import { getSuccessBody, sendRequest } from '../../support/server/serverRequests.js';
import {
  assertFieldsMatch,
  assertRecordsMatch,
  readPartition,
} from '../support/releasedRecords.js';

const { accounts, child, invite, letters, recaps, syncedMemories } = EXPECTED;
const { conflictCopy, memberPrivate, ownerPrivate, purge, recentlyDeleted, ...sharedMemories } =
  syncedMemories;

const SHARED_RECORDS = [child, recaps.sent, ...Object.values(sharedMemories)];
const OWNER_PRIVATE_RECORDS = [
  conflictCopy,
  ownerPrivate,
  purge,
  recentlyDeleted,
  recaps.unsent,
  letters.locked,
  letters.unlocked,
  EXPECTED.milestone,
  EXPECTED.yearbook,
];

let server;
let owner;
let member;

function startServer() {
  return startTestServer({
    receiptVerifiers: createFakeReceiptVerifiers(),
    getNow: () => new Date(RELEASED_NOW),
  });
}

function createDeviceClient(fixtureName) {
  const { sessionToken } = readFixtureJson(`${fixtureName}/secure-store.json`);
  return createClient(server.url, { token: sessionToken });
}

/** Defines the tests of the content that the data directory and its backup both hold. */
function defineContentTests() {
  test('serves every shared record and file', async () => {
    assertRecordsMatch(await readPartition(owner, child.id), SHARED_RECORDS);
  });

  test('lists the shared memories by date', async () => {
    const { sharedRecords } = await owner.fetchBody('GET', `/sync/newest?childId=${child.id}`);

    const dates = sharedRecords.map(({ data }) => data.date);
    assert.equal(dates.length, Object.keys(sharedMemories).length);
    assert.deepEqual(dates, dates.toSorted().reverse());
  });

  test("serves the owner's private records and files", async () => {
    const records = await readPartition(owner, null);

    // A cleared yearbook has no content. The app's tests check that it can be created again.
    const contentRecords = records.filter(({ id }) => id !== EXPECTED.clearedYearbook.id);
    assertRecordsMatch(contentRecords, OWNER_PRIVATE_RECORDS);
  });

  test("serves the contributor's private memory", async () => {
    assertRecordsMatch(await readPartition(member, null), [memberPrivate]);
  });

  test("keeps the owner's purchase", async () => {
    const entitlement = await owner.fetchBody('POST', '/entitlement/verify', {});

    assertFieldsMatch(entitlement, EXPECTED.entitlement);
  });

  test('lists the report', async () => {
    const { id, reason, note } = EXPECTED.reports.sent;

    const { stdout } = await server.runCommand('list-reports');

    for (const text of [id, reason, note, accounts.member.email, syncedMemories.photo.title]) {
      assert.ok(stdout.includes(text), `stdout lacks "${text}": ${stdout}`);
    }
  });
}

describe('the data directory of release 1.0.0', () => {
  beforeEach(async () => {
    server = await startServer();
    await loadReleasedServerData(server);
    owner = createDeviceClient('owner-device');
    member = createDeviceClient('member-device');
  });

  afterEach(() => server.stopServer());

  defineContentTests();

  test('lists the members and the pending invite', async () => {
    assertRecordsMatch(await owner.listMembers(child.id), [...EXPECTED.members, invite]);
  });

  test('accepts the pending invite', async () => {
    const viewer = createClient(server.url, await server.signIn('viewer@example.test'));

    const membership = getSuccessBody(await viewer.joinChild(invite.inviteCode));

    assertFieldsMatch(membership, { childId: child.id, role: 'viewer' });
  });

  test('does not email the sent recap a second time', async () => {
    const emailPath = `/recaps/${recaps.sent.id}/email`;

    const { recipientCount } = await owner.fetchBody('POST', emailPath, { childId: child.id });

    assert.equal(recipientCount, 0);
  });

  test('resumes the partial upload', async () => {
    const { remoteKey, receivedBytes, sourcePath } = EXPECTED.partialUpload;
    const photo = readFixture(sourcePath);
    const media = [{ ...buildPhotoItem(remoteKey), bytes: photo.length }];

    await member.putMedia(child.id, remoteKey, {
      body: photo.subarray(receivedBytes),
      range: `${receivedBytes}-${photo.length - 1}/${photo.length}`,
    });
    await member.createMemory(child.id, { kind: 'photo', media });

    const download = await sendRequest(await owner.fetchMediaUrl(child.id, remoteKey));
    assert.deepEqual(download.body, photo);
  });
});

describe('the restored backup of release 1.0.0', () => {
  beforeEach(async () => {
    server = await startServer();
    const backupDirectory = path.join(server.dataDirectory, '../released-backup');
    copyFixture('server-backup', backupDirectory);
    await server.restoreBackup(backupDirectory);
    // A restore revokes every token.
    owner = createClient(server.url, await server.signIn(accounts.owner.email));
    member = createClient(server.url, await server.signIn(accounts.member.email));
  });

  afterEach(() => server.stopServer());

  defineContentTests();

  test('keeps both accounts', () => {
    assertFieldsMatch({ owner, member }, accounts);
  });
});
