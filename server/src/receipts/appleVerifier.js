import { AppError } from '@minnebo/domain/errors.js';
import { z } from 'zod';
import { verifySignedPayload } from './appleSignature.js';
import { assertReceipt, findProductPeriod } from './receiptRules.js';

// The dates are milliseconds since the Unix epoch.
const transactionSchema = z.object({
  originalTransactionId: z.string().min(1),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
});

/** Verifies StoreKit 2 signed transactions without a request to Apple. */
export function createAppleVerifier({ bundleId, rootCertificate, environments }) {
  async function verifyReceipt(receipt) {
    const transaction = await readTransaction(receipt, rootCertificate);
    const { environment, productId, expiresDate, revocationDate = Infinity } = transaction;
    const period = findProductPeriod(productId);

    assertReceipt(
      transaction.bundleId === bundleId,
      `bundleId ${transaction.bundleId} is not ${bundleId}`,
    );
    assertReceipt(environments.includes(environment), `environment ${environment} is not accepted`);
    assertReceipt(period, `productId ${productId} is not a Premium product`);
    // The upgrade has the same originalTransactionId. Reporting this one as expired would end both.
    assertReceipt(!transaction.isUpgraded, 'transaction is superseded by an upgrade');

    return {
      purchaseId: transaction.originalTransactionId,
      period,
      purchasedAt: new Date(transaction.purchaseDate).toISOString(),
      expiresAt: new Date(Math.min(expiresDate, revocationDate)).toISOString(),
      signedAt: new Date(transaction.signedDate).toISOString(),
      isRefunded: transaction.revocationDate !== undefined,
      replacedPurchaseId: null,
    };
  }

  return { verifyReceipt };
}

async function readTransaction(receipt, rootCertificate) {
  const payload = await verifySignedPayload(receipt, rootCertificate).catch((error) => {
    throw new AppError('invalid_receipt', `receipt signature is invalid: ${error.message}`);
  });
  const { success, data } = transactionSchema.safeParse(payload);
  assertReceipt(success, 'receipt is not a subscription transaction');
  return data;
}
