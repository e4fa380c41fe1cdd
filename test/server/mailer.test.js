import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerForTest } from '../support/server/server.js';
import { createClient, createEmail, getOutcome } from '../support/server/serverClient.js';
import { waitUntil } from '../support/server/serverInspection.js';

function requestCode(server) {
  return createClient(server.url).callApi('POST', '/auth/request', { email: createEmail() });
}

test('sends 12 concurrent messages over at most 3 connections', async (testContext) => {
  const server = await startServerForTest(testContext);

  await Promise.all(Array.from({ length: 12 }, () => requestCode(server)));

  const connectionIds = new Set(server.messages.map(({ connectionId }) => connectionId));
  assert.equal(server.messages.length, 12);
  assert.ok(connectionIds.size <= 3, `connection count is ${connectionIds.size}`);
});

test('closes the pooled connections with the server', async (testContext) => {
  const server = await startServerForTest(testContext);
  await requestCode(server);
  assert.equal(server.inbox.countOpenConnections(), 1);

  await server.restartServer();

  await waitUntil(() => server.inbox.countOpenConnections() === 0);
});

test('aborts a message at its delivery timeout', async (testContext) => {
  const server = await startServerForTest(testContext);
  testContext.mock.method(AbortSignal, 'timeout', () => AbortSignal.abort());

  assert.equal(getOutcome(await requestCode(server)), '503 service_unavailable');
});
