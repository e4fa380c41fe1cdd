import { calendarDateSchema } from '@minnebo/domain/calendarDate.js';
import { AppError } from '@minnebo/domain/errors.js';
import { emailSchema } from '@minnebo/domain/requestSchemas.js';
import { z } from 'zod';
import { getAccountByEmail } from '../repositories/account/accounts.js';
import {
  findActivePurchase,
  findPurchase,
  hasLaterRefund,
  isPurchaseReplaced,
  listOwnersWithPurchaseStatus,
  listReceipts,
  markPurchaseReplaced,
  savePurchase,
  saveRefund,
} from '../repositories/purchases.js';
import { parseInput } from '../utils/parseInput.js';
import { formatTimestamp } from '../utils/time.js';

const grantSchema = z.object({ email: emailSchema, date: calendarDateSchema });

function getEntitlement({ database, getNowMs }, accountId) {
  const purchase = findActivePurchase(database, accountId, getNowMs());
  if (!purchase) return { plan: 'free', period: null, expiresAt: null };
  return {
    plan: 'premium',
    period: purchase.period,
    expiresAt: formatTimestamp(purchase.expiresAt),
  };
}

/** Returns `{ userId, displayName, plan }` for each of the child's owners. */
export function listOwnerPlans({ database, getNowMs }, childId) {
  return listOwnersWithPurchaseStatus(database, childId, getNowMs()).map(
    ({ userId, displayName, hasActivePurchase }) => ({
      userId,
      displayName,
      plan: hasActivePurchase ? 'premium' : 'free',
    }),
  );
}

/** Verifies `receipt` or, without one, the account's stored receipts. */
export async function verifyEntitlement(context, accountId, { store, receipt }) {
  if (receipt) await redeemReceipt(context, accountId, { store, receipt });
  else await recheckReceipts(context, accountId);
  return getEntitlement(context, accountId);
}

/** Replaces the account's grant with one that lasts through the UTC `date`. */
export function grantPremium(database, grant) {
  const { email, date } = parseInput(grantSchema, grant);
  const account = getAccountByEmail(database, email);
  return database.runTransaction(() => {
    savePurchase(database, {
      store: 'operator',
      purchaseId: account.id,
      accountId: account.id,
      period: null,
      purchasedAt: null,
      expiresAt: Date.parse(`${date}T23:59:59.999Z`),
      receipt: null,
    });
  });
}

async function redeemReceipt({ database, receiptVerifiers }, accountId, { store, receipt }) {
  const verifier = receiptVerifiers[store];
  if (!verifier) throw new AppError('invalid_receipt', `store ${store} is not configured`);
  const { purchaseId, period, purchasedAt, expiresAt, signedAt, isRefunded, replacedPurchaseId } =
    await verifier.verifyReceipt(receipt);
  const purchase = {
    store,
    purchaseId,
    accountId,
    period,
    purchasedAt: purchasedAt ? Date.parse(purchasedAt) : null,
    expiresAt: Date.parse(expiresAt),
    signedAt: signedAt ? Date.parse(signedAt) : null,
    isRefunded,
    receipt,
  };
  await database.runTransaction(() => recordPurchase(database, purchase, replacedPurchaseId));
}

function recordPurchase(database, purchase, replacedPurchaseId) {
  const { store, purchaseId, accountId, purchasedAt } = purchase;
  if (isPurchaseReplaced(database, store, purchaseId)) {
    throw new AppError('invalid_receipt', 'receipt was replaced by a newer purchase');
  }
  const storedPurchase = findPurchase(database, store, purchaseId);
  if (storedPurchase && storedPurchase.accountId !== accountId) {
    throw new AppError('invalid_receipt', 'receipt belongs to another account');
  }
  // A receipt from before a refund keeps its valid signature.
  if (!purchase.isRefunded && hasLaterRefund(database, purchase)) return;
  if (purchase.isRefunded) saveRefund(database, purchase);
  // A second phone can still hold the receipt of a period before the renewal.
  if (storedPurchase?.purchasedAt && purchasedAt < storedPurchase.purchasedAt) return;
  if (replacedPurchaseId) markPurchaseReplaced(database, store, replacedPurchaseId);
  savePurchase(database, purchase);
}

async function recheckReceipts(context, accountId) {
  for (const storedReceipt of listReceipts(context.database, accountId)) {
    try {
      await redeemReceipt(context, accountId, storedReceipt);
    } catch (error) {
      // A store stops recognizing old receipts. Such a purchase keeps its last verified expiry.
      if (error.code !== 'invalid_receipt') throw error;
    }
  }
}
