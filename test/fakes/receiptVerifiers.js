import { AppError } from '@minnebo/domain/errors.js';
import { z } from 'zod';

const subscriptionSchema = z.object({
  purchaseId: z.string(),
  period: z.enum(['monthly', 'annual']),
  expiresAt: z.iso.datetime(),
});

/** The server's `receiptVerifiers` for the receipts of `createFakeBilling`. */
export function createFakeReceiptVerifiers() {
  return { apple: { verifyReceipt } };
}

async function verifyReceipt(receipt) {
  try {
    return { ...subscriptionSchema.parse(JSON.parse(receipt)), replacedPurchaseId: null };
  } catch {
    throw new AppError('invalid_receipt', 'receipt was not issued by the fake store');
  }
}
