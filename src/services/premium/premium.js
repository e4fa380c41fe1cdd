import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { AppError } from '@minnebo/domain/errors.js';
import pLimit from 'p-limit';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { getAccount } from '../common/session.js';
import { getTimestamp } from '../common/time.js';
import { getSetting, updateSettings } from '../settings.js';
import { hasExpired } from './plans.js';

const VERIFICATION_INTERVAL_MS = DAY_MS;

// Closing the store's dialog triggers a foreground check. Without this queue, its older answer could
// overwrite the answer to the purchase.
const enqueueVerification = pLimit(1);

export function listProducts({ billing }) {
  return billing.getProducts();
}

/** Returns the verified entitlement, or null if the user cancels. Needs an account. */
export async function purchasePremium(context, productId) {
  // Nobody pays while the server is unreachable, or for Premium that the account already has.
  const entitlement = await verifyNewestReceipt(context);
  if (entitlement.plan === 'premium') return entitlement;

  const purchase = await context.billing.purchase(productId).catch(throwStoreError);
  if (!purchase) return null;
  try {
    return await verifyEntitlement(context, purchase);
  } catch (error) {
    if (error.code === 'invalid_receipt') throw error;
    throw new AppError('purchase_unverified', error.message);
  }
}

/** Returns the verified entitlement, which includes an operator's grant. Needs an account. */
export async function restorePurchases(context) {
  return verifyEntitlement(context, await context.billing.restore().catch(throwStoreError));
}

/** Verifies the entitlement if that is due. Sends nothing while signed out. */
export async function refreshEntitlement(context) {
  if ((await getAccount(context)) && (await isVerificationDue(context))) {
    await verifyNewestReceipt(context);
  }
}

async function isVerificationDue(context) {
  const entitlement = await getSetting(context, 'entitlement');
  if (!entitlement) return true;
  // The absolute value covers a device clock that was set back.
  const elapsedMs = Math.abs(context.clock.getNow() - Date.parse(entitlement.lastVerifiedAt));
  if (elapsedMs > VERIFICATION_INTERVAL_MS) return true;
  if (entitlement.plan === 'premium') return hasExpired(context, entitlement);
  // The store has a purchase that did not reach the server.
  return (await context.billing.getEntitlement()).plan === 'premium';
}

async function verifyNewestReceipt(context) {
  const { purchase } = await context.billing.getEntitlement();
  try {
    return await verifyEntitlement(context, purchase);
  } catch (error) {
    // If `purchase` belongs to another account, this one can still have a stored receipt or grant.
    if (error.code !== 'invalid_receipt') throw error;
    return verifyEntitlement(context, null);
  }
}

/** Without a `purchase`, the server checks the receipts that it has stored. */
function verifyEntitlement(context, purchase) {
  return enqueueVerification(async () => {
    const account = await getAccount(context);
    const request = { method: 'POST', path: '/entitlement/verify', body: purchase ?? {} };
    const entitlement = await sendApiRequest(context, request);
    await runInTransaction(context, (transactionContext) =>
      storeEntitlement(transactionContext, account.id, entitlement),
    );
    return entitlement;
  });
}

async function storeEntitlement(context, accountId, { plan, period, expiresAt }) {
  // The user can have signed out or deleted all data while the response was in transit.
  if ((await getAccount(context))?.id !== accountId) return;
  const previousEntitlement = await getSetting(context, 'entitlement');
  // The server sends no date with the free plan, and Settings shows when Premium ended.
  const hasLapsed = previousEntitlement && hasExpired(context, previousEntitlement);
  const entitlement = {
    plan,
    period,
    expiresAt: expiresAt ?? (hasLapsed ? previousEntitlement.expiresAt : null),
    lastVerifiedAt: getTimestamp(context),
  };
  await updateSettings(context, { entitlement });
}

function throwStoreError(error) {
  throw new AppError('store_failed', error.message);
}
