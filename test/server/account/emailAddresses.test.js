import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canonicalEmailSchema } from '../../../server/src/utils/emailAddresses.js';
import { createClient, getOutcome, signInClient } from '../../support/server/serverClient.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();
const anonymousClient = createClient(server.url);

async function requestCode(email) {
  return getOutcome(await anonymousClient.callApi('POST', '/auth/request', { email }));
}

for (const [typedEmail, expectedEmail] of [
  ['anna@sjöberg.example', 'anna@sjöberg.example'],
  [' Anna@SJO\u0308BERG.example ', 'anna@sjöberg.example'],
  ['anna@example.xn--p1ai', 'anna@example.рф'],
  ['anna@straße.example', 'anna@straße.example'],
  ['anna&bo@example.test', 'anna&bo@example.test'],
  ["a.o'neil+{x}=y/z@example.test", "a.o'neil+{x}=y/z@example.test"],
]) {
  test(`signs ${JSON.stringify(typedEmail)} in as ${expectedEmail}`, async () => {
    const { account } = await server.signIn(typedEmail);

    assert.equal(account.email, expectedEmail);
  });
}

test('a Unicode domain and its Punycode form are one account', async () => {
  const firstSession = await server.signIn('bo@sjöberg.example');

  const secondSession = await server.signIn('bo@xn--sjberg-xxa.example');

  assert.deepEqual(secondSession.account, firstSession.account);
});

test('a Unicode domain and its Punycode form share one lock', async () => {
  const body = { email: 'cia@sjöberg.example', code: 'wrong' };
  for (let tryIndex = 0; tryIndex < 5; tryIndex += 1) {
    await anonymousClient.callApi('POST', '/auth/verify', body);
  }

  assert.equal(await requestCode('cia@xn--sjberg-xxa.example'), '429 email_locked');
});

for (const [storedEmail, typedEmail] of [
  ['dag@xn--sjberg-xxa.example', 'dag@xn--sjberg-xxa.example'],
  ['eva@xn--sjberg-xxa.example', 'eva@sjöberg.example'],
]) {
  test(`${typedEmail} reaches an account that is stored as ${storedEmail}`, async () => {
    const { id } = await signInClient(server, storedEmail);

    const { account } = await server.signIn(typedEmail);

    assert.deepEqual([account.id, account.email], [id, storedEmail]);
  });
}

test('keeps an ASCII domain that is invalid Punycode', () => {
  assert.equal(canonicalEmailSchema.parse('gun@xn--a.example'), 'gun@xn--a.example');
});

test('grants Premium by the Punycode form of an address', async () => {
  const client = createClient(server.url, await server.signIn('fia@sjöberg.example'));

  await server.grantPremium('fia@xn--sjberg-xxa.example', '2099-12-31');

  assert.equal((await client.fetchBody('POST', '/entitlement/verify', {})).plan, 'premium');
});

for (const [description, email] of [
  ['without a top-level domain', 'anna@localhost'],
  ['with an IP address', 'anna@192.0.2.1'],
  ['with two consecutive dots', 'anna..bo@example.test'],
  ['whose domain maps to a comma', 'anna@a\uff0cb.example'],
  ['whose domain has a bidirectional override', 'anna@a\u202eb.example'],
  ['whose Punycode form exceeds 254 characters', `anna@${'ö.'.repeat(40)}example`],
]) {
  test(`rejects an address ${description}`, async () => {
    assert.equal(await requestCode(email), '400 invalid_request');
  });
}
