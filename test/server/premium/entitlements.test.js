import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AppError } from '@minnebo/domain/errors.js';
import { createOwner, getOutcome, signInClient } from '../../support/server/serverClient.js';
import { SERVER_NOW } from '../../support/server/serverFixtures.js';
import { getSuccessBody } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const FREE = { plan: 'free', period: null, expiresAt: null };
const MONTHLY = { plan: 'premium', period: 'monthly', expiresAt: '2026-07-15T09:00:00.000Z' };

// The store's answer for each receipt: a purchase, or an error to throw.
const storeResults = new Map();
async function verifyReceipt(receipt) {
  const result = storeResults.get(receipt) ?? new AppError('invalid_receipt', 'receipt is unknown');
  if (result instanceof Error) throw result;
  return result;
}

const server = await startServerForFile({
  now: SERVER_NOW,
  receiptVerifiers: { google: { verifyReceipt } },
});

function setPurchase(receipt, fields) {
  const { period, expiresAt } = MONTHLY;
  storeResults.set(receipt, {
    purchaseId: receipt,
    period,
    purchasedAt: '2026-06-15T09:00:00.000Z',
    expiresAt,
    replacedPurchaseId: null,
    ...fields,
  });
  return receipt;
}

function submitReceipt(client, receipt, store = 'google') {
  return client.callApi('POST', '/entitlement/verify', { store, receipt });
}

function recheckEntitlement(client) {
  return client.callApi('POST', '/entitlement/verify', {});
}

async function createSubscriber() {
  const { owner: client } = await createOwner(server);
  const receipt = setPurchase(randomUUID());
  return { client, receipt, entitlement: getSuccessBody(await submitReceipt(client, receipt)) };
}

test('a new account is on the free plan', async () => {
  const client = await signInClient(server);

  assert.deepEqual((await recheckEntitlement(client)).body, FREE);
});

test('a valid receipt grants Premium', async () => {
  const { entitlement } = await createSubscriber();

  assert.deepEqual(entitlement, MONTHLY);
});

test('an expired receipt gives the free plan', async () => {
  const client = await signInClient(server);
  const receipt = setPurchase(randomUUID(), { expiresAt: '2026-06-15T09:00:00.000Z' });

  assert.deepEqual((await submitReceipt(client, receipt)).body, FREE);
});

test('rejects a receipt that the store does not know', async () => {
  const client = await signInClient(server);

  assert.equal(getOutcome(await submitReceipt(client, 'unknown')), '400 invalid_receipt');
});

test('a store that is not configured accepts nothing', async () => {
  const client = await signInClient(server);

  const response = await submitReceipt(client, setPurchase(randomUUID()), 'apple');

  assert.equal(getOutcome(response), '400 invalid_receipt');
});

test('rejects a store without a receipt', async () => {
  const client = await signInClient(server);

  assert.equal(getOutcome(await submitReceipt(client, undefined)), '400 invalid_request');
});

test('a receipt belongs to one account', async () => {
  const { receipt } = await createSubscriber();
  const otherClient = await signInClient(server);

  assert.equal(getOutcome(await submitReceipt(otherClient, receipt)), '400 invalid_receipt');
});

test('deleting the account releases its receipt', async () => {
  const { client, receipt } = await createSubscriber();
  await client.fetchBody('DELETE', '/account/data');

  const response = await submitReceipt(await signInClient(server), receipt);

  assert.deepEqual(response.body, MONTHLY);
});

test('a recheck finds a renewal', async () => {
  const { client, receipt } = await createSubscriber();

  setPurchase(receipt, { expiresAt: '2026-08-15T09:00:00.000Z' });

  assert.equal((await recheckEntitlement(client)).body.expiresAt, '2026-08-15T09:00:00.000Z');
});

test('a recheck finds a refund', async () => {
  const { client, receipt } = await createSubscriber();

  setPurchase(receipt, { expiresAt: '2026-06-14T09:00:00.000Z' });

  assert.deepEqual((await recheckEntitlement(client)).body, FREE);
});

test('a recheck keeps the last expiry of a receipt that the store no longer knows', async () => {
  const { client, receipt } = await createSubscriber();

  storeResults.delete(receipt);

  assert.deepEqual((await recheckEntitlement(client)).body, MONTHLY);
});

test('an unreachable store leaves the entitlement unchanged', async () => {
  const { client, receipt } = await createSubscriber();
  storeResults.set(receipt, new AppError('service_unavailable', 'store returned status 500'));

  const response = await recheckEntitlement(client);

  assert.equal(getOutcome(response), '503 service_unavailable');
  assert.equal((await client.fetchStatus()).children[0].ownerPlan, 'premium');
});

test('a replaced purchase no longer grants Premium', async () => {
  const { client, receipt } = await createSubscriber();
  const newReceipt = setPurchase(randomUUID(), { replacedPurchaseId: receipt });

  await submitReceipt(await signInClient(server), newReceipt);

  assert.equal(getOutcome(await submitReceipt(client, receipt)), '400 invalid_receipt');
  assert.deepEqual((await recheckEntitlement(client)).body, FREE);
});

test("a receipt for an earlier period does not undo the purchase's renewal", async () => {
  const { client, receipt: purchaseId } = await createSubscriber();
  const earlierReceipt = setPurchase(randomUUID(), {
    purchaseId,
    purchasedAt: '2026-05-15T09:00:00.000Z',
    expiresAt: '2026-06-15T09:00:00.000Z',
  });

  assert.deepEqual((await submitReceipt(client, earlierReceipt)).body, MONTHLY);
});

test('ending a grant keeps a purchase', async () => {
  const { client } = await createSubscriber();

  await server.grantPremium(client.email, '2020-01-01');

  assert.deepEqual((await recheckEntitlement(client)).body, MONTHLY);
});
