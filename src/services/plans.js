import { AppError } from '@minnebo/domain/errors.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { assertPremiumFeature } from '@minnebo/domain/plans.js';
import { getAccount } from './session.js';
import { getSetting } from './settings.js';
import { getTimestamp } from './time.js';

/**
 * Returns the server's last answer. The store's view applies until there is one, and after it has
 * expired on a signed-out device, where no verification would ever end it.
 */
export async function getEntitlement(context) {
  const entitlement = await getSetting(context, 'entitlement');
  const isValid = entitlement && (!hasExpired(context, entitlement) || (await getAccount(context)));
  return isValid ? entitlement : context.billing.getEntitlement();
}

export function hasExpired(context, { expiresAt }) {
  return expiresAt !== null && expiresAt <= getTimestamp(context);
}

/** A child follows its owner's plan, also on a family member's device. */
export async function getChildPlan(context, child) {
  return isAllowed('child.own', child) ? (await getEntitlement(context)).plan : child.ownerPlan;
}

/**
 * Calls `assertAllowed(plan)` with the child's plan. A family member cannot buy the owner's Premium,
 * so for them `premium_required` becomes `owner_premium_required`.
 */
export async function assertChildPlanAllows(context, child, assertAllowed) {
  const plan = await getChildPlan(context, child);
  try {
    assertAllowed(plan);
  } catch (error) {
    if (error.code !== 'premium_required' || isAllowed('child.own', child)) throw error;
    throw new AppError('owner_premium_required', error.message, error.details);
  }
}

export function assertChildHasFeature(context, child, feature) {
  return assertChildPlanAllows(context, child, (plan) => assertPremiumFeature(plan, feature));
}
