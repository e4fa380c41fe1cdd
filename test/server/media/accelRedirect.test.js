import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { startServerWithPhoto } from '../support/storedFiles.js';

async function createPhotoUrl(testContext) {
  const env = { ACCEL_REDIRECT_PREFIX: '/internal-media/' };
  const { owner, childId, photo } = await startServerWithPhoto(testContext, env);
  return { photo, url: await owner.fetchMediaUrl(childId, photo.remoteKey) };
}

test("answers a download with the file's internal location and no body", async (testContext) => {
  const { photo, url } = await createPhotoUrl(testContext);

  const response = await fetch(url);

  assert.equal(response.headers.get('X-Accel-Redirect'), `/internal-media/${photo.mediaPath}`);
  assert.equal(await response.text(), '');
});

test('sends the headers of a direct download', async (testContext) => {
  const { url } = await createPhotoUrl(testContext);

  const { headers } = await fetch(url);

  assert.equal(headers.get('Content-Type'), 'image/jpeg');
  assert.equal(headers.get('Cache-Control'), 'private, no-store');
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.equal(headers.get('Content-Security-Policy'), "script-src 'none'");
});

test('does not redirect a URL with a wrong signature', async (testContext) => {
  const { url } = await createPhotoUrl(testContext);

  const { status, headers } = await fetch(url.replace('signature=', 'signature=a'));

  assert.deepEqual([status, headers.get('X-Accel-Redirect')], [403, null]);
});

test('does not redirect to a missing file', async (testContext) => {
  const { photo, url } = await createPhotoUrl(testContext);
  fs.rmSync(photo.livePath);

  const { status, headers } = await fetch(url);

  assert.deepEqual([status, headers.get('X-Accel-Redirect')], [404, null]);
});
