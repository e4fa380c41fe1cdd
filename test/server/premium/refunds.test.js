import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAppleVerifier } from '../../../server/src/receipts/appleVerifier.js';
import { signInClient } from '../../support/server/serverClient.js';
import { createCertificateChain, signTransaction } from '../support/appleStore.js';
import { startServerForFile } from '../support/server.js';

const PURCHASE = { signedDate: Date.parse('2025-03-01T10:00:00Z') };
const REFUND = {
  revocationDate: Date.parse('2025-03-05T10:00:00Z'),
  signedDate: Date.parse('2025-03-08T10:00:00Z'),
};

const chain = await createCertificateChain();
const apple = createAppleVerifier({
  bundleId: 'app.minnebo',
  rootCertificate: chain.root.certificate.rawData,
  environments: ['Production'],
});
const server = await startServerForFile({
  now: '2025-03-10T10:00:00Z',
  receiptVerifiers: { apple },
});

/** Returns the account's plan. */
async function submitTransaction({ client, originalTransactionId }, fields) {
  const receipt = await signTransaction(chain, { originalTransactionId, ...fields });
  return (await client.fetchBody('POST', '/entitlement/verify', { store: 'apple', receipt })).plan;
}

async function createSubscriber(...transactions) {
  const subscriber = { client: await signInClient(server), originalTransactionId: randomUUID() };
  for (const fields of transactions) await submitTransaction(subscriber, fields);
  return subscriber;
}

test('a refund ends Premium', async () => {
  const subscriber = await createSubscriber(PURCHASE);

  assert.equal(await submitTransaction(subscriber, REFUND), 'free');
});

test('an earlier signedDate does not undo a refund', async () => {
  const subscriber = await createSubscriber(PURCHASE, REFUND);

  assert.equal(await submitTransaction(subscriber, PURCHASE), 'free');
});

test('a refund outlasts the deletion of its account', async () => {
  const subscriber = await createSubscriber(PURCHASE, REFUND);
  await subscriber.client.fetchBody('DELETE', '/account/data');
  const client = await signInClient(server);

  assert.equal(await submitTransaction({ ...subscriber, client }, PURCHASE), 'free');
});

test('a later signedDate without revocationDate reverses a refund', async () => {
  const subscriber = await createSubscriber(PURCHASE, REFUND);
  const signedDate = Date.parse('2025-03-09T10:00:00Z');

  assert.equal(await submitTransaction(subscriber, { signedDate }), 'premium');
});

test('a refund does not affect a later billing period', async () => {
  const subscriber = await createSubscriber(PURCHASE, REFUND);
  const purchaseDate = Date.parse('2025-03-07T10:00:00Z');

  const plan = await submitTransaction(subscriber, { purchaseDate, signedDate: purchaseDate });

  assert.equal(plan, 'premium');
});
