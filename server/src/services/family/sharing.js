import { AppError } from '@minnebo/domain/errors.js';
import { combineOwnerPlans, PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { findChild, markChildShared } from '../../repositories/children.js';
import { listMemberships } from '../../repositories/memberships.js';
import { resetFirstRevisions } from '../../repositories/sharedFeed.js';
import { listOwnerPlans } from '../entitlements.js';
import { hideEarlierRecords } from '../sync/earlierRecords.js';

/**
 * Checks the member limit before `addedCount` members or invites are stored. `earlierVisibility`
 * applies only the first time that the child is shared.
 */
export function prepareForMembers(transaction, { childId, addedCount, earlierVisibility = null }) {
  const { database } = transaction;
  assertWithinMemberLimit(transaction, childId, addedCount);
  const { isShared, ownerId } = findChild(database, childId);
  if (isShared) return;
  markChildShared(database, childId, earlierVisibility);
  if (earlierVisibility === 'private') hideEarlierRecords(transaction, childId, ownerId);
  resetFirstRevisions(database, childId);
}

/** Everyone but the primary owner counts, and so does a pending invite. */
function assertWithinMemberLimit(context, childId, addedCount) {
  const plan = combineOwnerPlans(listOwnerPlans(context, childId));
  const maximum = PLAN_LIMITS[plan].members;
  const members = listMemberships(context.database, childId, context.getNowMs()).filter(
    ({ isPrimary, status }) => !isPrimary && status !== 'removed',
  );
  const memberCount = members.length + addedCount;
  if (memberCount <= maximum) return;
  const message = `memberCount ${memberCount} exceeds the maximum ${maximum} of plan ${plan}`;
  throw new AppError('plan_limit_exceeded', message, { plan, maximum });
}
