import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SignJWT } from 'jose';
import { createReceiptVerifiers, loadStoreConfig } from '../../../server/src/receipts/index.js';
import {
  CA_EXTENSION,
  createCertificateChain,
  INTERMEDIATE_EXTENSION,
  signTransaction,
} from '../support/appleStore.js';
import { writeTemporaryFile } from '../support/temporaryFile.js';

const trustedChain = await createCertificateChain();
const untrustedChain = await createCertificateChain();

function createEnv(testContext, chain = trustedChain) {
  const rootCertificate = Buffer.from(chain.root.certificate.rawData);
  return {
    APPLE_BUNDLE_ID: 'app.minnebo',
    APPLE_ROOT_CERTIFICATE_PATH: writeTemporaryFile(testContext, rootCertificate),
  };
}

function verifyReceipt(env, receipt) {
  return createReceiptVerifiers(loadStoreConfig(env)).apple.verifyReceipt(receipt);
}

describe('Apple transaction', () => {
  test('returns the purchase of a signed transaction', async (testContext) => {
    const receipt = await signTransaction(trustedChain, {
      originalTransactionId: '1000000000000007',
      productId: 'app.minnebo.premium.annual',
      expiresDate: Date.parse('2026-03-01T10:00:00Z'),
    });

    const purchase = await verifyReceipt(createEnv(testContext), receipt);

    assert.deepEqual(purchase, {
      purchaseId: '1000000000000007',
      period: 'annual',
      purchasedAt: '2025-03-01T10:00:00.000Z',
      expiresAt: '2026-03-01T10:00:00.000Z',
      signedAt: '2025-03-01T10:00:00.000Z',
      isRefunded: false,
      replacedPurchaseId: null,
    });
  });

  test('ends a refunded purchase at its revocationDate', async (testContext) => {
    const revocationDate = Date.parse('2025-03-05T08:00:00Z');
    const receipt = await signTransaction(trustedChain, { revocationDate });

    const purchase = await verifyReceipt(createEnv(testContext), receipt);

    assert.equal(purchase.expiresAt, '2025-03-05T08:00:00.000Z');
  });

  test('accepts a Sandbox transaction when APPLE_ENVIRONMENTS lists it', async (testContext) => {
    const env = { ...createEnv(testContext), APPLE_ENVIRONMENTS: 'Production, Sandbox' };
    const receipt = await signTransaction(trustedChain, { environment: 'Sandbox' });

    const purchase = await verifyReceipt(env, receipt);

    assert.equal(purchase.period, 'monthly');
  });

  for (const [description, fields, message] of [
    ['of another app', { bundleId: 'app.other' }, /bundleId app.other/],
    ['from the Sandbox by default', { environment: 'Sandbox' }, /environment Sandbox/],
    ['for an unknown product', { productId: 'app.minnebo.tip' }, /productId app.minnebo.tip/],
    ['without expiresDate', { expiresDate: undefined }, /not a subscription/],
    ['without signedDate', { signedDate: undefined }, /not valid at signedDate/],
    ['that an upgrade superseded', { isUpgraded: true }, /superseded/],
  ]) {
    test(`rejects a transaction ${description}`, async (testContext) => {
      const receipt = await signTransaction(trustedChain, fields);

      await assert.rejects(verifyReceipt(createEnv(testContext), receipt), {
        code: 'invalid_receipt',
        message,
      });
    });
  }
});

describe('Apple signature', () => {
  test('accepts a leaf that expired after signedDate', async (testContext) => {
    const chain = await createCertificateChain({
      leafFields: { notAfter: new Date('2025-03-02') },
    });
    const receipt = await signTransaction(chain, { signedDate: Date.parse('2025-03-01') });

    const purchase = await verifyReceipt(createEnv(testContext, chain), receipt);

    assert.equal(purchase.period, 'monthly');
  });

  for (const [description, chainFields, message] of [
    [
      'an intermediate without the CA flag',
      { intermediateFields: { extensions: [INTERMEDIATE_EXTENSION] } },
      /CN=Intermediate is not a certificate authority/,
    ],
    [
      'an intermediate without the App Store extension',
      { intermediateFields: { extensions: [CA_EXTENSION] } },
      /CN=Intermediate lacks extension/,
    ],
    [
      'an intermediate issued after signedDate',
      { intermediateFields: { notBefore: new Date('2025-06-01') } },
      /CN=Intermediate is not valid at signedDate/,
    ],
    [
      'a leaf without the App Store extension',
      { leafFields: { extensions: [] } },
      /CN=Leaf lacks extension/,
    ],
    [
      'a leaf that expired before signedDate',
      { leafFields: { notAfter: new Date('2025-01-01') } },
      /CN=Leaf is not valid at signedDate/,
    ],
  ]) {
    test(`rejects ${description}`, async (testContext) => {
      const chain = await createCertificateChain(chainFields);
      const receipt = await signTransaction(chain);

      await assert.rejects(verifyReceipt(createEnv(testContext, chain), receipt), {
        code: 'invalid_receipt',
        message,
      });
    });
  }

  for (const [description, chain, message] of [
    ['a chain under another root', untrustedChain, /CN=Intermediate is not signed by CN=Root/],
    [
      'a leaf of another intermediate',
      { ...trustedChain, leaf: untrustedChain.leaf },
      /CN=Leaf is not signed by CN=Intermediate/,
    ],
  ]) {
    test(`rejects ${description}`, async (testContext) => {
      const receipt = await signTransaction(chain);

      await assert.rejects(verifyReceipt(createEnv(testContext), receipt), {
        code: 'invalid_receipt',
        message,
      });
    });
  }

  test('rejects a payload that was changed after signing', async (testContext) => {
    const original = await signTransaction(trustedChain);
    const extended = await signTransaction(trustedChain, { expiresDate: Date.parse('2099-01-01') });
    const receipt = original.replace(original.split('.')[1], extended.split('.')[1]);

    await assert.rejects(verifyReceipt(createEnv(testContext), receipt), {
      code: 'invalid_receipt',
      message: /signature verification failed/,
    });
  });

  test('rejects a JWS without a certificate chain', async (testContext) => {
    const receipt = await new SignJWT({})
      .setProtectedHeader({ alg: 'ES256' })
      .sign(trustedChain.leaf.privateKey);

    await assert.rejects(verifyReceipt(createEnv(testContext), receipt), {
      code: 'invalid_receipt',
      message: /x5c must hold 3 certificates/,
    });
  });

  test('rejects text that is not a JWS', async (testContext) => {
    await assert.rejects(verifyReceipt(createEnv(testContext), 'not a receipt'), {
      code: 'invalid_receipt',
    });
  });
});

describe('Apple configuration', () => {
  test('creates no verifier without store variables', () => {
    assert.deepEqual(createReceiptVerifiers(loadStoreConfig({})), {});
  });

  test('reads the root certificate from a PEM file', async (testContext) => {
    const pemPath = writeTemporaryFile(testContext, trustedChain.root.certificate.toString('pem'));
    const env = { ...createEnv(testContext), APPLE_ROOT_CERTIFICATE_PATH: pemPath };

    const purchase = await verifyReceipt(env, await signTransaction(trustedChain));

    assert.equal(purchase.period, 'monthly');
  });

  for (const [name, description, value] of [
    ['APPLE_BUNDLE_ID', 'missing', undefined],
    ['APPLE_BUNDLE_ID', 'not an identifier', 'my app'],
    ['APPLE_ROOT_CERTIFICATE_PATH', 'missing', undefined],
    ['APPLE_ROOT_CERTIFICATE_PATH', 'not a certificate', import.meta.filename],
    ['APPLE_ENVIRONMENTS', 'unknown', 'Xcode'],
  ]) {
    test(`names ${name} when it is ${description}`, (testContext) => {
      const env = { ...createEnv(testContext), [name]: value };

      assert.throws(() => loadStoreConfig(env), { message: new RegExp(`^${name} is`) });
    });
  }
});
