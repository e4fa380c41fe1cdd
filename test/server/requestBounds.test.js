import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../../server/src/utils/time.js';
import { startServerForTest, startTestServer } from '../support/server/server.js';
import { createClient, getOutcome, signInClient } from '../support/server/serverClient.js';
import { waitUntil } from '../support/server/serverInspection.js';

const CHUNK_BYTES = 4 * 1024 ** 2;
const SIGN_IN = { method: 'POST', path: '/auth/request', contentType: 'application/json' };

function buildUpload(fields) {
  return { method: 'PUT', path: `/media/${randomUUID()}`, contentType: 'audio/mpeg', ...fields };
}

function formatReceiptRequest({ token }) {
  const body = JSON.stringify({ store: 'apple', receipt: 'receipt' });
  return [
    'POST /entitlement/verify HTTP/1.1',
    'Host: localhost',
    `Authorization: Bearer ${token}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    '',
    body,
  ].join('\r\n');
}

/** Resolves once the server has read all of the body except its last byte. */
async function startRequest(server, { method, path, contentType, token, totalBytes = 2 }) {
  const request = http.request(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': contentType,
      'Content-Length': totalBytes,
    },
  });
  const outcome = once(request, 'response').then(
    async ([response]) => getOutcome({ status: response.statusCode, body: await json(response) }),
    (error) => error.code,
  );
  request.write(Buffer.alloc(totalBytes - 1));
  const [{ socket }] = await once(server.getHttpServer(), 'request');
  await waitUntil(() => socket.bytesRead >= request.socket.bytesWritten);
  return { request, outcome };
}

describe('concurrent requests', () => {
  async function startServerAtLimit(testContext) {
    const server = await startServerForTest(testContext, { MAX_CONCURRENT_REQUESTS: '2' });
    const client = await signInClient(server);
    await startRequest(server, buildUpload({ token: client.token }));
    const upload = await startRequest(server, buildUpload({ token: client.token }));
    return { server, client, upload };
  }

  async function requestHealth(client) {
    return getOutcome(await client.callApi('GET', '/health'));
  }

  test("refuses a request above the account's limit", async (testContext) => {
    const { client } = await startServerAtLimit(testContext);

    assert.equal(await requestHealth(client), '429 rate_limited');
  });

  test('counts each account separately', async (testContext) => {
    const { server } = await startServerAtLimit(testContext);

    assert.equal(await requestHealth(await signInClient(server)), '200');
  });

  test('counts requests without a token by address', async (testContext) => {
    const server = await startServerForTest(testContext, { MAX_CONCURRENT_REQUESTS: '1' });
    await startRequest(server, SIGN_IN);

    assert.equal(await requestHealth(createClient(server.url)), '429 rate_limited');
  });

  test('stops counting a completed request', async (testContext) => {
    const { client, upload } = await startServerAtLimit(testContext);

    upload.request.end('0');
    await upload.outcome;

    assert.equal(await requestHealth(client), '200');
  });

  test('stops counting an aborted request', async (testContext) => {
    const { client, upload } = await startServerAtLimit(testContext);

    upload.request.destroy();

    await waitUntil(async () => (await requestHealth(client)) === '200');
  });

  test('stops counting the pipelined requests of a closed connection', async (testContext) => {
    const server = await startTestServer({
      env: { MAX_CONCURRENT_REQUESTS: '2' },
      receiptVerifiers: { apple: { verifyReceipt: () => new Promise(() => {}) } },
    });
    testContext.after(server.stopServer);
    const client = await signInClient(server);
    const socket = net.connect(new URL(server.url).port, '127.0.0.1');
    socket.write(formatReceiptRequest(client).repeat(2));
    const [{ socket: serverSocket }] = await once(server.getHttpServer(), 'request');

    socket.destroy();
    await once(serverSocket, 'close');

    await startRequest(server, buildUpload({ token: client.token }));
    assert.equal(await requestHealth(client), '200');
  });
});

describe('the time to receive a request', { timeout: MINUTE_MS }, () => {
  function advanceMonotonicClock(testContext, durationMs) {
    const getRealNow = performance.now.bind(performance);
    testContext.mock.method(performance, 'now', () => getRealNow() + durationMs);
  }

  test('refuses a small body that is incomplete after a minute', async (testContext) => {
    const { outcome } = await startRequest(await startServerForTest(testContext), SIGN_IN);

    advanceMonotonicClock(testContext, MINUTE_MS + 1000);

    assert.equal(await outcome, '408 request_timeout');
  });

  test('accepts a 4 MiB chunk that takes 30 minutes', async (testContext) => {
    const server = await startServerForTest(testContext);
    const { token } = await signInClient(server);
    const slowUpload = await startRequest(server, buildUpload({ token, totalBytes: CHUNK_BYTES }));
    const stalledUpload = await startRequest(server, buildUpload({ token }));

    advanceMonotonicClock(testContext, 30 * MINUTE_MS);
    assert.equal(await stalledUpload.outcome, '408 request_timeout');
    slowUpload.request.end('0');

    assert.equal(await slowUpload.outcome, '200');
  });

  test('refuses any body that is incomplete after an hour', async (testContext) => {
    const server = await startServerForTest(testContext);
    const { token } = await signInClient(server);
    const upload = await startRequest(server, buildUpload({ token, totalBytes: 2 * CHUNK_BYTES }));

    advanceMonotonicClock(testContext, 60 * MINUTE_MS);

    assert.equal(await upload.outcome, '408 request_timeout');
  });
});
