import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleVerifier } from './googleVerifier.js';

export { loadStoreConfig } from './storeConfig.js';

/**
 * Returns `{ apple?, google? }`, with a verifier for each configured store.
 *
 * `verifyReceipt(receipt)` resolves `{ purchaseId, period, expiresAt, replacedPurchaseId }`.
 * `purchaseId` stays the same across renewals, `expiresAt` is an ISO timestamp that has passed for
 * an expired or revoked purchase, and `replacedPurchaseId` is null unless this purchase supersedes
 * another. A store that issues a receipt per billing period adds its start as `purchasedAt`. It
 * rejects with the AppError `invalid_receipt` or `service_unavailable`.
 */
export function createReceiptVerifiers({ apple, google }) {
  const verifiers = {};
  if (apple) verifiers.apple = createAppleVerifier(apple);
  if (google) verifiers.google = createGoogleVerifier(google);
  return verifiers;
}
