import { PRODUCT_IDS } from '@minnebo/domain/plans.js';
import dayjs from 'dayjs';

const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, period: 'monthly', priceText: '$4.99' },
  { id: PRODUCT_IDS.annual, period: 'annual', priceText: '$39.99' },
];
const MONTH_COUNTS = { monthly: 1, annual: 12 };

/**
 * `plan` is `free`, `premium` or `lapsed`. A receipt is the subscription as JSON, which
 * `createFakeReceiptVerifiers` accepts. The dev entry bundles this file, so it uses no Node module.
 */
export function createFakeBilling({ plan, clock }) {
  // The server binds a purchase to one account, so each device has its own ID.
  const purchaseId = `fake-${Math.random().toString(36).slice(2)}`;
  let subscription = null;
  let purchaseOutcome = 'success';

  function startSubscription(period, remainingMonthCount) {
    const expiresAt = dayjs(clock.getNow()).add(remainingMonthCount, 'month').toISOString();
    subscription = { purchaseId, period, expiresAt };
  }

  function getPurchase() {
    return subscription && { store: 'apple', receipt: JSON.stringify(subscription) };
  }

  function setPlan(value) {
    if (value === 'free') subscription = null;
    else if (value === 'premium') startSubscription('annual', MONTH_COUNTS.annual);
    else if (value === 'lapsed') startSubscription('annual', -1);
    else throw new Error(`plan ${value} is not free, premium or lapsed`);
  }

  setPlan(plan);

  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      if (purchaseOutcome === 'cancel') return null;
      if (purchaseOutcome === 'failure') throw new Error(`The store declined ${productId}`);
      const { period } = PRODUCTS.find(({ id }) => id === productId);
      startSubscription(period, MONTH_COUNTS[period]);
      return getPurchase();
    },
    restore: async () => getPurchase(),
    async getEntitlement() {
      if (!subscription) return { plan: 'free', period: null, expiresAt: null, purchase: null };
      const { period, expiresAt } = subscription;
      const isActive = new Date(expiresAt) > clock.getNow();
      return { plan: isActive ? 'premium' : 'free', period, expiresAt, purchase: getPurchase() };
    },

    setPlan,
    /** `outcome` is `success`, `cancel` or `failure`. */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
  };
}
