import { AppError } from '@minnebo/domain/errors.js';
import { DAY_MS } from '../utils/time.js';
import { createGooglePlayClient } from './googlePlayClient.js';
import { assertReceipt, findProductPeriod } from './receiptRules.js';

const DEFAULT_TIMEOUT_MS = 10_000;
// Google answers 410 for a subscription that expired more than 60 days ago.
const SUBSCRIPTION_RETENTION_MS = 60 * DAY_MS;
// A purchase token becomes one segment of a URL path, so it cannot hold "/" or "?", or be "..".
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2047}$/;
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** Verifies purchase tokens with Google Play. `timeoutMs` bounds all requests of one receipt. */
export function createGoogleVerifier({ timeoutMs = DEFAULT_TIMEOUT_MS, ...clientConfig }) {
  async function verifyReceipt(purchaseToken) {
    assertReceipt(PURCHASE_TOKEN_PATTERN.test(purchaseToken), 'receipt is not a purchase token');
    const client = await createGooglePlayClient(clientConfig, AbortSignal.timeout(timeoutMs));
    const subscription = await findSubscription(client, purchaseToken);
    if (!subscription) {
      const expiresAt = new Date(Date.now() - SUBSCRIPTION_RETENTION_MS).toISOString();
      return { purchaseId: purchaseToken, period: null, expiresAt, replacedPurchaseId: null };
    }

    const { subscriptionState } = subscription;
    // An unpaid plan change links to the purchase that is still running, and must not replace it.
    assertReceipt(!UNPAID_STATES.includes(subscriptionState), 'purchase was not paid');
    const item = findLatestPremiumItem(subscription.lineItems);
    assertReceipt(item, 'lineItems holds no paid Premium product');
    const isEntitled = ENTITLED_STATES.includes(subscriptionState);
    // Google refunds a purchase that is not acknowledged within three days.
    if (isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await client.acknowledgeSubscription(item.productId, purchaseToken);
    }

    const expiryTime = isEntitled ? item.expiryTime : Math.min(item.expiryTime, Date.now());
    return {
      purchaseId: purchaseToken,
      period: findProductPeriod(item.productId),
      expiresAt: new Date(expiryTime).toISOString(),
      replacedPurchaseId: subscription.linkedPurchaseToken ?? null,
    };
  }

  return { verifyReceipt };
}

/** Returns null for a subscription that Google no longer retains. */
async function findSubscription(client, purchaseToken) {
  try {
    return await client.getSubscription(purchaseToken);
  } catch (error) {
    const { storeStatus } = error.details;
    if (storeStatus === 410) return null;
    if (storeStatus === 400 || storeStatus === 404) {
      throw new AppError('invalid_receipt', 'Google Play has no subscription for this receipt');
    }
    throw error;
  }
}

/** An unpaid item has no `expiryTime`, and a deferred plan change lists two items. */
function findLatestPremiumItem(lineItems) {
  return lineItems
    .filter(({ productId, expiryTime }) => findProductPeriod(productId) && expiryTime)
    .sort((first, second) => first.expiryTime - second.expiryTime)
    .at(-1);
}
