import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createClient,
  createEmail,
  createOwner,
  signInClient,
} from '../support/server/serverClient.js';
import { buildMemory } from '../support/server/serverFixtures.js';
import { createLogCollector } from '../support/server/serverInspection.js';
import { sendRequest } from '../support/server/serverRequests.js';
import { startServerForFile } from './support/server.js';

const { entries: logEntries, logger } = createLogCollector();
const server = await startServerForFile({ logger });

/** Returns the values that appear in the log, once the earlier requests have been logged. */
async function filterLoggedValues(values) {
  await sendRequest(`${server.url}/health`);
  const logText = JSON.stringify(logEntries);
  return values.filter((value) => logText.includes(value));
}

test('logs a request with its route, outcome and account', async () => {
  const client = await signInClient(server);

  await client.callApi('DELETE', `/members/${randomUUID()}`);

  const { req, statusCode, errorCode } = logEntries.find(
    ({ accountId }) => accountId === client.id,
  );
  assert.deepEqual(req, { method: 'DELETE', route: '/members/:id' });
  assert.deepEqual([statusCode, errorCode], [404, 'not_found']);
});

test('omits emails, sign-in codes and tokens', async () => {
  const client = createClient(server.url, await server.signIn(createEmail()));

  await client.fetchStatus();

  const secrets = [client.email, server.getLatestCode(client.email), client.token];
  assert.deepEqual(await filterLoggedValues(secrets), []);
});

test('omits the address that an SMTP error quotes', async () => {
  const email = createEmail();
  server.inbox.rejectedRecipients.add(email);

  await createClient(server.url).callApi('POST', '/auth/request', { email });

  assert.deepEqual(await filterLoggedValues([email, 'EENVELOPE']), ['EENVELOPE']);
});

test('omits an invite code, also in an unknown or malformed URL', async () => {
  const { owner, childId } = await createOwner(server);
  const { inviteCode, inviteUrl } = await owner.createInvite(childId);

  for (const suffix of ['', '/unknown', '%E0%A4%A', 'a'.repeat(200)]) {
    await sendRequest(inviteUrl + suffix);
  }

  assert.deepEqual(await filterLoggedValues([inviteCode]), []);
});

test('omits the signature of a media URL', async () => {
  const { owner, childId } = await createOwner(server);
  const { remoteKey } = await owner.createPhotoMemory(childId);
  const url = new URL(await owner.fetchMediaUrl(childId, remoteKey));

  await sendRequest(url);

  assert.deepEqual(await filterLoggedValues([url.searchParams.get('signature')]), []);
});

test('logs the cause of a failed push without its content', async (testContext) => {
  const { owner, childId } = await createOwner(server);
  server.getDatabase().connection.pragma('query_only = ON');
  testContext.after(server.restartServer);

  await owner.pushChanges(childId, [buildMemory(childId, { body: 'Journal text' })]);

  assert.deepEqual(await filterLoggedValues(['Journal text', 'SQLITE_READONLY']), [
    'SQLITE_READONLY',
  ]);
});
