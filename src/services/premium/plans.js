import { AppError } from '@minnebo/domain/errors.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { assertPremiumFeature, combineOwnerPlans } from '@minnebo/domain/plans.js';
import { getUserId } from '../common/access.js';
import { getAccount } from '../common/session.js';
import { getTimestamp } from '../common/time.js';
import { getSetting } from '../settings.js';

/**
 * Returns the setting `entitlement`. Falls back to `billing` if that is null, or has expired while
 * signed out, when the server cannot verify it.
 */
export async function getEntitlement(context) {
  const entitlement = await getSetting(context, 'entitlement');
  const isValid = entitlement && (!hasExpired(context, entitlement) || (await getAccount(context)));
  return isValid ? entitlement : context.billing.getEntitlement();
}

export function hasExpired(context, { expiresAt }) {
  return expiresAt !== null && expiresAt <= getTimestamp(context);
}

/** A child has Premium if any owner has. The user's own purchase counts before the next sync. */
export async function getChildPlan(context, child) {
  if (!isAllowed('child.subscribe', child)) return child.ownerPlan;
  const otherOwners = await listOtherOwners(context, child);
  return combineOwnerPlans([await getEntitlement(context), ...otherOwners]);
}

/** Returns `{ userId, displayName, plan }` for each of the child's owners other than the user. */
export async function listOtherOwners(context, { owners }) {
  const userId = await getUserId(context);
  return (owners ?? []).filter((owner) => owner.userId !== userId);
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
    if (error.code !== 'premium_required' || isAllowed('child.subscribe', child)) throw error;
    throw new AppError('owner_premium_required', error.message, error.details);
  }
}

export function assertChildHasFeature(context, child, feature) {
  return assertChildPlanAllows(context, child, (plan) => assertPremiumFeature(plan, feature));
}
