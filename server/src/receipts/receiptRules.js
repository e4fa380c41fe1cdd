import { AppError } from '@minnebo/domain/errors.js';
import { PRODUCT_IDS } from '@minnebo/domain/plans.js';

/** Returns `monthly` or `annual`, or undefined when `productId` is not a Premium product. */
export function findProductPeriod(productId) {
  return Object.keys(PRODUCT_IDS).find((period) => PRODUCT_IDS[period] === productId);
}

export function assertReceipt(condition, message) {
  if (!condition) throw new AppError('invalid_receipt', message);
}
