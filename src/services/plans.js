import { AppError } from '@minnebo/domain/errors.js';
import { canManageChild } from '@minnebo/domain/permissions.js';
import { assertPremiumFeature } from '@minnebo/domain/plans.js';
import { getSetting } from './settings.js';

/** Returns the server's last answer, or the store's view until the server has answered. */
export async function getEntitlement(context) {
  return (await getSetting(context, 'entitlement')) ?? (await context.billing.getEntitlement());
}

/** A child follows its owner's plan, also on a family member's device. */
export async function getChildPlan(context, child) {
  return canManageChild(child.role) ? (await getEntitlement(context)).plan : child.ownerPlan;
}

/**
 * Calls `assertAllowed(plan)` with the child's plan. A family member cannot buy the owner's Premium,
 * so for them `premium_required` becomes `owner_premium_required`.
 */
export async function checkChildPlan(context, child, assertAllowed) {
  const plan = await getChildPlan(context, child);
  try {
    assertAllowed(plan);
  } catch (error) {
    if (error.code !== 'premium_required' || canManageChild(child.role)) throw error;
    throw new AppError('owner_premium_required', error.message, error.details);
  }
}

export function assertChildHasFeature(context, child, feature) {
  return checkChildPlan(context, child, (plan) => assertPremiumFeature(plan, feature));
}
