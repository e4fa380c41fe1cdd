import { selectChildren } from '../../database/children.js';
import { isChildActionAllowed } from '../common/access.js';
import { getChildPlan, getEntitlement, listOtherOwners } from './plans.js';

/**
 * Returns `{ plan, sharedChildren, upgradableNames }`. `plan` is the user's own, and `upgradableNames`
 * names the children to which a purchase would give Premium. `sharedChildren` holds
 * `{ id, name, isOwner, subscribers }` for each child with another owner, where `subscribers` are
 * those other owners who have Premium.
 */
export async function describePremiumCoverage(context) {
  const sharedChildren = [];
  const upgradableNames = [];
  for (const child of await selectChildren(context.database)) {
    const { id, name } = child;
    const isOwner = isChildActionAllowed(child, 'child.subscribe');
    if (isOwner && (await getChildPlan(context, child)) === 'free') upgradableNames.push(name);
    const otherOwners = await listOtherOwners(context, child);
    if (otherOwners.length === 0 || !isChildActionAllowed(child, 'child.read')) continue;
    const subscribers = otherOwners.filter(({ plan }) => plan === 'premium');
    sharedChildren.push({ id, name, isOwner, subscribers });
  }
  return { plan: (await getEntitlement(context)).plan, sharedChildren, upgradableNames };
}
