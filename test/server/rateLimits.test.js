import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerForTest } from '../support/server/server.js';
import {
  createClient,
  createEmail,
  getOutcome,
  signInClient,
} from '../support/server/serverClient.js';
import { buildReport } from '../support/server/serverFixtures.js';
import { sendRequest } from '../support/server/serverRequests.js';

function requestHealth(server, forwardedAddress) {
  return sendRequest(`${server.url}/health`, { headers: { 'X-Forwarded-For': forwardedAddress } });
}

test('a request above the limit gets rate_limited with Retry-After', async (testContext) => {
  const client = await signInClient(
    await startServerForTest(testContext, { RATE_LIMIT_PER_MINUTE: '1' }),
  );
  await client.fetchStatus();

  const response = await client.callApi('GET', '/sync/private/pull');

  assert.equal(getOutcome(response), '429 rate_limited');
  assert.match(response.headers.get('Retry-After'), /^\d+$/);
});

test('accounts at one address have separate limits', async (testContext) => {
  const server = await startServerForTest(testContext, { RATE_LIMIT_PER_MINUTE: '1' });
  const [firstClient, secondClient] = [await signInClient(server), await signInClient(server)];

  await firstClient.fetchStatus();

  assert.equal(getOutcome(await secondClient.callApi('GET', '/sync/status')), '200');
});

test('requests with invalid tokens count against the address', async (testContext) => {
  const server = await startServerForTest(testContext, { RATE_LIMIT_PER_MINUTE: '1' });
  await sendRequest(`${server.url}/sync/status`, { token: 'first' });

  const response = await sendRequest(`${server.url}/sync/status`, { token: 'second' });

  assert.equal(getOutcome(response), '429 rate_limited');
});

test('sign-in calls and reports share 1% of the limit', async (testContext) => {
  const server = await startServerForTest(testContext, { RATE_LIMIT_PER_MINUTE: '200' });
  const client = createClient(server.url, await server.signIn(createEmail()));

  const response = await client.callApi('POST', '/reports', buildReport());

  assert.equal(getOutcome(response), '429 rate_limited');
});

for (const [title, trustProxy, expectedOutcome] of [
  ['limits each forwarded address behind a proxy on loopback by default', '', '200'],
  ['ignores X-Forwarded-For from outside TRUST_PROXY', '192.0.2.9', '429 rate_limited'],
  ['limits each forwarded address behind TRUST_PROXY', '127.0.0.1', '200'],
]) {
  test(title, async (testContext) => {
    const server = await startServerForTest(testContext, {
      RATE_LIMIT_PER_MINUTE: '1',
      TRUST_PROXY: trustProxy,
    });
    await requestHealth(server, '192.0.2.1');

    const response = await requestHealth(server, '192.0.2.2');

    assert.equal(getOutcome(response), expectedOutcome);
  });
}

test('accepts an X-Forwarded-For that is not an address', async (testContext) => {
  const server = await startServerForTest(testContext);

  assert.equal(getOutcome(await requestHealth(server, 'unix:')), '200');
});
