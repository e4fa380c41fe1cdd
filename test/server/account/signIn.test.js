import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../server/src/utils/time.js';
import {
  createClient,
  createEmail,
  getOutcome,
  signInClient,
} from '../../support/server/serverClient.js';
import { SERVER_NOW } from '../../support/server/serverFixtures.js';
import { containsText } from '../../support/server/serverInspection.js';
import { getSuccessBody } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });
const anonymousClient = createClient(server.url);

function requestCode(email, language) {
  return anonymousClient.callApi('POST', '/auth/request', { email, language });
}

function verifyCode(email, code) {
  return anonymousClient.callApi('POST', '/auth/verify', { email, code });
}

async function fetchCode(email = createEmail()) {
  getSuccessBody(await requestCode(email));
  return { email, code: server.getLatestCode(email) };
}

function submitWrongCodes(email, count) {
  return Promise.all(Array.from({ length: count }, () => verifyCode(email, 'wrong')));
}

function requestCodes(email, count) {
  return Promise.all(Array.from({ length: count }, () => requestCode(email)));
}

test('the emailed code creates an account without a displayName', async () => {
  const { email, code } = await fetchCode();

  const { body } = await verifyCode(email, code);

  assert.deepEqual(body.account, { id: body.account.id, email, displayName: null });
});

test('the returned token authenticates requests', async () => {
  const client = createClient(server.url, await server.signIn(createEmail()));

  assert.equal(getOutcome(await client.callApi('GET', '/sync/status')), '200');
});

test('ignores case and surrounding spaces in an email', async () => {
  const firstSession = await server.signIn('asa@example.test');

  const secondSession = await server.signIn('  Asa@Example.TEST ');

  assert.deepEqual(secondSession.account, firstSession.account);
});

test('ignores spaces in a code', async () => {
  const { email, code } = await fetchCode();

  const response = await verifyCode(email, ` ${code.slice(0, 4)}\u00a0${code.slice(4)}\n`);

  assert.equal(getOutcome(response), '200');
});

for (const email of [
  'asa',
  'a@example.test, b@example.test',
  'a@example.test\r\nBcc: b@example.test',
]) {
  test(`rejects the email ${JSON.stringify(email)}`, async () => {
    assert.equal(getOutcome(await requestCode(email)), '400 invalid_request');
  });
}

test('does not reveal whether an account exists', async () => {
  const { email } = await signInClient(server);

  const responses = [await requestCode(email), await requestCode(createEmail())];

  assert.deepEqual(responses.map(getOutcome), ['204', '204']);
});

test('sends the code in the requested language', async () => {
  await requestCode(createEmail(), 'sv');

  assert.match(server.messages.at(-1).html, /lang="sv"/);
});

test("defaults to the account's language", async () => {
  const client = await signInClient(server);
  await client.fetchBody('PATCH', '/account', { language: 'sv' });

  await requestCode(client.email);

  assert.match(server.messages.at(-1).html, /lang="sv"/);
});

test('a code works once', async () => {
  const { email, code } = await fetchCode();

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

  assert.deepEqual(responses.map(getOutcome).sort(), ['200', '400 invalid_code']);
});

test('a code does not work for another email', async () => {
  const { code } = await fetchCode();
  const { email: otherEmail } = await fetchCode();

  assert.equal(getOutcome(await verifyCode(otherEmail, code)), '400 invalid_code');
});

for (const [ageMs, expectedOutcome] of [
  [10 * MINUTE_MS - 1, '200'],
  [10 * MINUTE_MS, '400 invalid_code'],
]) {
  test(`a code that is ${ageMs} ms old gets ${expectedOutcome}`, async () => {
    const { email, code } = await fetchCode();

    server.clock.advanceTime(ageMs);

    assert.equal(getOutcome(await verifyCode(email, code)), expectedOutcome);
  });
}

test('a newer code replaces the previous one', async () => {
  const { email, code } = await fetchCode();

  await fetchCode(email);

  assert.equal(getOutcome(await verifyCode(email, code)), '400 invalid_code');
});

test('accepts the code after four wrong tries', async () => {
  const { email, code } = await fetchCode();

  await submitWrongCodes(email, 4);

  assert.equal(getOutcome(await verifyCode(email, code)), '200');
});

test('the fifth wrong try locks both calls for 15 minutes', async () => {
  const { email, code } = await fetchCode();

  await submitWrongCodes(email, 5);

  for (const response of [await verifyCode(email, code), await requestCode(email)]) {
    assert.equal(getOutcome(response), '429 email_locked');
    assert.equal(response.headers.get('Retry-After'), '900');
  }
});

test('evaluates only five of many concurrent tries', async () => {
  const { email } = await fetchCode();

  const responses = await submitWrongCodes(email, 20);

  assert.equal(responses.filter(({ status }) => status === 400).length, 5);
});

test('requesting a new code keeps the failure count', async () => {
  const { email } = await fetchCode();
  await submitWrongCodes(email, 4);

  const { code } = await fetchCode(email);
  await submitWrongCodes(email, 1);

  assert.equal(getOutcome(await verifyCode(email, code)), '429 email_locked');
});

test("the lock's expiry resets the failure count", async () => {
  const email = createEmail();
  await submitWrongCodes(email, 5);

  server.clock.advanceTime(15 * MINUTE_MS);
  await submitWrongCodes(email, 4);

  assert.equal(getOutcome(await requestCode(email)), '204');
});

test('a successful sign-in resets the failure count', async () => {
  const email = createEmail();
  await submitWrongCodes(email, 4);

  await server.signIn(email);
  await submitWrongCodes(email, 4);

  assert.equal(getOutcome(await requestCode(email)), '204');
});

test('sends at most 10 codes an hour to one email', async () => {
  const responses = await requestCodes(createEmail(), 11);

  assert.deepEqual(responses.map(getOutcome).sort(), [
    ...Array(10).fill('204'),
    '429 rate_limited',
  ]);
});

test('sends codes again after an hour', async () => {
  const email = createEmail();
  await requestCodes(email, 10);

  server.clock.advanceTime(HOUR_MS);

  assert.equal(getOutcome(await requestCode(email)), '204');
});

test('a failed delivery keeps the previous code valid', async () => {
  const { email, code } = await fetchCode();
  server.inbox.rejectedRecipients.add(email);

  await requestCode(email);

  assert.equal(getOutcome(await verifyCode(email, code)), '200');
});

test('failed deliveries do not count toward the hourly limit', async () => {
  const email = createEmail();
  server.inbox.rejectedRecipients.add(email);
  await requestCodes(email, 10);

  server.inbox.rejectedRecipients.delete(email);

  assert.equal(getOutcome(await requestCode(email)), '204');
});

test('stores neither a code nor a token in plain text', async () => {
  const { token } = await server.signIn(createEmail());
  const { code } = await fetchCode();

  assert.equal(containsText(server, 'shared.db', token), false);
  assert.equal(containsText(server, 'shared.db', code), false);
});

test('signing out revokes only the token of the request', async () => {
  const firstDevice = await signInClient(server);
  const secondDevice = await signInClient(server, firstDevice.email);

  await firstDevice.fetchBody('DELETE', '/auth/token');

  assert.equal(getOutcome(await firstDevice.callApi('GET', '/sync/status')), '401 unauthenticated');
  assert.equal(getOutcome(await secondDevice.callApi('GET', '/sync/status')), '200');
});
