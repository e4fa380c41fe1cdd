import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getOutcome, signInClient } from '../../support/server/serverClient.js';
import { containsText } from '../../support/server/serverInspection.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const buildCode = (suffix) => String(suffix).padStart(24, 'A');

function addCodes(client, codes) {
  return client.callApi('POST', '/account/recovery-codes', { codes });
}

test("returns each of the account's codes once, oldest first", async () => {
  const client = await signInClient(server);
  await addCodes(client, [buildCode(2)]);
  await addCodes(await signInClient(server), [buildCode(3)]);

  const { body } = await addCodes(client, [buildCode(1), buildCode(2)]);

  assert.deepEqual(body.codes, [buildCode(2), buildCode(1)]);
});

test('keeps the first 64 codes', async () => {
  const client = await signInClient(server);
  const expectedCodes = Array.from({ length: 64 }, (_, index) => buildCode(index));
  await addCodes(client, expectedCodes);

  assert.deepEqual((await addCodes(client, [buildCode(64)])).body.codes, expectedCodes);
});

test('rejects a code of another length', async () => {
  assert.equal(
    getOutcome(await addCodes(await signInClient(server), ['ABCD'])),
    '400 invalid_request',
  );
});

test('deleting the account erases its codes', async () => {
  const client = await signInClient(server);
  await addCodes(client, [buildCode('ERASED')]);
  assert.equal(containsText(server, 'private.db', buildCode('ERASED')), true);

  await client.fetchBody('DELETE', '/account/data');

  assert.equal(containsText(server, 'private.db', buildCode('ERASED')), false);
});
