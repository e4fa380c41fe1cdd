import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createEmail, getOutcome, signInClient } from '../../support/server/serverClient.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

/** Returns a new account's `client`, and the `fields` that confirm its change to `email`. */
async function requestChange(email = createEmail()) {
  const client = await signInClient(server);
  await client.fetchBody('POST', '/account/email/request', { email });
  const currentCode = server.getLatestCode(client.email);
  return { client, fields: { email, currentCode, newCode: server.getLatestCode(email) } };
}

function verifyChange(client, fields) {
  return client.callApi('POST', '/account/email/verify', fields);
}

async function fetchEmail(client) {
  return (await client.fetchBody('GET', '/account')).email;
}

test('the new address signs in to the same account', async () => {
  const { client, fields } = await requestChange(' Asa@Example.TEST ');

  await verifyChange(client, fields);

  assert.equal((await server.signIn('asa@example.test')).account.id, client.id);
});

test('the old address no longer signs in to the account', async () => {
  const { client, fields } = await requestChange();

  await verifyChange(client, fields);

  assert.notEqual((await server.signIn(client.email)).account.id, client.id);
});

for (const field of ['currentCode', 'newCode']) {
  test(`a wrong ${field} is named, and changes nothing`, async () => {
    const { client, fields } = await requestChange();

    const { body } = await verifyChange(client, { ...fields, [field]: 'wrong' });

    assert.deepEqual([body.error.code, body.error.field], ['invalid_code', field]);
    assert.equal(await fetchEmail(client), client.email);
  });

  test(`five wrong values of ${field} lock the change`, async () => {
    const { client, fields } = await requestChange();

    for (let index = 0; index < 5; index += 1) {
      await verifyChange(client, { ...fields, [field]: 'wrong' });
    }

    assert.equal(getOutcome(await verifyChange(client, fields)), '429 email_locked');
  });
}

test('a mistyped code does not consume the other', async () => {
  const { client, fields } = await requestChange();

  await verifyChange(client, { ...fields, newCode: 'wrong' });

  assert.equal(getOutcome(await verifyChange(client, fields)), '200');
});

test('repeating a verification succeeds', async () => {
  const { client, fields } = await requestChange();

  await verifyChange(client, fields);

  assert.equal((await verifyChange(client, fields)).body.email, fields.email);
});

test('a code for the change does not sign in', async () => {
  const { client, fields } = await requestChange();

  const response = await client.callApi('POST', '/auth/verify', {
    email: client.email,
    code: fields.currentCode,
  });

  assert.equal(getOutcome(response), '400 invalid_code');
});

test('the message to the old address names the new one', async () => {
  const { client, fields } = await requestChange();

  const { text } = server.messages.findLast(({ recipient }) => recipient === client.email);

  assert.ok(text.includes(fields.email));
});

test("rejects another account's address only after both codes", async () => {
  const { client, fields } = await requestChange((await signInClient(server)).email);

  assert.equal(
    getOutcome(await verifyChange(client, { ...fields, newCode: 'wrong' })),
    '400 invalid_code',
  );
  assert.equal(getOutcome(await verifyChange(client, fields)), '409 email_in_use');
});

describe('change-email', () => {
  test('changes the address without a code', async () => {
    const client = await signInClient(server);

    await server.runCommand('change-email', client.email.toUpperCase(), 'Heir@example.test');

    assert.equal(await fetchEmail(client), 'heir@example.test');
  });

  test('fails for an unknown address', async () => {
    await assert.rejects(server.runCommand('change-email', createEmail(), createEmail()), {
      stderr: /no account has email/,
    });
  });

  test('fails for a new address that has an account', async () => {
    const [client, otherClient] = [await signInClient(server), await signInClient(server)];

    await assert.rejects(server.runCommand('change-email', client.email, otherClient.email), {
      stderr: /already has an account/,
    });
  });
});
