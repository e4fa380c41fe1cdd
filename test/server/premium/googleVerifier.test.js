import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createGoogleVerifier } from '../../../server/src/receipts/googleVerifier.js';
import { createReceiptVerifiers, loadStoreConfig } from '../../../server/src/receipts/index.js';
import { PURCHASE_TOKEN, startGooglePlayMock } from '../support/googlePlayMock.js';
import { writeTemporaryFile } from '../support/temporaryFile.js';

const MONTHLY_PRODUCT_ID = 'app.minnebo.premium.monthly';
const ANNUAL_PRODUCT_ID = 'app.minnebo.premium.annual';
const ACTIVE_SUBSCRIPTION = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  lineItems: [{ productId: MONTHLY_PRODUCT_ID, expiryTime: '2099-04-01T10:00:00.123456789Z' }],
};
const UNACKNOWLEDGED_FIELDS = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

/** Starts the mock with `fields` over an active subscription, and points a verifier at it. */
async function setUpStore(testContext, { fields, failures } = {}) {
  const mock = await startGooglePlayMock({
    subscription: { ...ACTIVE_SUBSCRIPTION, ...fields },
    failures,
  });
  testContext.after(mock.stopServer);
  const env = {
    GOOGLE_PACKAGE_NAME: 'app.minnebo',
    GOOGLE_SERVICE_ACCOUNT_PATH: writeTemporaryFile(
      testContext,
      JSON.stringify(mock.serviceAccountKey),
    ),
    GOOGLE_API_URL: mock.url,
  };
  return { mock, env, verifier: createReceiptVerifiers(loadStoreConfig(env)).google };
}

describe('Google subscription', () => {
  for (const state of ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']) {
    test(`lasts until expiryTime in state ${state}`, async (testContext) => {
      const fields = { subscriptionState: `SUBSCRIPTION_STATE_${state}` };
      const { verifier } = await setUpStore(testContext, { fields });

      const purchase = await verifier.verifyReceipt(PURCHASE_TOKEN);

      assert.deepEqual(purchase, {
        purchaseId: PURCHASE_TOKEN,
        period: 'monthly',
        expiresAt: '2099-04-01T10:00:00.123Z',
        replacedPurchaseId: null,
      });
    });
  }

  for (const state of ['ON_HOLD', 'PAUSED', 'EXPIRED']) {
    test(`has expired in state ${state}, despite a future expiryTime`, async (testContext) => {
      const fields = { subscriptionState: `SUBSCRIPTION_STATE_${state}` };
      const { verifier } = await setUpStore(testContext, { fields });

      const purchase = await verifier.verifyReceipt(PURCHASE_TOKEN);

      assert.ok(Date.parse(purchase.expiresAt) <= Date.now());
    });
  }

  test('has expired when Google no longer retains it', async (testContext) => {
    const { verifier } = await setUpStore(testContext, { failures: { lookup: 410 } });

    const purchase = await verifier.verifyReceipt(PURCHASE_TOKEN);

    assert.ok(Date.parse(purchase.expiresAt) < Date.now());
  });

  test('takes the period of the line item that expires last', async (testContext) => {
    const lineItems = [
      { productId: ANNUAL_PRODUCT_ID, expiryTime: '2099-01-01T00:00:00Z' },
      { productId: MONTHLY_PRODUCT_ID, expiryTime: '2025-01-01T00:00:00Z' },
    ];
    const { verifier } = await setUpStore(testContext, { fields: { lineItems } });

    const purchase = await verifier.verifyReceipt(PURCHASE_TOKEN);

    assert.equal(purchase.period, 'annual');
  });

  test('reports linkedPurchaseToken as the replaced purchase', async (testContext) => {
    const { verifier } = await setUpStore(testContext, {
      fields: { linkedPurchaseToken: 'earlier-token' },
    });

    const purchase = await verifier.verifyReceipt(PURCHASE_TOKEN);

    assert.equal(purchase.replacedPurchaseId, 'earlier-token');
  });

  for (const [description, fields] of [
    [
      'for an unknown product',
      { lineItems: [{ productId: 'app.minnebo.tip', expiryTime: '2099-01-01T00:00:00Z' }] },
    ],
    [
      'while its payment is pending',
      {
        subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
        lineItems: [{ productId: MONTHLY_PRODUCT_ID }],
      },
    ],
    [
      'for a plan change that was never paid',
      {
        subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
        linkedPurchaseToken: 'active-token',
      },
    ],
  ]) {
    test(`is invalid ${description}`, async (testContext) => {
      const { verifier } = await setUpStore(testContext, { fields });

      await assert.rejects(verifier.verifyReceipt(PURCHASE_TOKEN), { code: 'invalid_receipt' });
    });
  }

  test('is invalid for a token that Google does not know', async (testContext) => {
    const { verifier } = await setUpStore(testContext);

    await assert.rejects(verifier.verifyReceipt('unknown-token'), { code: 'invalid_receipt' });
  });

  for (const receipt of ['', `${PURCHASE_TOKEN}?copy=1`, `copy/../${PURCHASE_TOKEN}`]) {
    test(`is invalid, without a request, for the malformed token "${receipt}"`, async (testContext) => {
      const { verifier, mock } = await setUpStore(testContext);

      await assert.rejects(verifier.verifyReceipt(receipt), { code: 'invalid_receipt' });
      assert.deepEqual(mock.operations, []);
    });
  }
});

describe('Google acknowledgement', () => {
  test('is sent for a new purchase', async (testContext) => {
    const { verifier, mock } = await setUpStore(testContext, { fields: UNACKNOWLEDGED_FIELDS });

    await verifier.verifyReceipt(PURCHASE_TOKEN);

    assert.deepEqual(mock.operations, ['tokenExchange', 'lookup', 'acknowledgement']);
  });

  test('is not repeated for an acknowledged purchase', async (testContext) => {
    const { verifier, mock } = await setUpStore(testContext);

    await verifier.verifyReceipt(PURCHASE_TOKEN);

    assert.deepEqual(mock.operations, ['tokenExchange', 'lookup']);
  });
});

describe('Google Play is unavailable', () => {
  for (const [operation, status] of [
    ['tokenExchange', 400],
    ['lookup', 403],
    ['lookup', 429],
    ['lookup', 503],
    ['acknowledgement', 500],
  ]) {
    test(`when ${operation} answers ${status}`, async (testContext) => {
      const failures = { [operation]: status };
      const { verifier } = await setUpStore(testContext, {
        fields: UNACKNOWLEDGED_FIELDS,
        failures,
      });

      await assert.rejects(verifier.verifyReceipt(PURCHASE_TOKEN), { code: 'service_unavailable' });
    });
  }

  test('when the lookup returns an unexpected body', async (testContext) => {
    const { verifier } = await setUpStore(testContext, { fields: { lineItems: undefined } });

    await assert.rejects(verifier.verifyReceipt(PURCHASE_TOKEN), { code: 'service_unavailable' });
  });

  test('when the lookup exceeds timeoutMs', async (testContext) => {
    const { env } = await setUpStore(testContext, { failures: { lookup: 'timeout' } });
    const verifier = createGoogleVerifier({ ...loadStoreConfig(env).google, timeoutMs: 100 });

    await assert.rejects(verifier.verifyReceipt(PURCHASE_TOKEN), { code: 'service_unavailable' });
  });
});

describe('Google configuration', () => {
  for (const name of ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_PATH']) {
    test(`names ${name} when it is missing`, async (testContext) => {
      const { env } = await setUpStore(testContext);

      assert.throws(() => loadStoreConfig({ ...env, [name]: undefined }), {
        message: new RegExp(`^${name} is required`),
      });
    });
  }

  test('names GOOGLE_API_URL when it is not a URL', async (testContext) => {
    const { env } = await setUpStore(testContext);

    assert.throws(() => loadStoreConfig({ ...env, GOOGLE_API_URL: 'not a URL' }), {
      message: /^GOOGLE_API_URL is invalid/,
    });
  });

  test('names GOOGLE_SERVICE_ACCOUNT_PATH when its private key is malformed', async (testContext) => {
    const { env, mock } = await setUpStore(testContext);
    const keyFile = JSON.stringify({ ...mock.serviceAccountKey, private_key: 'not a key' });
    env.GOOGLE_SERVICE_ACCOUNT_PATH = writeTemporaryFile(testContext, keyFile);

    assert.throws(() => loadStoreConfig(env), {
      message: /^GOOGLE_SERVICE_ACCOUNT_PATH is invalid/,
    });
  });
});
