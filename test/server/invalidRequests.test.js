import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createOwner, getOutcome } from '../support/server/serverClient.js';
import { buildMemory, buildReport } from '../support/server/serverFixtures.js';
import { sendRequest } from '../support/server/serverRequests.js';
import { startServerForFile } from './support/server.js';

const server = await startServerForFile();
const { owner, childId } = await createOwner(server);

function pushRawBody(body, contentType = 'application/json') {
  const headers = { 'Content-Type': contentType };
  return sendRequest(`${server.url}/sync/push`, {
    method: 'POST',
    token: owner.token,
    body,
    headers,
  });
}

const CASES = [
  ['malformed JSON', () => pushRawBody('{"childId":'), '400 invalid_request', /not valid JSON/],
  ['an empty body', () => pushRawBody(''), '400 invalid_request', /cannot be empty/],
  ['a null body', () => pushRawBody('null'), '400 invalid_request', /expected object/],
  [
    'a body that is not JSON',
    () => pushRawBody('text', 'text/plain'),
    '415 unsupported_media_type',
    /Media Type/,
  ],
  [
    'a push above 4 MiB',
    () => pushRawBody(`"${'a'.repeat(4 * 1024 ** 2)}"`),
    '413 payload_too_large',
    /too large/,
  ],
  [
    '201 changes',
    () => owner.pushChanges(childId, Array(201).fill(buildMemory(childId))),
    '400 invalid_request',
    /^changes: .*200/,
  ],
  [
    '201 malformed changes',
    () => owner.pushChanges(childId, Array(201).fill({})),
    '400 invalid_request',
    /^changes: [^;]*200[^;]*$/,
  ],
  [
    'a change without changeId',
    () => owner.pushChanges(childId, [{}]),
    '400 invalid_request',
    /^changes\.0\.changeId: /,
  ],
  [
    'a pull without childId',
    () => owner.callApi('GET', '/sync/pull?since=0'),
    '400 invalid_request',
    /^childId: /,
  ],
  [
    'a negative cursor',
    () => owner.callApi('GET', '/sync/private/pull?since=-1'),
    '400 invalid_request',
    /^since: /,
  ],
  [
    '201 remoteKeys',
    () => owner.callApi('POST', '/media/urls', { remoteKeys: Array(201).fill(randomUUID()) }),
    '400 invalid_request',
    /^remoteKeys: .*200/,
  ],
  [
    'an unknown report reason',
    () => owner.callApi('POST', '/reports', buildReport({ reason: 'boring' })),
    '400 invalid_request',
    /^reason: /,
  ],
  [
    'a malformed URL',
    () => owner.callApi('GET', '/invites/%E0%A4%A'),
    '400 invalid_request',
    /not a valid url/,
  ],
  [
    '201 malformed remoteKeys',
    () => owner.callApi('POST', '/media/urls', { remoteKeys: Array(201).fill(0) }),
    '400 invalid_request',
    /^remoteKeys: .*200/,
  ],
  [
    'a displayName of 1,001 characters before normalization',
    () => owner.callApi('PATCH', '/account', { displayName: 'Elin'.padEnd(1001) }),
    '400 invalid_request',
    /^displayName: .*1000/,
  ],
  [
    'an email of 1,001 characters before normalization',
    () => owner.callApi('POST', '/auth/request', { email: 'elin@example.test'.padEnd(1001) }),
    '400 invalid_request',
    /^email: .*1000/,
  ],
  [
    'a sign-in body above 128 KiB',
    () => owner.callApi('POST', '/auth/request', { email: 'a'.repeat(128 * 1024) }),
    '413 payload_too_large',
    /too large/,
  ],
  [
    'a path parameter of 101 characters',
    () => owner.callApi('GET', `/invites/${'A'.repeat(101)}`),
    '414 invalid_request',
    /max param length/,
  ],
  [
    'a query above 16 KiB',
    () => owner.callApi('GET', `/sync/private/pull?since=${'0'.repeat(16 * 1024)}`),
    '431 invalid_request',
    /URL and headers exceed 16384 bytes/,
  ],
  ['an unknown route', () => sendRequest(`${server.url}/feed`), '404 not_found', /no GET route/],
];

for (const [description, sendInvalidRequest, expectedOutcome, expectedMessage] of CASES) {
  test(`${description} gets ${expectedOutcome} with the cause`, async () => {
    const response = await sendInvalidRequest();

    assert.equal(getOutcome(response), expectedOutcome);
    assert.match(response.body.error.message, expectedMessage);
  });
}
