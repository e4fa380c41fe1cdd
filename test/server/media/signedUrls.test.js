import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { test } from 'node:test';
import { MINUTE_MS } from '../../../server/src/utils/time.js';
import {
  addMember,
  createOwner,
  getOutcome,
  PHOTO_CONTENT,
} from '../../support/server/serverClient.js';
import { SERVER_NOW } from '../../support/server/serverFixtures.js';
import { listMediaFiles } from '../../support/server/serverInspection.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });

async function createViewerUrl() {
  const { owner, childId } = await createOwner(server);
  const viewer = await addMember(server, { owner, childId }, 'viewer');
  const memory = await owner.createPhotoMemory(childId);
  return { owner, viewer, memory, url: await viewer.fetchMediaUrl(childId, memory.remoteKey) };
}

test('serves the bytes without a token', async () => {
  const { url } = await createViewerUrl();

  const { body } = await sendRequest(url);

  assert.equal(body.toString(), PHOTO_CONTENT);
});

for (const [name, expectedValue] of [
  ['Content-Type', 'image/jpeg'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Cache-Control', 'private, no-store'],
]) {
  test(`sets ${name} to ${expectedValue}`, async () => {
    const { url } = await createViewerUrl();

    const { headers } = await sendRequest(url);

    assert.equal(headers.get(name), expectedValue);
  });
}

test('serves a byte range', async () => {
  const { url } = await createViewerUrl();

  const { status, headers, body } = await sendRequest(url, { headers: { Range: 'bytes=2-4' } });

  assert.deepEqual(
    [status, headers.get('Content-Range'), body.toString()],
    [206, 'bytes 2-4/10', '234'],
  );
});

test('rejects a range past the end of the file', async () => {
  const { url } = await createViewerUrl();

  const response = await sendRequest(url, { headers: { Range: 'bytes=10-' } });

  assert.equal(getOutcome(response), '416 invalid_request');
  assert.equal(response.headers.get('Content-Range'), 'bytes */10');
});

test('omits keys that are unknown, unreferenced or in another partition', async () => {
  const { owner, childId } = await createOwner(server);
  const privateMemory = await owner.createPhotoMemory(childId, { isPrivate: true });
  const remoteKeys = [randomUUID(), await owner.uploadPhoto(childId), privateMemory.remoteKey];

  const body = await owner.fetchBody('POST', '/media/urls', { childId, remoteKeys });

  assert.deepEqual(body, { urls: {}, files: {} });
});

test("omits another account's private file", async () => {
  const { owner, childId } = await createOwner(server);
  const viewer = await addMember(server, { owner, childId }, 'viewer');
  const { remoteKey } = await owner.createPhotoMemory(childId, { isPrivate: true });

  assert.equal(await viewer.fetchMediaUrl(null, remoteKey), undefined);
});

for (const parameter of ['accountId', 'deviceId', 'childId', 'expires', 'signature']) {
  test(`rejects a URL with a changed ${parameter}`, async () => {
    const url = new URL((await createViewerUrl()).url);

    url.searchParams.set(parameter, `${url.searchParams.get(parameter)}0`);

    assert.equal(getOutcome(await sendRequest(url)), '403 forbidden');
  });
}

test("rejects another file's signature", async () => {
  const { owner, memory, url } = await createViewerUrl();
  const otherMemory = await owner.createPhotoMemory(memory.data.childId);

  const response = await sendRequest(url.replace(memory.remoteKey, otherMemory.remoteKey));

  assert.equal(getOutcome(response), '403 forbidden');
});

for (const [ageMs, expectedOutcome] of [
  [15 * MINUTE_MS - 1, '200'],
  [15 * MINUTE_MS, '403 forbidden'],
]) {
  test(`a URL that is ${ageMs} ms old gets ${expectedOutcome}`, async () => {
    const { url } = await createViewerUrl();

    server.clock.advanceTime(ageMs);

    assert.equal(getOutcome(await sendRequest(url)), expectedOutcome);
  });
}

test('removing the member revokes the URL', async () => {
  const { owner, viewer, url } = await createViewerUrl();

  await owner.fetchBody('DELETE', `/members/${viewer.membershipId}`);

  assert.equal(getOutcome(await sendRequest(url)), '403 access_removed');
});

test('making the memory private revokes the URL', async () => {
  const { owner, memory, url } = await createViewerUrl();

  await owner.moveToPrivate(memory);

  assert.equal(getOutcome(await sendRequest(url)), '404 not_found');
});

async function createExpiredUrl() {
  const scenario = await createViewerUrl();
  server.clock.advanceTime(60 * MINUTE_MS);
  const requestRange = async ({ token }) =>
    getOutcome(await sendRequest(scenario.url, { token, headers: { Range: 'bytes=2-4' } }));
  return { ...scenario, requestRange };
}

test('an expired URL serves a session of its own account', async () => {
  const { viewer, requestRange } = await createExpiredUrl();

  assert.equal(await requestRange(viewer), '206');
});

test("an expired URL refuses another member's session", async () => {
  const { owner, requestRange } = await createExpiredUrl();

  assert.equal(await requestRange(owner), '403 forbidden');
});

for (const [event, expectedOutcome, revokeAccess] of [
  ['a sign-out', '403 forbidden', ({ viewer }) => viewer.fetchBody('DELETE', '/auth/token')],
  [
    'a removal',
    '403 access_removed',
    ({ owner, viewer }) => owner.fetchBody('DELETE', `/members/${viewer.membershipId}`),
  ],
  ['a hiding', '404 not_found', ({ owner, memory }) => owner.moveToPrivate(memory)],
]) {
  test(`${event} ends the session's use of an expired URL`, async () => {
    const scenario = await createExpiredUrl();

    await revokeAccess(scenario);

    assert.equal(await scenario.requestRange(scenario.viewer), expectedOutcome);
  });
}

test('a URL survives a restart', async () => {
  const { url } = await createViewerUrl();

  await server.restartServer();

  assert.equal(getOutcome(await sendRequest(url)), '200');
});

test('does not reveal the path of a file that is missing from disk', async () => {
  const { owner, memory, url } = await createViewerUrl();
  fs.rmSync(listMediaFiles(server, owner.id)[0]);

  const { body } = await sendRequest(url);

  assert.deepEqual(body.error, {
    code: 'not_found',
    message: `file ${memory.remoteKey} was not found`,
  });
});
